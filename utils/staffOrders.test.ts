import { TEST_START_TIME, toAlmatyTime } from '../test/setup/api-driver';
import { buildOrder } from '../test/setup/builders';
import { buildStaffOrderRows } from './staffOrders';

const NOW_MS = Date.parse(TEST_START_TIME);

function describeRows(orders) {
  return buildStaffOrderRows(orders, NOW_MS).map(row =>
    row.type === 'window' ? `${row.boxesToPack} to pack` : row.key,
  );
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
    'today',
    '2 to pack',
    'first',
    'second',
    '1 to pack',
    'longer-window',
    'tomorrow',
    '1 to pack',
    'morning',
  ]);
});

test('a collected order moves down and is no longer counted', () => {
  const orders = [buildOrder({ id: 'collected', status: 'collected' }), buildOrder({ id: 'paid' })];

  expect(describeRows(orders)).toEqual(['today', '1 to pack', 'paid', 'collected']);
});
