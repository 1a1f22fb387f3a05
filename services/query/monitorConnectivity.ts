import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { ApiClient } from '../ports/ApiClient';

const PROBE_INTERVAL_MS = 3000;

/**
 * Sets the app offline when the network drops or a request gets no response. Only a successful
 * health check sets it online again, so one failing endpoint cannot cause a refetch loop.
 * Returns the function that stops monitoring.
 */
export function monitorConnectivity(apiClient: ApiClient): () => void {
  let isProbing = false;

  async function probeServer(): Promise<void> {
    if (isProbing || onlineManager.isOnline() || !focusManager.isFocused()) {
      return;
    }
    isProbing = true;
    const isReachable = await apiClient.checkHealth().then(
      () => true,
      () => false,
    );
    isProbing = false;
    onlineManager.setOnline(isReachable);
  }

  // NetInfo's own reachability check would contact a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      onlineManager.setOnline(false);
    } else {
      void probeServer();
    }
  });
  const unsubscribeFromApi = apiClient.subscribe(event => {
    if (event.type === 'unreachable') {
      onlineManager.setOnline(false);
    }
  });
  const probeTimer = setInterval(() => void probeServer(), PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromApi();
    clearInterval(probeTimer);
  };
}
