import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import ThemedText from '../../components/ThemedText';
import { type Tone, TONES } from '../../theme/tones';

interface InfoRowProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  description: string;
}

export default function InfoRow({ icon, tone, title, description }: InfoRowProps): ReactElement {
  const { color, backgroundClassName } = TONES[tone];
  return (
    <View className="flex-row gap-3">
      <View
        className={clsx('h-10 w-10 items-center justify-center rounded-xl', backgroundClassName)}
      >
        <Icon icon={icon} color={color} />
      </View>
      <View className="flex-1 justify-center">
        <ThemedText variant="row">{title}</ThemedText>
        <ThemedText variant="caption" color="muted">
          {description}
        </ThemedText>
      </View>
    </View>
  );
}
