import type { ComponentProps, ReactElement } from 'react';
import QueryFallback from '../QueryFallback';
import ScreenLayout from '../ScreenLayout';
import TopBar from '../TopBar';

/** An editor screen whose data is loading or failed to load. */
export default function EditorFallback({
  query,
}: ComponentProps<typeof QueryFallback>): ReactElement {
  return (
    <ScreenLayout>
      <TopBar />
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}
