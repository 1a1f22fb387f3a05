import { usePorts } from '../../contexts/PortsContext';
import { useSessionManager } from '../../contexts/SessionContext';

/** The returned function does not wait for the server, so it also works offline. */
export function useSignOut(): () => void {
  const { apiClient, crashReporter } = usePorts();
  const sessionManager = useSessionManager();
  return () => {
    // Must start before `endSession` removes the token. A failure leaves nothing to retry with.
    apiClient.signOut().catch(() => undefined);
    sessionManager.endSession().catch(error => crashReporter.reportError(error));
  };
}
