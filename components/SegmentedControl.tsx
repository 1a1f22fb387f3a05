import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import ThemedText from './ThemedText';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-full bg-surface-muted p-0.5"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 flex-1 items-center justify-center rounded-full px-2 py-1 active:opacity-70',
              isSelected ? 'bg-strong' : 'bg-surface-muted',
            )}
          >
            <ThemedText
              variant="label"
              color={isSelected ? 'inverse' : 'body'}
              className="text-center"
            >
              {option.label}
            </ThemedText>
          </Pressable>
        );
      })}
    </View>
  );
}
