import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  strokeWidth?: number;
}

/** Decorative: screen readers skip it, so the parent must carry the label. */
function Icon({
  icon: Glyph,
  size = 20,
  color = 'strong',
  isFilled = false,
  strokeWidth,
}: IconProps): ReactElement {
  const colorValue = usePalette()[color];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colorValue}
        fill={isFilled ? colorValue : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}

export default memo(Icon);
