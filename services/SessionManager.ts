import type { QueryClient } from '@tanstack/react-query';
import type { SignInResponse } from '../shared/contract/accounts';
import { EventEmitter } from '../utils/EventEmitter';
import type { AppPorts } from './ports/AppPorts';
import { cacheKeys } from './query/cacheKeys';
import { createQueryClient } from './query/createQueryClient';
import { connectOfflineCache } from './query/offlineCache';
import { deleteSessionData, SessionStore } from './SessionStore';

/** Each session has its own store and query cache, so no data carries over to the next user. */
export interface Session {
  store: SessionStore;
  queryClient: QueryClient;
}

export class SessionManager {
  readonly changes = new EventEmitter();
  private session: Session | null = null;
  private readonly ports: AppPorts;

  constructor(ports: AppPorts) {
    this.ports = ports;
  }

  getSession(): Session | null {
    return this.session;
  }

  async restoreSession(): Promise<void> {
    const token = await this.ports.tokenStorage.readToken();
    if (token === null) {
      // Completes a sign-out that was interrupted.
      await this.deleteUserData();
    } else {
      this.setSession(await this.openSession(token));
    }
  }

  async startSession({ token, user }: SignInResponse): Promise<void> {
    await deleteSessionData();
    await this.ports.tokenStorage.writeToken(token);
    const session = await this.openSession(token);
    session.queryClient.setQueryData(cacheKeys.user, user);
    this.setSession(session);
  }

  /** Removes the user's data from the device. It does not revoke the token on the server. */
  async endSession(): Promise<void> {
    this.session?.store.close();
    this.ports.apiClient.setSessionToken(null);
    this.setSession(null);
    await Promise.all([this.ports.tokenStorage.deleteToken(), this.deleteUserData()]);
  }

  private async deleteUserData(): Promise<void> {
    await Promise.all([
      deleteSessionData(),
      this.ports.notifications.clearNotifications(),
      this.ports.deleteCachedPhotos(),
    ]);
  }

  private async openSession(token: string): Promise<Session> {
    const reportError = (error: unknown): void => this.ports.crashReporter.reportError(error);
    const store = await SessionStore.load(reportError);
    const queryClient = createQueryClient();
    connectOfflineCache(queryClient, store, reportError);
    this.ports.apiClient.setSessionToken(token);
    return { store, queryClient };
  }

  private setSession(session: Session | null): void {
    this.session = session;
    this.changes.emit();
  }
}
