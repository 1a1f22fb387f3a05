import { buildUser } from '../builders';
import { createFakeApiClient } from './fakeApiClient';

function createFakeTokenStorage(initialToken) {
  let token = initialToken;
  return {
    readToken: async () => token,
    writeToken: async value => {
      token = value;
    },
    deleteToken: async () => {
      token = null;
    },
  };
}

export function createFakePorts({ user = buildUser(), isSignedIn = true } = {}) {
  return {
    apiClient: createFakeApiClient(user),
    tokenStorage: createFakeTokenStorage(isSignedIn ? 'session-token' : null),
    paymentLauncher: { openPaymentLink: jest.fn(async () => {}) },
    geolocation: {
      getPermissionStatus: jest.fn(async () => 'requestable'),
      requestPermission: jest.fn(async () => 'granted'),
      getCurrentPosition: jest.fn(async () => ({ lat: 43.245, lon: 76.93 })),
    },
    notifications: {
      getPermissionStatus: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      showNotification: jest.fn(async () => {}),
      replaceScheduledNotifications: jest.fn(async () => {}),
      clearNotifications: jest.fn(async () => {}),
      onNotificationPress: jest.fn(() => () => {}),
    },
    pushService: null,
    smsCodeReader: null,
    crashReporter: { reportError: jest.fn(), recordFailedRequest: jest.fn() },
    MapView: null,
    CodeScanner: () => null,
    requestCameraPermission: jest.fn(async () => true),
    deleteCachedPhotos: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    hideSplashScreen: jest.fn(async () => {}),
  };
}
