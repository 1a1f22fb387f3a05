import type { AppPorts } from '../../../services/ports/AppPorts';

export function createBrowserNotificationPorts(): Pick<AppPorts, 'notifications' | 'pushService'> {
  return {
    pushService: null,
    notifications: {
      getPermissionStatus: () => Promise.resolve('blocked'),
      requestPermission: () => Promise.resolve('blocked'),
      showNotification: () => Promise.resolve(),
      replaceScheduledNotifications: () => Promise.resolve(),
      clearNotifications: () => Promise.resolve(),
      onNotificationPress: () => () => {},
    },
  };
}
