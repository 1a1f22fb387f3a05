import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToConnectivity(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** True without a network connection, and also while the server is unreachable. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => !onlineManager.isOnline());
}
