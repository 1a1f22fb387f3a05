import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { ELEVATION } from '../theme/elevation';

interface CardProps {
  children: ReactNode;
  /** Replaces the default padding. */
  className?: string;
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

export default function Card({
  children,
  className = 'p-4',
  onPress,
  accessibilityLabel,
}: CardProps): ReactElement {
  const cardClassName = clsx('rounded-card bg-surface', className);
  if (!onPress) {
    return (
      <View className={cardClassName} style={ELEVATION.low}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={clsx(cardClassName, 'active:opacity-80')}
      style={ELEVATION.low}
    >
      {children}
    </Pressable>
  );
}
