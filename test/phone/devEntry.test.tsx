// Runs twice: as iOS by default, and as Android through jest.android.config.cjs.
import { nativeSentry, nativeSplashScreen } from './support/fakeNativeModules';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime } from '../setup/renderApp';
import { launchApp, loadEntry } from './support/loadEntry';

let RootComponent;

beforeAll(() => {
  RootComponent = loadEntry('dev/index');
});

describe(`the dev entry on ${Platform.OS}`, () => {
  test('shows the welcome screen without any build config', async () => {
    await launchApp(RootComponent);

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(nativeSplashScreen.hide).toHaveBeenCalled();
  });

  test('uses the dev API on loopback', async () => {
    const { apiClient } = await launchApp(RootComponent);

    expect(apiClient.getPhotoSource('/v1/photos/1', 'card', false).uri).toContain(
      'http://127.0.0.1:3000/v1/photos/1',
    );
  });

  test('does not start Sentry', async () => {
    await launchApp(RootComponent);

    expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
  });

  test('delivers a scheduled reminder through the local push service', async () => {
    const { notifications, pushService } = await launchApp(RootComponent);
    const listener = jest.fn();
    pushService.onMessage(listener);

    await notifications.replaceScheduledNotifications([{ id: 'reminder:order-1', delayMs: 1000 }]);
    await advanceTime(1000);

    expect(listener.mock.calls).toEqual([[{ id: 'reminder:order-1' }]]);
  });
});
