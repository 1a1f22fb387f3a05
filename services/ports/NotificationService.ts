import type { PermissionStatus } from './PermissionStatus';

export interface AppNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  /** `name` is translated: Android shows it in the system settings. */
  channel: { id: string; name: string };
  title: string;
  body: string;
  /** In-app path that opens on tap, such as `/orders/<id>`. */
  path: string;
}

export interface ScheduledNotification extends AppNotification {
  /** Relative, because the device clock can differ from the server clock. */
  delayMs: number;
}

export interface NotificationService {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(notification: AppNotification): Promise<void>;
  replaceScheduledNotifications(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes displayed and scheduled notifications. */
  clearNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  onNotificationPress(listener: (path: string) => void): () => void;
}
