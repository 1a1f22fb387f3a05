// Runs twice: as iOS by default, and as Android through jest.android.config.cjs.
import { nativeSentry, nativeSplashScreen } from './support/fakeNativeModules';
import '@rnmapbox/maps/setup-jest';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import App from '../../App';
import { advanceTime } from '../setup/renderApp';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
// These two call into C++ through Nitro on import.
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));

const SENTRY_DSN = 'https://key@sentry.invalid/1';

let RootComponent;

beforeAll(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: 'https://api.nesibe.invalid',
    EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.token',
    EXPO_PUBLIC_SENTRY_DSN: SENTRY_DSN,
  });
  jest.useFakeTimers();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  // MainActivity and Expo's scene delegate start the component named "main".
  RootComponent = Object.fromEntries(registerComponent.mock.calls).main();
});

async function launchApp() {
  render(<RootComponent />);
  await advanceTime(0);
  await advanceTime(10);
  return screen.UNSAFE_getByType(App).props.ports;
}

describe(`the release entry on ${Platform.OS}`, () => {
  test('replaces the splash screen with the welcome screen', async () => {
    await launchApp();

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(nativeSplashScreen.hide).toHaveBeenCalled();
  });

  test('passes the build config to the API client, Mapbox and Sentry', async () => {
    const { apiClient } = await launchApp();

    expect(apiClient.getPhotoSource('/v1/photos/1', 'card', false).uri).toContain(
      'https://api.nesibe.invalid/v1/photos/1',
    );
    expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.token');
    expect(nativeSentry.initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({ dsn: SENTRY_DSN }),
    );
  });

  test('passes no push service', async () => {
    expect((await launchApp()).pushService).toBeNull();
  });

  test('passes an SMS code reader only on Android', async () => {
    const { smsCodeReader } = await launchApp();

    expect(smsCodeReader !== null).toBe(Platform.OS === 'android');
  });
});
