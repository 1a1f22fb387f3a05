import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, TONES } from '../../theme/tones';
import Card from '../Card';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

interface InfoCardProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  tone?: Tone;
  /** Gives the description the color of `tone`. */
  isStatus?: boolean;
  onPress?: () => void;
}

export default function InfoCard({
  icon,
  title,
  description,
  tone = 'neutral',
  isStatus = false,
  onPress,
}: InfoCardProps): ReactElement {
  const { color, backgroundClassName } = TONES[tone];
  return (
    <Card className="flex-row items-center gap-3 p-3" onPress={onPress}>
      <View
        className={clsx(
          'h-10 w-10 items-center justify-center self-start rounded-xl',
          backgroundClassName,
        )}
      >
        <Icon icon={icon} color={color} />
      </View>
      <View accessible={!onPress} className="flex-1">
        <ThemedText variant="row">{title}</ThemedText>
        {description ? (
          <ThemedText variant="caption" color={isStatus ? color : 'muted'}>
            {description}
          </ThemedText>
        ) : null}
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} color="muted" />}
    </Card>
  );
}
