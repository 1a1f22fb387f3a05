import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Tone, TONES } from '../theme/tones';
import Icon from './Icon';
import ThemedText from './ThemedText';

interface StatusMessageProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  tone?: Tone;
  /** Actions that tell the user what to do next. */
  children?: ReactNode;
}

/** Centered content for empty and error states. */
export default function StatusMessage({
  icon,
  title,
  description,
  tone = 'accent',
  children,
}: StatusMessageProps): ReactElement {
  const { color, backgroundClassName } = TONES[tone];
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View
        className={clsx(
          'mb-2 h-20 w-20 items-center justify-center rounded-full',
          backgroundClassName,
        )}
      >
        <Icon icon={icon} size={36} color={color} strokeWidth={1.5} />
      </View>
      <ThemedText variant="title" className="text-center">
        {title}
      </ThemedText>
      {description ? (
        <ThemedText color="muted" className="text-center">
          {description}
        </ThemedText>
      ) : null}
      {children ? <View className="mt-3 max-w-full gap-2">{children}</View> : null}
    </View>
  );
}
