import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { LIGHT_PALETTE } from '../../theme/palette';

// The savings card is dark in both color schemes.
const { accent, featureAccent } = LIGHT_PALETTE;

const MOTIF_WIDTH = 40;
const MOTIF_COUNT = 30;
const BAND_WIDTH = MOTIF_WIDTH * MOTIF_COUNT;
const BAND_HEIGHT = 22;

/** The stamped rings of a flatbread, in the top right corner of the parent. */
export function FlatbreadOrnament(): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" className="absolute right-0 top-0">
      <Svg width={150} height={130} viewBox="-112 -34 150 130">
        <Circle r={90} fill={featureAccent} opacity={0.06} />
        <Circle r={62} fill={featureAccent} opacity={0.07} />
        <G fill="none" stroke={featureAccent} strokeWidth={3} strokeLinecap="round" opacity={0.3}>
          <Circle r={35} strokeDasharray="0.1 13.64" />
          <Circle r={49} strokeDasharray="0.1 12.73" />
        </G>
      </Svg>
    </View>
  );
}

/** A row of ram's horn motifs (qoshqar muiz), a traditional Kazakh ornament. */
export function OrnamentBand(): ReactElement {
  const offsets = Array.from({ length: MOTIF_COUNT }, (_, index) => index * MOTIF_WIDTH);
  const horns = offsets.map(
    x =>
      `M${x} 17c0-7 2-12 7-12c6 0 6 8 1 8c-2 0-3-2-1.5-3.5M${x} 17c0-7-2-12-7-12c-6 0-6 8-1 8c2 0 3-2 1.5-3.5`,
  );
  const diamonds = offsets.map(x => `M${x + MOTIF_WIDTH / 2} 7l4 4-4 4-4-4Z`);
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={BAND_HEIGHT}
        viewBox={`0 0 ${BAND_WIDTH} ${BAND_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={BAND_WIDTH} height={BAND_HEIGHT} fill={accent} />
        <Path
          d={horns.join('')}
          fill="none"
          stroke={featureAccent}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
        <Path d={diamonds.join('')} fill={featureAccent} />
      </Svg>
    </View>
  );
}
