import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ThemedText from './ThemedText';

interface DigitCellsProps {
  digits: string;
  length: number;
  hasError?: boolean;
}

/** Displays a code one digit per cell. Hidden from screen readers: the parent exposes the value. */
export default function DigitCells({
  digits,
  length,
  hasError = false,
}: DigitCellsProps): ReactElement {
  function getBorderClassName(index: number): string {
    if (hasError) {
      return 'border border-danger';
    }
    return index === digits.length ? 'border-2 border-accent' : 'border border-input-border';
  }

  return (
    <View aria-hidden className="flex-row gap-2">
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'min-h-14 flex-1 items-center justify-center rounded-field bg-surface',
            getBorderClassName(index),
          )}
        >
          <ThemedText variant="numberLarge">{digits[index]}</ThemedText>
        </View>
      ))}
    </View>
  );
}
