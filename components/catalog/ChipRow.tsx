import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

interface ChipRowProps {
  /** Read by screen readers. */
  label: string;
  children: ReactNode;
}

/** A row of chips that scrolls from edge to edge and rests inside the gutters. */
export default function ChipRow({ label, children }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
