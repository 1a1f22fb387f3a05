// Replaces the native half of each library, so that its real JavaScript runs. Import it first.
import { NativeModules, Platform } from 'react-native';

function createEmitterMethods() {
  return { addListener: jest.fn(), removeListeners: jest.fn() };
}

export const keychainItems = new Map();

export const nativeKeychain = {
  setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
    keychainItems.set(service, { service, username, password });
    return { service };
  }),
  getGenericPasswordForOptions: jest.fn(async ({ service }) => keychainItems.get(service) ?? false),
  resetGenericPasswordForOptions: jest.fn(async ({ service }) => keychainItems.delete(service)),
};

export const nativeSentry = {
  ...createEmitterMethods(),
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  addBreadcrumb: jest.fn(),
  setContext: jest.fn(),
  removeContext: jest.fn(),
  setTag: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  fetchModules: jest.fn(async () => null),
  fetchNativeDeviceContexts: jest.fn(async () => ({})),
  fetchNativePackageName: jest.fn(() => 'kz.nesibe.app'),
  fetchNativeRelease: jest.fn(async () => ({ id: 'kz.nesibe.app', version: '1.0.0', build: '1' })),
  fetchNativeSdkInfo: jest.fn(async () => null),
};

export const nativeSplashScreen = { getConstants: () => ({}), hide: jest.fn(async () => {}) };

export const nativeSmsRetriever = { ...createEmitterMethods(), getOtp: jest.fn(async () => true) };

/** Without it Sentry replaces the global Promise with a polyfill that fake timers block. */
export const hermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };

globalThis.HermesInternal = hermesInternal;

Object.assign(NativeModules, {
  OtpVerify: Platform.OS === 'android' ? nativeSmsRetriever : undefined,
  RNBootSplash: nativeSplashScreen,
  RNCGeolocation: { ...createEmitterMethods(), setConfiguration: jest.fn() },
  RNKeychainManager: nativeKeychain,
  // A copy, because the SDK replaces the module's methods with wrappers.
  RNSentry: { ...nativeSentry },
});
