import { createHttpApiClient } from '../../services/adapters/http/createHttpApiClient';
import type { AppPorts } from '../../services/ports/AppPorts';
import { consoleCrashReporter } from '../app/consoleCrashReporter';
import BrowserMapView from './map/BrowserMapView';
import BrowserCodeScanner from './ports/BrowserCodeScanner';
import { browserGeolocation } from './ports/browserGeolocation';
import { createBrowserNotificationPorts } from './ports/browserNotifications';
import { browserPaymentLauncher } from './ports/browserPaymentLauncher';
import { browserTokenStorage } from './ports/browserTokenStorage';

export function createBrowserPorts(): AppPorts {
  return {
    apiClient: createHttpApiClient({
      baseUrl: window.location.origin,
      crashReporter: consoleCrashReporter,
      createFilePart: async uri => (await fetch(uri)).blob(),
    }),
    tokenStorage: browserTokenStorage,
    paymentLauncher: browserPaymentLauncher,
    geolocation: browserGeolocation,
    ...createBrowserNotificationPorts(),
    smsCodeReader: null,
    crashReporter: consoleCrashReporter,
    MapView: BrowserMapView,
    CodeScanner: BrowserCodeScanner,
    requestCameraPermission: () => Promise.resolve(true),
    deleteCachedPhotos: () => Promise.resolve(),
    openSystemSettings: () => {
      window.alert('On a phone this opens the system settings. Here, use the site permissions.');
      return Promise.resolve();
    },
    hideSplashScreen: () => Promise.resolve(),
  };
}
