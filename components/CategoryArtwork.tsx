import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES } from '../theme/tones';
import { usePalette } from '../theme/usePalette';
import { type Category, CATEGORY_APPEARANCE } from './categoryAppearance';

/** Fills its parent where a photo is absent. Sizes are relative, so it suits thumbnails and headers. */
export default function CategoryArtwork({ category }: { category: Category }): ReactElement {
  const { icon: Glyph, tone } = CATEGORY_APPEARANCE[category];
  const color = usePalette()[TONES[tone].color];
  const circleStyle = { backgroundColor: color, opacity: 0.06 };
  return (
    <View
      aria-hidden
      testID="category-artwork"
      className={clsx(
        'absolute inset-0 items-center justify-center',
        TONES[tone].backgroundClassName,
      )}
    >
      <View className="absolute aspect-square h-[190%] rounded-full" style={circleStyle} />
      <View className="absolute aspect-square h-[125%] rounded-full" style={circleStyle} />
      <View className="aspect-square h-[66%] items-center justify-center rounded-full bg-surface">
        <Glyph size="56%" color={color} strokeWidth={1.4} />
      </View>
    </View>
  );
}
