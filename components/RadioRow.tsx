import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import Icon from './Icon';
import ThemedText from './ThemedText';

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  disabled?: boolean;
  hasDivider?: boolean;
  trailing?: ReactNode;
}

export default function RadioRow({
  label,
  isSelected,
  onPress,
  disabled = false,
  hasDivider = false,
  trailing,
}: RadioRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 border-divider py-2',
        disabled ? 'opacity-50 active:opacity-50' : 'active:opacity-60',
        hasDivider && 'border-b',
      )}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'accent' : 'inputBorder'}
      />
      <ThemedText variant="row" color={isSelected ? 'accent' : 'strong'} className="flex-1">
        {label}
      </ThemedText>
      {trailing}
    </Pressable>
  );
}
