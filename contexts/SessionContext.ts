import type { SessionManager } from '../services/SessionManager';
import type { SessionStore } from '../services/SessionStore';
import type { User } from '../shared/contract/accounts';
import { createRequiredContext } from '../utils/createRequiredContext';

export const [SessionManagerProvider, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerContext');

// These two are provided only while a user is signed in.
export const [SessionStoreProvider, useSessionStore] =
  createRequiredContext<SessionStore>('SessionStoreContext');
export const [CurrentUserProvider, useCurrentUser] =
  createRequiredContext<User>('CurrentUserContext');
