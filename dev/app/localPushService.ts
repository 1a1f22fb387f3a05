import type {
  AppNotification,
  NotificationService,
  ScheduledNotification,
} from '../../services/ports/NotificationService';
import type { PushService } from '../../services/ports/PushService';
import { EventEmitter } from '../../utils/EventEmitter';

export type NotificationDisplay = Omit<NotificationService, 'replaceScheduledNotifications'>;

export interface LocalPushPorts {
  notifications: NotificationService;
  pushService: PushService;
}

/**
 * Delivers the app's scheduled reminders as push messages while the app is running. The schedule
 * never reaches `display`, so a reminder cannot also arrive as a system trigger.
 */
export function createLocalPushPorts(display: NotificationDisplay): LocalPushPorts {
  const messages = new EventEmitter<AppNotification>();
  let timers: ReturnType<typeof setTimeout>[] = [];

  function replaceTimers(schedule: ScheduledNotification[]): void {
    timers.forEach(timer => clearTimeout(timer));
    timers = schedule.map(({ delayMs, ...message }) =>
      setTimeout(() => messages.emit(message), delayMs),
    );
  }

  return {
    pushService: { register: () => Promise.resolve(null), onMessage: messages.subscribe },
    notifications: {
      ...display,
      replaceScheduledNotifications(schedule) {
        replaceTimers(schedule);
        return Promise.resolve();
      },
      clearNotifications() {
        replaceTimers([]);
        return display.clearNotifications();
      },
    },
  };
}
