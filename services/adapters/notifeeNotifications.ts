import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { SECOND_MS } from '../../shared/rules/time';
import { LIGHT_PALETTE } from '../../theme/palette';
import type {
  AppNotification,
  NotificationService,
  ScheduledNotification,
} from '../ports/NotificationService';
import type { PermissionStatus } from '../ports/PermissionStatus';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
/** Android's limit. iOS allows 64. */
const MAX_TRIGGER_COUNT = 50;
/** Notifee rejects a trigger whose timestamp is not in the future. */
const MIN_TRIGGER_DELAY_MS = SECOND_MS;

async function toPermissionStatus(settings: NotificationSettings): Promise<PermissionStatus> {
  if (settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android also reports DENIED before the first request.
  const isRequestable =
    Platform.OS === 'android'
      ? (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) === null
      : settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
  return isRequestable ? 'requestable' : 'blocked';
}

/** On Android, Notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Also creates the Android channel, or renames it after a language switch. */
async function prepareNotification(notification: AppNotification): Promise<Notification> {
  const { id, channel, title, body, path } = notification;
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { path },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: LIGHT_PALETTE.accent,
      onlyAlertOnce: true,
      // Without a press action a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function replaceTriggers(notifications: ScheduledNotification[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  const earliestNotifications = [...notifications]
    .sort((first, second) => first.delayMs - second.delayMs)
    .slice(0, MAX_TRIGGER_COUNT);
  for (const notification of earliestNotifications) {
    await notifee.createTriggerNotification(await prepareNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.now() + Math.max(notification.delayMs, MIN_TRIGGER_DELAY_MS),
      // An exact alarm is dropped silently unless the user grants a separate permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

/** Call it once, outside React: Notifee requires its background handler at startup. */
export function createNotifeeNotifications(): NotificationService {
  let pressListener: ((path: string) => void) | undefined;
  let undeliveredPath: string | undefined;
  // Android returns the launch notification on every call, also after a new sign-in.
  let isFirstSubscription = true;
  let lastScheduleUpdate = Promise.resolve();

  function deliverPress(notification: Notification | undefined): void {
    const path = notification?.data?.path;
    if (typeof path !== 'string') {
      return;
    }
    if (pressListener) {
      pressListener(path);
    } else {
      undeliveredPath = path;
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification);
    }
  }

  /** Interleaved updates could recreate a trigger that the later one cancelled. */
  function enqueueScheduleUpdate(update: () => Promise<void>): Promise<void> {
    lastScheduleUpdate = lastScheduleUpdate.then(update, update);
    return lastScheduleUpdate;
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return {
    getPermissionStatus: async () => toPermissionStatus(await notifee.getNotificationSettings()),

    async requestPermission() {
      const settings = await notifee.requestPermission();
      await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return toPermissionStatus(settings);
    },

    async showNotification(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },

    replaceScheduledNotifications: notifications =>
      enqueueScheduleUpdate(() => replaceTriggers(notifications)),

    clearNotifications: () => enqueueScheduleUpdate(() => notifee.cancelAllNotifications()),

    onNotificationPress(listener) {
      pressListener = listener;
      if (undeliveredPath !== undefined) {
        listener(undeliveredPath);
        undeliveredPath = undefined;
      } else if (Platform.OS === 'android' && isFirstSubscription) {
        // iOS reports the tap that launched the app as an event.
        void notifee.getInitialNotification().then(initial => deliverPress(initial?.notification));
      }
      isFirstSubscription = false;
      return () => {
        pressListener = undefined;
      };
    },
  };
}
