import type { ReactElement } from 'react';
import ThemedText from '../ThemedText';

export default function FooterHint({ text }: { text: string }): ReactElement {
  return (
    <ThemedText variant="caption" color="muted" className="text-center">
      {text}
    </ThemedText>
  );
}
