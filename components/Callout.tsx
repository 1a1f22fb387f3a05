import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { type Tone, TONES } from '../theme/tones';
import Icon from './Icon';
import ThemedText from './ThemedText';

interface CalloutProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Actions, rendered below the text. */
  children?: ReactNode;
  className?: string;
}

/** An inline message on a tinted background. */
export default function Callout({
  title,
  message,
  tone = 'info',
  icon = tone === 'danger' ? CircleAlert : Info,
  children,
  className,
}: CalloutProps): ReactElement {
  const { color, backgroundClassName } = TONES[tone];
  useAnnouncement(tone === 'danger' ? (message ?? title) : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={clsx('gap-2.5 rounded-field px-3.5 py-3', backgroundClassName, className)}
    >
      <View className="flex-row gap-2.5">
        <Icon icon={icon} size={18} color={color} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <ThemedText variant="label" color={color}>
              {title}
            </ThemedText>
          ) : null}
          {message ? (
            <ThemedText variant="caption" color="body">
              {message}
            </ThemedText>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}
