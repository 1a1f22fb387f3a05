import { act, screen } from '@testing-library/react-native';
import { createLocalPushPorts } from '../../dev/app/localPushService';
import { i18n } from '../../i18n/i18n';
import { MINUTE_MS, SECOND_MS } from '../../shared/rules/time';
import { toAlmatyTime } from '../../test/setup/api-driver';
import { buildOrder, buildPage, buildUser } from '../../test/setup/builders';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';

const RESERVED_ORDER = buildOrder({ status: 'reserved', paidAt: null, pickupCode: null });
const PAID_ORDER = buildOrder();
const REFUNDED_ORDER = buildOrder({ status: 'refunded', refundedAt: toAlmatyTime('12:00:01') });

async function startApp(order, ports = createFakePorts()) {
  ports.apiClient.listOrders.mockResolvedValue(buildPage([order]));
  await renderApp(ports, '/cart');
  await advanceTime(10);
  return ports;
}

async function pollOrder(ports, order, durationMs = 31 * SECOND_MS) {
  ports.apiClient.listOrders.mockResolvedValue(buildPage([order]));
  await advanceTime(durationMs);
}

function listShownNotifications({ notifications }) {
  return notifications.showNotification.mock.calls.flat();
}

function getSchedule({ notifications }) {
  return notifications.replaceScheduledNotifications.mock.lastCall[0];
}

describe.each([
  ['Order #1001 is paid', RESERVED_ORDER, PAID_ORDER, 'notifyOnPayment'],
  ['Order #1001 is refunded', PAID_ORDER, REFUNDED_ORDER, 'notifyOnRefund'],
])('"%s"', (title, initialOrder, order, toggle) => {
  test('is shown once, also across a restart', async () => {
    const ports = await startApp(initialOrder);

    await pollOrder(ports, order);
    screen.unmount();
    await startApp(order, ports);

    expect(listShownNotifications(ports)).toMatchObject([{ title, path: '/orders/order-1' }]);
  });

  test('is shown for a change that happened while the app was closed', async () => {
    const ports = await startApp(initialOrder);
    screen.unmount();

    await startApp(order, ports);

    expect(listShownNotifications(ports)).toMatchObject([{ title }]);
  });

  test('is not shown for an order that was already in that state at sign-in', async () => {
    const ports = await startApp(order);

    expect(listShownNotifications(ports)).toEqual([]);
  });

  test(`is not shown when ${toggle} is off`, async () => {
    const ports = createFakePorts({ user: buildUser({ [toggle]: false }) });
    await startApp(initialOrder, ports);

    await pollOrder(ports, order);

    expect(listShownNotifications(ports)).toEqual([]);
  });
});

test('a refund from before sign-in is not announced when it is fetched later', async () => {
  const ports = await startApp(PAID_ORDER);

  await pollOrder(ports, { ...REFUNDED_ORDER, id: 'old', refundedAt: toAlmatyTime('12:00', -2) });

  expect(listShownNotifications(ports)).toEqual([]);
});

test('without permission a payment is announced in the app', async () => {
  const ports = createFakePorts();
  ports.notifications.getPermissionStatus.mockResolvedValue('blocked');
  await startApp(RESERVED_ORDER, ports);

  await pollOrder(ports, PAID_ORDER, 6 * SECOND_MS);

  expect(screen.getByText('Order #1001 is paid')).toBeOnTheScreen();
});

describe('the reminder', () => {
  test('is scheduled for 30 minutes before pickup', async () => {
    const [reminder] = getSchedule(await startApp(PAID_ORDER));

    expect(reminder.delayMs / MINUTE_MS).toBeCloseTo(390);
  });

  test('is skipped when its time has passed', async () => {
    jest.setSystemTime(new Date(toAlmatyTime('18:31')));

    expect(getSchedule(await startApp(PAID_ORDER))).toEqual([]);
  });

  test('is skipped when its toggle is off', async () => {
    const ports = createFakePorts({ user: buildUser({ notifyBeforePickup: false }) });

    expect(getSchedule(await startApp(PAID_ORDER, ports))).toEqual([]);
  });

  test('is dropped when the order is refunded', async () => {
    const ports = await startApp(PAID_ORDER);

    await pollOrder(ports, REFUNDED_ORDER);

    expect(getSchedule(ports)).toEqual([]);
  });

  test('is rewritten after a language switch', async () => {
    const ports = await startApp(PAID_ORDER);

    await act(() => i18n.changeLanguage('kk'));
    await advanceTime(10);

    expect(getSchedule(ports)).toMatchObject([{ title: expect.stringContaining('Алып кету') }]);
  });

  test('is delivered once by the local push service, without a system trigger', async () => {
    jest.setSystemTime(new Date(toAlmatyTime('18:29:15')));
    const ports = createFakePorts();
    await startApp(PAID_ORDER, { ...ports, ...createLocalPushPorts(ports.notifications) });

    await pollOrder(ports, PAID_ORDER);
    await pollOrder(ports, PAID_ORDER);

    expect(listShownNotifications(ports)).toMatchObject([{ id: 'reminder:order-1' }]);
    expect(ports.notifications.replaceScheduledNotifications).not.toHaveBeenCalled();
  });
});

test('the refund of a payment that arrived after the reservation expired is announced', async () => {
  const expiredOrder = {
    ...RESERVED_ORDER,
    status: 'cancelled',
    cancellationCause: 'reservation_expired',
    cancelledAt: toAlmatyTime('12:00'),
  };
  const ports = await startApp(expiredOrder);

  await pollOrder(ports, {
    ...expiredOrder,
    status: 'refunded',
    refundedAt: toAlmatyTime('12:00:20'),
  });

  expect(listShownNotifications(ports)).toMatchObject([{ id: 'refunded:order-1' }]);
});
