import { toAlmatyTime } from '../test/setup/api-driver';
import { buildOrder } from '../test/setup/builders';
import { getAttemptOutcome } from './checkoutAttempt';

const SENT_AT_MS = Date.parse(toAlmatyTime('12:00'));
const ATTEMPT = {
  idempotencyKey: 'key',
  input: { items: [{ offerId: 'offer-1', qty: 1 }], expectedTotalKzt: 1600 },
  firstSentAtMs: SENT_AT_MS,
  lastSentAtMs: SENT_AT_MS,
};
const RESERVED = { status: 'reserved', paidAt: null };
const EARLIER = { createdAt: toAlmatyTime('11:58') };

function buildCancelledOrder(time) {
  return buildOrder({ status: 'cancelled', paidAt: null, cancelledAt: toAlmatyTime(time) });
}

test.each([
  ['no order', '12:00:30', 'pending', []],
  ['no order', '12:02', 'failed', []],
  ['its paid order', '12:00:30', 'paid', [buildOrder()]],
  ['its reserved order', '12:02', 'pending', [buildOrder(RESERVED)]],
  ['its cancelled order', '12:00:30', 'failed', [buildCancelledOrder('12:00:20')]],
  ["the previous attempt's cancelled order", '12:00:30', 'pending', [buildCancelledOrder('12:00')]],
  ['an earlier paid order', '12:02', 'failed', [buildOrder(EARLIER)]],
  ['an earlier reserved order', '12:02', 'failed', [buildOrder({ ...RESERVED, ...EARLIER })]],
])('with %s in the list at %s, an attempt from 12:00 is %s', (_, time, expected, orders) => {
  expect(getAttemptOutcome(ATTEMPT, orders, Date.parse(toAlmatyTime(time)))).toBe(expected);
});
