import type { ReactElement } from 'react';
import ThemedText, { type TextColor } from '../ThemedText';

interface FooterHintProps {
  text: string;
  color?: TextColor;
}

export default function FooterHint({ text, color = 'muted' }: FooterHintProps): ReactElement {
  return (
    <ThemedText variant="caption" color={color} className="text-center">
      {text}
    </ThemedText>
  );
}
