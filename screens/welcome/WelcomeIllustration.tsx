import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/usePalette';

const ORNAMENT_OFFSETS = [109, 131, 153, 175, 197, 219, 241];

/** A box of flatbread, baursaks, a baguette and an apple in front of the Alatau mountains. */
export default function WelcomeIllustration(): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="min-h-32 grow overflow-hidden rounded-[28px] bg-accent-tint">
      <Svg
        width="100%"
        height="100%"
        viewBox="-200 0 750 260"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={256} cy={50} r={23} fill={palette.featureAccent} />
        <G fill={palette.accent}>
          <Path
            opacity={0.14}
            d="M-200 150l70-60 60 55 50-30 30 22 58-82 50 66 50-48 62 62 62-48 70 62 60-70 128 90V260H-200Z"
          />
          <Path opacity={0.16} d="M-200 200q120-60 230-22t190-4 330 10V260H-200Z" />
        </G>
        <Path d="M68 55l-20 28 13-5 8 10 8-9 13 5Z" fill="#FFFFFF" opacity={0.85} />
        <Ellipse cx={175} cy={238} rx={108} ry={9} fill="#1C1512" opacity={0.12} />
        <Path d="M96 128l-32-12 20 44h182l20-44-32 12Z" fill="#D6A873" />
        <Path d="M96 128h158l12 32H84Z" fill="#A4713F" />
        <G transform="rotate(-16 122 150)">
          <Rect x={107} y={62} width={30} height={112} rx={15} fill="#D98F3E" />
          <Path
            d="M115 86l14-6M115 104l14-6M115 122l14-6"
            stroke="#F7DDA6"
            strokeWidth={4.5}
            strokeLinecap="round"
          />
        </G>
        <Circle cx={180} cy={120} r={48} fill="#D9953F" />
        <Circle cx={180} cy={120} r={33} fill="#F4CF8B" />
        <G fill="none" stroke="#B9722B" strokeWidth={3.4} strokeLinecap="round">
          <Circle cx={180} cy={120} r={21} strokeDasharray="0.1 10.9" />
          <Circle cx={180} cy={120} r={10} strokeDasharray="0.1 10.37" />
        </G>
        <Path d="M229 119c-30-13-36 40-8 48h16c28-8 22-61-8-48Z" fill="#C4402F" />
        <Path
          d="M229 120q-1-10-5-14"
          stroke="#5C3A21"
          strokeWidth={3}
          strokeLinecap="round"
          fill="none"
        />
        <Path d="M230 114q4-16 21-13-4 16-21 13Z" fill="#6E8F53" />
        <Ellipse cx={116} cy={154} rx={19} ry={16} fill="#E8AE55" />
        <Ellipse cx={150} cy={156} rx={18} ry={16} fill="#C9812F" />
        <Path d="M84 160h182l-7 72q-1 6-7 6H98q-6 0-7-6Z" fill="#DDB281" />
        <Path d="M84 160h182l-1 9H85Z" fill="#EBC89C" />
        <Path d="M86.7 188h176.6l-2.9 30H89.6Z" fill="#AD4C22" />
        {ORNAMENT_OFFSETS.map(x => (
          <Path key={x} d={`M${x} 194l9 9-9 9-9-9Zm0 6l-3 3 3 3 3-3Z`} fill="#FBE9CF" />
        ))}
      </Svg>
    </View>
  );
}
