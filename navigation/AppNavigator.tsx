import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useSyncExternalStore } from 'react';
import { SessionStoreProvider, useSessionManager } from '../contexts/SessionContext';
import SignedInRoot from './SignedInRoot';
import SignInRoot from './SignInRoot';

export default function AppNavigator(): ReactElement {
  const sessionManager = useSessionManager();
  const session = useSyncExternalStore(sessionManager.changes.subscribe, () =>
    sessionManager.getSession(),
  );
  if (!session) {
    return <SignInRoot />;
  }
  return (
    <SessionStoreProvider value={session.store}>
      <QueryClientProvider client={session.queryClient}>
        <SignedInRoot />
      </QueryClientProvider>
    </SessionStoreProvider>
  );
}
