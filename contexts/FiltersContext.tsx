import type { PropsWithChildren, ReactNode } from 'react';

export function FiltersProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
