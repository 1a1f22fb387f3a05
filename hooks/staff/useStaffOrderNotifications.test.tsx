import { act, screen } from '@testing-library/react-native';
import { toAlmatyTime } from '../../test/setup/api-driver';
import { buildOrder, buildPage, buildUser } from '../../test/setup/builders';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';
import { STAFF_POLL_INTERVAL_MS } from './staffPolling';

const NEW_ORDER = buildOrder({ paidAt: toAlmatyTime('12:00:05') });

function buildCancelledOrder(cancellationCause) {
  return buildOrder({
    status: 'refunded',
    cancellationCause,
    cancelledAt: toAlmatyTime('12:00:06'),
  });
}

async function renderStaffApp(userOverrides = {}) {
  const ports = createFakePorts({ user: buildUser({ role: 'staff', ...userOverrides }) });
  await renderApp(ports, '/staff/code-check');
  return ports;
}

async function pollOrders(ports, orders) {
  ports.apiClient.listStaffOrders.mockResolvedValue(buildPage(orders));
  await advanceTime(10);
  await advanceTime(STAFF_POLL_INTERVAL_MS + 100);
}

function listNotificationTitles(ports) {
  return ports.notifications.showNotification.mock.calls.map(([{ title }]) => title);
}

test('announces a new order once, also after a restart', async () => {
  const ports = await renderStaffApp();
  await pollOrders(ports, [NEW_ORDER]);

  screen.unmount();
  await renderApp(ports, '/staff/code-check');
  await pollOrders(ports, [NEW_ORDER]);

  expect(listNotificationTitles(ports)).toEqual(['New order #1001']);
});

test('tapping a notification opens the orders', async () => {
  const ports = await renderStaffApp();
  await pollOrders(ports, [NEW_ORDER]);
  const [{ path }] = ports.notifications.showNotification.mock.lastCall;
  const [handlePress] = ports.notifications.onNotificationPress.mock.lastCall;

  act(() => handlePress(path));
  await advanceTime(100);

  expect(screen.getByRole('radio', { name: 'Orders · 1' })).toBeChecked();
});

test("announces a buyer's cancellation", async () => {
  const ports = await renderStaffApp();

  await pollOrders(ports, [buildCancelledOrder('buyer')]);

  expect(listNotificationTitles(ports)).toEqual(['Order #1001 was cancelled']);
});

test.each([
  ["the staff's own cancellation", buildCancelledOrder('staff')],
  ['an order from before signing in', buildOrder({ paidAt: toAlmatyTime('11:00') })],
])('does not announce %s', async (_name, order) => {
  const ports = await renderStaffApp();

  await pollOrders(ports, [order]);

  expect(listNotificationTitles(ports)).toEqual([]);
});

test('announces nothing when the toggle is off', async () => {
  const ports = createFakePorts({ user: buildUser({ role: 'staff', notifyOnStaffOrders: false }) });
  await renderApp(ports, '/staff');

  await pollOrders(ports, [NEW_ORDER]);

  expect(screen.getByText('Orders · 1')).toBeVisible();
  expect(listNotificationTitles(ports)).toEqual([]);
});

test('shows a toast when system notifications are blocked', async () => {
  const ports = await renderStaffApp();
  ports.notifications.getPermissionStatus.mockResolvedValue('blocked');

  await pollOrders(ports, [NEW_ORDER]);

  expect(screen.getByText('New order #1001')).toBeOnTheScreen();
});

test('does not poll in the buyer role', async () => {
  const ports = createFakePorts();
  await renderApp(ports);

  await pollOrders(ports, [NEW_ORDER]);

  expect(ports.apiClient.listStaffOrders).not.toHaveBeenCalled();
});
