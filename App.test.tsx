import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getLocales } from 'react-native-localize';
import { saveLanguagePreference } from './services/languagePreference';
import { RequestError } from './services/ports/RequestError';
import { getServerTime } from './services/serverClock';
import { buildUser } from './test/setup/builders';
import { createFakePorts } from './test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from './test/setup/renderApp';

function listTabLabels() {
  return screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);
}

async function emitApiEvent(ports, event) {
  act(() => ports.apiClient.events.emit(event));
  await advanceTime(10);
}

test.each([
  ['buyer', ['Catalog', 'Map', 'Cart', 'Orders', 'Profile']],
  ['staff', ['Home', 'Code check', 'Profile']],
])('shows the tabs of the %s role', async (role, expectedLabels) => {
  await renderApp(createFakePorts({ user: buildUser({ role }) }));

  expect(listTabLabels()).toEqual(expectedLabels);
});

test.each([
  ['kk', 'Бастау'],
  ['en', 'Get started'],
  ['de', 'Начать'],
])('with the device language %s the first button reads %s', async (languageCode, label) => {
  getLocales.mockReturnValueOnce([{ languageCode }]);

  await renderApp(createFakePorts({ isSignedIn: false }));

  expect(screen.getByRole('button', { name: label })).toBeVisible();
});

test('a 401 response signs out and deletes the session data', async () => {
  const ports = createFakePorts();
  await renderApp(ports);

  await emitApiEvent(ports, { type: 'unauthenticated' });

  expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(await ports.tokenStorage.readToken()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(ports.notifications.clearNotifications).toHaveBeenCalled();
  expect(ports.deleteCachedPhotos).toHaveBeenCalled();
});

test('a launch after an interrupted sign-out removes the remaining data', async () => {
  const ports = createFakePorts({ isSignedIn: false });
  await AsyncStorage.setItem('session:cart', '{}');

  await renderApp(ports);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(ports.notifications.clearNotifications).toHaveBeenCalled();
  expect(ports.deleteCachedPhotos).toHaveBeenCalled();
});

test('an offline restart keeps the user signed in', async () => {
  const ports = createFakePorts();
  (await renderApp(ports)).unmount();
  ports.apiClient.getUser.mockRejectedValue(new RequestError('unreachable'));

  await renderApp(ports);

  expect(listTabLabels()).toContain('Orders');
});

test('a keychain that is locked during a background launch does not sign the user out', async () => {
  const ports = createFakePorts();
  jest
    .spyOn(ports.tokenStorage, 'readToken')
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  AppState.addEventListener.mockClear();
  await renderApp(ports);

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByRole('tab', { name: 'Orders' })).toBeOnTheScreen();
});

test('an unreadable stored value is reported and does not prevent startup', async () => {
  const ports = createFakePorts();
  await AsyncStorage.setItem('session:query:cities', '{"queries":[');

  await renderApp(ports);

  expect(listTabLabels()).toContain('Catalog');
  expect(ports.crashReporter.reportError).toHaveBeenCalledTimes(1);
});

test('a language chosen offline is saved on the user after reconnecting', async () => {
  const ports = createFakePorts();
  await renderApp(ports);
  await emitApiEvent(ports, { type: 'unreachable' });

  await act(() => saveLanguagePreference('kk'));
  expect(ports.apiClient.updateUser).not.toHaveBeenCalled();

  await advanceTime(3000);
  await advanceTime(10);
  expect(ports.apiClient.updateUser).toHaveBeenCalledWith({ language: 'kk' });
});

test('the server clock offset is restored at startup', async () => {
  await AsyncStorage.setItem('clockOffsetMs', '3600000');

  await renderApp(createFakePorts());

  expect(getServerTime() - Date.now()).toBe(3_600_000);
});
