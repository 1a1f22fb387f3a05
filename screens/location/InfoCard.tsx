import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ThemedText from '../../components/ThemedText';
import { type Tone, TONES } from '../../theme/tones';

interface InfoCardProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  tone?: Tone;
  onPress?: () => void;
}

export default function InfoCard({
  icon,
  title,
  description,
  tone = 'neutral',
  onPress,
}: InfoCardProps): ReactElement {
  const { color, backgroundClassName } = TONES[tone];
  return (
    <Card className="flex-row items-center gap-3 p-3" onPress={onPress}>
      <View
        className={clsx('h-11 w-11 items-center justify-center rounded-full', backgroundClassName)}
      >
        <Icon icon={icon} color={color} />
      </View>
      <View className="flex-1">
        <ThemedText variant="row">{title}</ThemedText>
        {description ? (
          <ThemedText variant="caption" color={color}>
            {description}
          </ThemedText>
        ) : null}
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} color="muted" />}
    </Card>
  );
}
