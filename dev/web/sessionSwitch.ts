import { deleteSessionData } from '../../services/SessionStore';
import { browserTokenStorage } from './ports/browserTokenStorage';

const PENDING_TOKEN_KEY = 'pendingSessionToken';

/** The switch is applied after the reload, when the old session can no longer write to storage. */
export function reloadWithSession(token: string): void {
  sessionStorage.setItem(PENDING_TOKEN_KEY, token);
  window.location.assign('/');
}

export async function applyPendingSessionSwitch(): Promise<void> {
  const token = sessionStorage.getItem(PENDING_TOKEN_KEY);
  if (token !== null) {
    sessionStorage.removeItem(PENDING_TOKEN_KEY);
    await deleteSessionData();
    await browserTokenStorage.writeToken(token);
  }
}
