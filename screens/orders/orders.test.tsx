import { fireEvent, screen } from '@testing-library/react-native';
import { RequestError } from '../../services/ports/RequestError';
import { SECOND_MS } from '../../shared/rules/time';
import { toAlmatyTime } from '../../test/setup/api-driver';
import { buildOrder, buildPage, buildUser } from '../../test/setup/builders';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';

const CODE_LABEL = 'Pickup code: 0, 1, 2, 3, 4, 5';

let ports;

beforeEach(() => {
  ports = createFakePorts();
});

async function restartOffline(path) {
  await advanceTime(10);
  screen.unmount();
  for (const method of ['getUser', 'listOrders', 'getOrder']) {
    ports.apiClient[method].mockRejectedValue(new RequestError('unreachable'));
  }
  await renderApp(ports, path);
}

test('a code is available offline although no order screen was opened', async () => {
  ports.apiClient.listOrders.mockResolvedValue(buildPage([buildOrder()]));
  await renderApp(ports, '/cart');

  await restartOffline('/orders');
  fireEvent.press(await screen.findByText('Show code'));

  expect(await screen.findByLabelText(CODE_LABEL)).toBeOnTheScreen();
});

test('a code is available offline although the order list never loaded', async () => {
  ports.apiClient.listOrders.mockRejectedValue(new RequestError('timeout'));
  await renderApp(ports, '/orders/order-1');

  await restartOffline('/orders/order-1');

  expect(screen.getByLabelText(CODE_LABEL)).toBeOnTheScreen();
});

test('a code beyond the first page of active orders is available offline', async () => {
  ports.apiClient.listOrders.mockImplementation(async ({ cursor }) =>
    cursor
      ? buildPage([buildOrder()])
      : buildPage([buildOrder({ id: 'order-2', pickupCode: '999999' })], 'next'),
  );
  await renderApp(ports, '/cart');

  await restartOffline('/orders/order-1');

  expect(screen.getByLabelText(CODE_LABEL)).toBeOnTheScreen();
});

test('a code is available offline in the staff role', async () => {
  ports = createFakePorts({ user: buildUser({ role: 'staff' }) });
  ports.apiClient.listOrders.mockResolvedValue(buildPage([buildOrder()]));
  await renderApp(ports);

  await restartOffline('/profile');
  fireEvent.press(await screen.findByText('Show code'));

  expect(await screen.findByLabelText(CODE_LABEL)).toBeOnTheScreen();
});

test('offline, the clock does not hide a cached code', async () => {
  ports.apiClient.listOrders.mockResolvedValue(buildPage([buildOrder()]));
  await renderApp(ports, '/cart');
  await advanceTime(10);
  jest.setSystemTime(new Date(toAlmatyTime('12:00', 3)));

  await restartOffline('/orders/order-1');

  expect(screen.getByLabelText(CODE_LABEL)).toBeOnTheScreen();
});

test('a paid order cannot be cancelled within 2 hours of pickup', async () => {
  jest.setSystemTime(new Date(toAlmatyTime('17:01')));

  await renderApp(ports, '/orders/order-1');

  expect(await screen.findByText('Cancellation closed 2 hours before pickup.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
});

test('an expired reservation says that a late payment will be refunded', async () => {
  ports.apiClient.getOrder.mockResolvedValue(
    buildOrder({
      status: 'cancelled',
      cancellationCause: 'reservation_expired',
      cancelledAt: toAlmatyTime('12:00'),
      paidAt: null,
      pickupCode: null,
    }),
  );

  await renderApp(ports, '/orders/order-1');

  expect(await screen.findByText(/we will refund it automatically/)).toBeOnTheScreen();
});

test('the statistics are refetched when an order becomes collected', async () => {
  ports.apiClient.listOrders.mockResolvedValue(buildPage([buildOrder()]));
  await renderApp(ports, '/profile');
  await advanceTime(10);
  ports.apiClient.getUserStats.mockClear();

  ports.apiClient.listOrders.mockResolvedValue(buildPage([buildOrder({ status: 'collected' })]));
  await advanceTime(31 * SECOND_MS);

  expect(ports.apiClient.getUserStats).toHaveBeenCalledTimes(1);
});
