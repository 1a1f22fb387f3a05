import type { PropsWithChildren, ReactNode } from 'react';

export function PositionProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
