// Runs twice: as iOS by default, and as Android through jest.android.config.cjs.
import { nativeSentry, nativeSplashScreen } from './support/fakeNativeModules';
import { screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { launchApp, loadEntry } from './support/loadEntry';

const SENTRY_DSN = 'https://key@sentry.invalid/1';

let RootComponent;

beforeAll(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: 'https://api.nesibe.invalid',
    EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.token',
    EXPO_PUBLIC_SENTRY_DSN: SENTRY_DSN,
  });
  RootComponent = loadEntry('index');
});

describe(`the release entry on ${Platform.OS}`, () => {
  test('replaces the splash screen with the welcome screen', async () => {
    await launchApp(RootComponent);

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(nativeSplashScreen.hide).toHaveBeenCalled();
  });

  test('passes the build config to the API client, Mapbox and Sentry', async () => {
    const { apiClient } = await launchApp(RootComponent);

    expect(apiClient.getPhotoSource('/v1/photos/1', 'card', false).uri).toContain(
      'https://api.nesibe.invalid/v1/photos/1',
    );
    expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.token');
    expect(nativeSentry.initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({ dsn: SENTRY_DSN }),
    );
  });

  test('passes no push service', async () => {
    expect((await launchApp(RootComponent)).pushService).toBeNull();
  });

  test('passes an SMS code reader only on Android', async () => {
    const { smsCodeReader } = await launchApp(RootComponent);

    expect(smsCodeReader !== null).toBe(Platform.OS === 'android');
  });
});
