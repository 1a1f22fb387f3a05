import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

interface ActionChipProps {
  label: string;
  onPress: () => void;
  leadingIcon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isTinted?: boolean;
  accessibilityLabel?: string;
}

/** A button in the shape of a `ChoiceChip`. */
export default function ActionChip({
  label,
  onPress,
  leadingIcon,
  trailingIcon,
  isTinted = false,
  accessibilityLabel,
}: ActionChipProps): ReactElement {
  const color = isTinted ? 'accent' : 'body';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="py-1 active:opacity-60"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3 py-1',
          isTinted ? 'border-accent bg-accent-tint' : 'border-divider bg-surface',
        )}
      >
        {leadingIcon && <Icon icon={leadingIcon} size={15} color={color} />}
        <ThemedText variant="label" color={color}>
          {label}
        </ThemedText>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </View>
    </Pressable>
  );
}
