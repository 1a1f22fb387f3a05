import { toAlmatyTime } from '../test/setup/api-driver';
import { buildOrder } from '../test/setup/builders';
import { buildStaffOrderRows } from './staffOrders';

function describeRow(row) {
  if (row.type === 'day') {
    return 'day';
  }
  return row.type === 'window' ? `${row.boxesToPack} to pack` : row.order.id;
}

function describeRows(orders) {
  return buildStaffOrderRows(orders).map(describeRow);
}

test("groups orders by window, with tomorrow's below today's", () => {
  const orders = [
    buildOrder({
      id: 'morning',
      pickupStart: toAlmatyTime('08:00', 1),
      pickupEnd: toAlmatyTime('09:00', 1),
    }),
    buildOrder({ id: 'first', number: 1 }),
    buildOrder({ id: 'longer-window', number: 2, pickupEnd: toAlmatyTime('21:00') }),
    buildOrder({ id: 'second', number: 3 }),
  ];

  expect(describeRows(orders)).toEqual([
    'day',
    '2 to pack',
    'first',
    'second',
    '1 to pack',
    'longer-window',
    'day',
    '1 to pack',
    'morning',
  ]);
});

test('a collected order moves down and is no longer counted', () => {
  const orders = [buildOrder({ id: 'collected', status: 'collected' }), buildOrder({ id: 'paid' })];

  expect(describeRows(orders)).toEqual(['day', '1 to pack', 'paid', 'collected']);
});

test('a finished window moves below one that awaits pickup', () => {
  const orders = [
    buildOrder({ id: 'morning', status: 'collected', pickupStart: toAlmatyTime('08:00') }),
    buildOrder({ id: 'evening' }),
  ];

  expect(describeRows(orders)).toEqual(['day', '1 to pack', 'evening', '0 to pack', 'morning']);
});
