import type { AppNotification } from '../../../services/ports/NotificationService';
import type { PermissionStatus } from '../../../services/ports/PermissionStatus';
import { EventEmitter } from '../../../utils/EventEmitter';
import { createLocalPushPorts, type LocalPushPorts } from '../../app/localPushService';
import './browserNotifications.css';

const PERMISSION_KEY = 'notificationPermission';
const BANNER_DURATION_MS = 4000;

function readPermissionStatus(): PermissionStatus {
  return (localStorage.getItem(PERMISSION_KEY) as PermissionStatus | null) ?? 'requestable';
}

function createBanner({ title, body }: AppNotification): HTMLButtonElement {
  const banner = document.createElement('button');
  banner.className = 'notification-banner';
  banner.append(
    Object.assign(document.createElement('strong'), { textContent: title }),
    Object.assign(document.createElement('span'), { textContent: body }),
  );
  return banner;
}

/** Shows notifications as banners inside the phone frame. A permission request is always granted. */
export function createBrowserNotificationPorts(): LocalPushPorts {
  const presses = new EventEmitter<string>();
  const bannerStack = document.body.appendChild(document.createElement('div'));
  bannerStack.className = 'notification-stack';
  bannerStack.ariaLive = 'polite';

  function showBanner(notification: AppNotification): void {
    const banner = createBanner(notification);
    banner.addEventListener('click', () => {
      banner.remove();
      presses.emit(notification.path);
    });
    bannerStack.prepend(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }

  return createLocalPushPorts({
    getPermissionStatus: () => Promise.resolve(readPermissionStatus()),
    requestPermission() {
      localStorage.setItem(PERMISSION_KEY, 'granted');
      return Promise.resolve('granted');
    },
    showNotification(notification) {
      if (readPermissionStatus() === 'granted') {
        showBanner(notification);
      }
      return Promise.resolve();
    },
    clearNotifications: () => Promise.resolve(bannerStack.replaceChildren()),
    onNotificationPress: presses.subscribe,
  });
}
