import type { ComponentType } from 'react';
import type { ApiClient } from './ApiClient';
import type { CodeScannerProps } from './CodeScanner';
import type { CrashReporter } from './CrashReporter';
import type { GeolocationService } from './GeolocationService';
import type { MapViewProps } from './MapView';
import type { NotificationService } from './NotificationService';
import type { PaymentLauncher } from './PaymentLauncher';
import type { PushService } from './PushService';
import type { SmsCodeReader } from './SmsCodeReader';
import type { TokenStorage } from './TokenStorage';

/** The platform services that an entry point passes to `App`. Null means unavailable. */
export interface AppPorts {
  apiClient: ApiClient;
  tokenStorage: TokenStorage;
  paymentLauncher: PaymentLauncher;
  geolocation: GeolocationService;
  notifications: NotificationService;
  pushService: PushService | null;
  smsCodeReader: SmsCodeReader | null;
  crashReporter: CrashReporter;
  MapView: ComponentType<MapViewProps> | null;
  CodeScanner: ComponentType<CodeScannerProps>;
  /** Resolves to whether the permission is granted. */
  requestCameraPermission: () => Promise<boolean>;
  /** Deletes downloaded photos and the copies of photos that the user picked. */
  deleteCachedPhotos: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
  hideSplashScreen: () => Promise<void>;
}
