import type { AppNotification } from './NotificationService';

export interface PushService {
  /** Returns the device's push token, or null when it has none. */
  register(): Promise<string | null>;
  /** Returns the unsubscribe function. */
  onMessage(listener: (message: AppNotification) => void): () => void;
}
