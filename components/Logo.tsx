import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { LIGHT_PALETTE } from '../theme/palette';

const { accent, background, featureAccent } = LIGHT_PALETTE;

/** A round flatbread with one share cut out. The colors are the same in both color schemes. */
export default function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={accent} />
        <Path d="M47 53V23a30 30 0 1 0 30 30Z" fill={background} />
        <Path d="M53 47V17a30 30 0 0 1 30 30Z" fill={featureAccent} />
        <G fill="none" stroke={accent} strokeWidth={2.4} strokeLinecap="round">
          <Path d="M41.5 32.7A21 21 0 1 0 67.3 58.5" />
          <Path d="M58.5 26.7A21 21 0 0 1 73.3 41.5" />
        </G>
        <G fill={accent}>
          <Circle cx={39.2} cy={45.2} r={2} />
          <Circle cx={36} cy={53} r={2} />
          <Circle cx={39.2} cy={60.8} r={2} />
          <Circle cx={47} cy={64} r={2} />
          <Circle cx={54.8} cy={60.8} r={2} />
          <Circle cx={60.8} cy={39.2} r={2} />
        </G>
      </Svg>
    </View>
  );
}
