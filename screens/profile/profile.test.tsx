import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { RequestError } from '../../services/ports/RequestError';
import { buildUser } from '../../test/setup/builders';
import { buildRequestError } from '../../test/setup/fakes/fakeApiClient';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';

async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime(10);
}

test('shares the savings as a sentence', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp(createFakePorts(), '/profile');

  await pressButton('Share my savings');

  expect(share.mock.calls[0][0].message.replaceAll('\u00A0', ' ')).toBe(
    'With Nesibe I have rescued 1 box of good food (about 1 kg) and saved 2 500 ₸. Join me!',
  );
});

test('signs out without waiting for the server', async () => {
  const ports = createFakePorts();
  ports.apiClient.signOut.mockReturnValue(new Promise(() => {}));
  await renderApp(ports, '/profile');

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(await ports.tokenStorage.readToken()).toBeNull();
});

test('reverts a notification toggle and shows the error when saving fails', async () => {
  const ports = createFakePorts();
  ports.apiClient.updateUser.mockRejectedValue(new RequestError('timeout'));
  await renderApp(ports, '/profile/notifications');

  fireEvent(screen.getByLabelText('Refunds'), 'valueChange', false);
  await advanceTime(10);

  expect(ports.apiClient.updateUser).toHaveBeenCalledWith({ notifyOnRefund: false });
  expect(screen.getByLabelText('Refunds')).toBeChecked();
  expect(screen.getByText('This is taking too long. Try again.')).toBeOnTheScreen();
});

test('requests the notification permission', async () => {
  const ports = createFakePorts();
  ports.notifications.getPermissionStatus.mockResolvedValue('requestable');
  await renderApp(ports, '/profile/notifications');

  await pressButton('Allow notifications');

  expect(screen.getByText('Notifications are allowed on this phone.')).toBeVisible();
});

test('opens the system settings when notifications are blocked', async () => {
  const ports = createFakePorts();
  ports.notifications.getPermissionStatus.mockResolvedValue('blocked');
  await renderApp(ports, '/profile/notifications');

  await pressButton('Open Settings');

  expect(ports.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('links a credit to its source', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await renderApp(createFakePorts(), '/about');

  await pressButton(/DB-IP/);

  expect(Linking.openURL).toHaveBeenCalledWith('https://db-ip.com');
});

test("shows why the location's orders block a deletion and keeps the session", async () => {
  const ports = createFakePorts({ user: buildUser({ role: 'staff' }) });
  ports.apiClient.requestDeletion.mockRejectedValue(
    buildRequestError('DELETION_BLOCKED', { reason: 'location_orders' }),
  );
  await renderApp(ports, '/profile/delete');

  await pressButton('Delete my data');
  await pressButton('Delete for good');

  expect(screen.getByText('Your place still has paid orders or pending refunds.')).toBeVisible();
  expect(await ports.tokenStorage.readToken()).toBe('session-token');
});
