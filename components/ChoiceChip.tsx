import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Icon from './Icon';
import ThemedText from './ThemedText';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  icon?: LucideIcon;
  disabled?: boolean;
}

/** The touch target is 44 points tall around a 36-point capsule, so wrapped rows need no row gap. */
export default function ChoiceChip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  disabled = false,
}: ChoiceChipProps): ReactElement {
  const color = isSelected ? 'inverse' : 'body';
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx('min-w-11 max-w-full py-1 active:opacity-60', disabled && 'opacity-50')}
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-strong bg-strong' : 'border-divider bg-surface',
        )}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <ThemedText variant="label" color={color} className="shrink">
          {label}
        </ThemedText>
      </View>
    </Pressable>
  );
}
