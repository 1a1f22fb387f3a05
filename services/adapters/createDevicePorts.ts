import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { VisionCamera } from 'react-native-vision-camera';
import type { AppPorts } from '../ports/AppPorts';
import type { CrashReporter } from '../ports/CrashReporter';
import CameraCodeScanner from './CameraCodeScanner';
import { deleteCachedPhotos } from './deleteCachedPhotos';
import { deviceGeolocation } from './deviceGeolocation';
import { createHttpApiClient } from './http/createHttpApiClient';
import { kaspiPaymentLauncher } from './kaspiPaymentLauncher';
import { keychainTokenStorage } from './keychainTokenStorage';
import { createMapboxMapView } from './mapbox/createMapboxMapView';
import { createNotifeeNotifications } from './notifeeNotifications';
import { smsCodeReader } from './smsCodeReader';

interface DevicePortsOptions {
  apiUrl: string;
  mapboxToken: string | undefined;
  crashReporter: CrashReporter;
}

export function createDevicePorts({
  apiUrl,
  mapboxToken,
  crashReporter,
}: DevicePortsOptions): AppPorts {
  return {
    apiClient: createHttpApiClient({ baseUrl: apiUrl, crashReporter }),
    tokenStorage: keychainTokenStorage,
    paymentLauncher: kaspiPaymentLauncher,
    geolocation: deviceGeolocation,
    notifications: createNotifeeNotifications(),
    pushService: null,
    smsCodeReader,
    crashReporter,
    MapView: createMapboxMapView(mapboxToken),
    CodeScanner: CameraCodeScanner,
    requestCameraPermission: () => VisionCamera.requestCameraPermission(),
    deleteCachedPhotos,
    openSystemSettings: () => Linking.openSettings(),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  };
}
