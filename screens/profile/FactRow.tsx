import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import ThemedText from '../../components/ThemedText';
import { type Tone, TONES } from '../../theme/tones';

interface FactRowProps {
  icon: LucideIcon;
  title: string;
  description: string;
  tone?: Tone;
}

export default function FactRow({
  icon,
  title,
  description,
  tone = 'neutral',
}: FactRowProps): ReactElement {
  const { color, backgroundClassName } = TONES[tone];
  return (
    <View accessible className="flex-row gap-3">
      <View className={clsx('h-9 w-9 items-center justify-center rounded-xl', backgroundClassName)}>
        <Icon icon={icon} size={18} color={color} />
      </View>
      <View className="flex-1 gap-0.5">
        <ThemedText variant="row">{title}</ThemedText>
        <ThemedText variant="caption" color="muted">
          {description}
        </ThemedText>
      </View>
    </View>
  );
}
