import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, TONES } from '../theme/tones';
import Icon from './Icon';
import ThemedText from './ThemedText';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export default function Badge({
  label,
  tone = 'neutral',
  icon,
  className,
}: BadgeProps): ReactElement {
  const { color, backgroundClassName } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-badge px-2 py-1',
        backgroundClassName,
        className,
      )}
    >
      {icon && <Icon icon={icon} size={13} color={color} />}
      <ThemedText variant="badge" color={color} className="shrink">
        {label}
      </ThemedText>
    </View>
  );
}
