import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Keyboard, Pressable } from 'react-native';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

interface SelectFieldProps {
  /** Read by screen readers before `value`. */
  label: string;
  value: string;
  hasError: boolean;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export default function SelectField({
  label,
  value,
  hasError,
  onPress,
}: SelectFieldProps): ReactElement {
  const accessibleName = `${label}: ${value}`;
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={clsx(
        'min-h-[50px] flex-row items-center gap-2 rounded-field border bg-surface px-3.5 py-2 active:opacity-70',
        hasError ? 'border-danger' : 'border-input-border',
      )}
    >
      <ThemedText variant="input" className="flex-1">
        {value}
      </ThemedText>
      <Icon icon={ChevronDown} size={18} color="muted" />
    </Pressable>
  );
}
