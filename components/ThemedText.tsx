import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';

const COLOR_CLASS_NAMES = {
  strong: 'text-strong',
  body: 'text-body',
  muted: 'text-muted',
  inverse: 'text-inverse',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
  onFeature: 'text-on-feature',
  featureAccent: 'text-feature-accent',
};

export type TextColor = keyof typeof COLOR_CLASS_NAMES;

interface ThemedTextProps extends Omit<TextProps, 'style'> {
  variant?: TextVariant;
  color?: TextColor;
}

export default function ThemedText({
  variant = 'body',
  color = 'strong',
  className,
  ...textProps
}: ThemedTextProps): ReactElement {
  return (
    <Text
      className={clsx(COLOR_CLASS_NAMES[color], className)}
      style={TEXT_STYLES[variant]}
      {...textProps}
    />
  );
}
