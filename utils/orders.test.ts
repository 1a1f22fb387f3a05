import { toAlmatyTime } from '../test/setup/api-driver';
import { buildOrder } from '../test/setup/builders';
import { buildOrderListRows, canRetryOrder, getOrderPhase, isLatePaymentPossible } from './orders';

function toMs(time) {
  return Date.parse(toAlmatyTime(time));
}

test.each([
  ['reserved', '12:09', 'reserved', toMs('12:10')],
  ['reserved', '12:10', 'reservationOver', null],
  ['paid', '18:59', 'upcoming', toMs('19:00')],
  ['paid', '19:00', 'open', toMs('20:00')],
  ['paid', '20:00', 'late', toMs('20:30')],
  ['paid', '20:31', 'pickupOver', null],
])('a %s order at %s is in the phase %s', (status, time, name, endMs) => {
  expect(getOrderPhase(buildOrder({ status }), toMs(time))).toEqual({ name, endMs });
});

test.each([
  ['payment_declined', '12:00', true],
  ['reservation_expired', '12:00', true],
  ['payment_declined', '20:00', false],
  ['staff', '12:00', false],
])('canRetryOrder after %s at %s is %s', (cancellationCause, time, expected) => {
  const order = buildOrder({ status: 'cancelled', cancellationCause });

  expect(canRetryOrder(order, toMs(time))).toBe(expected);
});

test.each([
  [{ cancellationCause: 'reservation_expired' }, '12:11', true],
  [{ cancellationCause: 'reservation_expired' }, '12:20', false],
  [{ cancellationCause: 'reservation_expired', refundPending: true }, '12:11', false],
  [{ cancellationCause: 'buyer' }, '12:11', true],
  [{ cancellationCause: 'payment_declined' }, '12:11', false],
])('isLatePaymentPossible for %j at %s is %s', (fields, time, expected) => {
  const cancelledAt = toAlmatyTime('12:10');
  const order = buildOrder({ status: 'cancelled', paidAt: null, cancelledAt, ...fields });

  expect(isLatePaymentPossible(order, toMs(time))).toBe(expected);
});

test('the list has active orders by urgency, then the history', () => {
  const rows = buildOrderListRows([
    buildOrder({ id: 'collected', status: 'collected' }),
    buildOrder({ id: 'refunding', status: 'cancelled', refundPending: true }),
    buildOrder({ id: 'tomorrow', pickupStart: toAlmatyTime('09:00', 1) }),
    buildOrder({ id: 'tonight' }),
    buildOrder({ id: 'unpaid', status: 'reserved' }),
  ]);

  expect(rows.map(row => row.id ?? row)).toEqual([
    'active',
    'unpaid',
    'tonight',
    'tomorrow',
    'refunding',
    'history',
    'collected',
  ]);
});
