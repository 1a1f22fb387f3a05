import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Icon from './Icon';
import ThemedText from './ThemedText';

interface MenuRowProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  onPress: () => void;
  /** Rendered before the chevron. */
  trailing?: ReactNode;
  hasDivider?: boolean;
}

export default function MenuRow({
  icon,
  title,
  description,
  onPress,
  trailing,
  hasDivider = false,
}: MenuRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 border-divider py-2.5 active:opacity-60',
        hasDivider && 'border-b',
      )}
    >
      <View className="h-9 w-9 items-center justify-center rounded-xl bg-surface-muted">
        <Icon icon={icon} size={18} color="body" />
      </View>
      <View className="flex-1">
        <ThemedText variant="row">{title}</ThemedText>
        {description ? (
          <ThemedText variant="caption" color="muted">
            {description}
          </ThemedText>
        ) : null}
      </View>
      {trailing}
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Pressable>
  );
}
