import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ELEVATION } from '../../theme/elevation';
import { type Tone, TONES } from '../../theme/tones';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

/** A marker that grows with the text size would cover the map and its neighbors. */
export const MARKER_MAX_FONT_SCALE = 1.3;

interface PinBubbleProps {
  icon: LucideIcon;
  tone: Tone;
  text?: string;
  accessibilityLabel: string;
  isSelected?: boolean;
  onPress: () => void;
}

/** A capsule with a tail whose tip is the bottom center of the view. */
export default function PinBubble({
  icon,
  tone,
  text,
  accessibilityLabel,
  isSelected = false,
  onPress,
}: PinBubbleProps): ReactElement {
  const colorClassName = isSelected ? 'border-accent bg-accent' : 'border-strong/15 bg-surface';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-expanded={isSelected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-end pb-0.5 active:opacity-80"
    >
      <View
        className={clsx('flex-row items-center rounded-full border p-[3px]', colorClassName)}
        style={ELEVATION.high}
      >
        <View
          className={clsx(
            'items-center justify-center rounded-full',
            isSelected ? 'h-8 w-8 bg-surface' : ['h-6 w-6', TONES[tone].backgroundClassName],
          )}
        >
          <Icon
            icon={icon}
            size={isSelected ? 19 : 15}
            color={isSelected ? 'accent' : TONES[tone].color}
          />
        </View>
        {text !== undefined && (
          <ThemedText
            variant={isSelected ? 'number' : 'label'}
            color={isSelected ? 'inverse' : 'strong'}
            maxFontSizeMultiplier={MARKER_MAX_FONT_SCALE}
            className={isSelected ? 'pl-1.5 pr-2.5' : 'pl-1 pr-1.5'}
          >
            {text}
          </ThemedText>
        )}
      </View>
      <View className={clsx('-mt-1.5 h-2.5 w-2.5 rotate-45 border-b border-r', colorClassName)} />
    </Pressable>
  );
}
