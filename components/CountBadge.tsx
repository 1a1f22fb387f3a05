import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ThemedText from './ThemedText';

interface CountBadgeProps {
  count: number | string;
  className?: string;
}

/** Hidden from screen readers: the parent's label must include the count. */
export default function CountBadge({ count, className }: CountBadgeProps): ReactElement {
  return (
    <View
      aria-hidden
      className={clsx(
        'min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-strong px-1',
        className,
      )}
    >
      <ThemedText variant="footnote" color="inverse" maxFontSizeMultiplier={1.3}>
        {count}
      </ThemedText>
    </View>
  );
}
