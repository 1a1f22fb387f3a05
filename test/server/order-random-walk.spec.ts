import { Logger } from '@nestjs/common';
import fc from 'fast-check';
import { expect, vi } from 'vitest';
import { ORDER_STATUSES } from '../../shared/contract/orders.ts';
import { MINUTE_MS } from '../../shared/rules/time.ts';
import { buildOrderInput } from '../setup/api-driver.ts';
import { requestCodeCheck, requestOrder, test } from '../setup/order-fixtures.ts';

const ROUND_COUNT = 250;
const CONCURRENT_STEP_COUNT = 3;
const KEPT_STATUSES = ['paid', 'collected', 'no_show'];

function selectItem(items, value: number) {
  return items[value % items.length];
}

function sumValues(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function addMinutesToNow({ ports }, minutes: number) {
  return new Date(ports.clock.now().getTime() + minutes * MINUTE_MS).toISOString();
}

/** Builds an action on one of the latest orders with one of `statuses`, if there is any. */
function buildOrderAction(statuses: string[], run) {
  return (state, value) => {
    const order = selectItem(
      state.orders.filter(({ status }) => statuses.includes(status)).slice(-4),
      value,
    );
    return (
      order &&
      run({ ...state, buyer: state.buyers.find(({ user }) => user.id === order.buyer_id) }, order)
    );
  };
}

function buildPaymentAction(statuses: string[], outcome: string) {
  return buildOrderAction(statuses, ({ api }, { id }) =>
    api.anonymous.request('POST', '/dev/payments', { body: { orderId: id, outcome } }),
  );
}

async function publishOffer(state, value) {
  const startMinutes = selectItem([0, 10, 180], value);
  const offer = await state.api.publishOffer(state.staff, {
    priceKzt: 900 + value,
    stockTotal: 4 + (value % 8),
    pickupStart: addMinutesToNow(state, startMinutes),
    pickupEnd: addMinutesToNow(state, startMinutes + 90),
  });
  state.offers.push(offer);
}

function placeOrder({ buyers, offers }, value) {
  const recentOffers = offers.slice(-4);
  const cart = new Set([selectItem(recentOffers, value), selectItem(recentOffers, value * value)]);
  return requestOrder(
    selectItem(buyers, value),
    buildOrderInput([...cart], selectItem([1, 1, 2], value)),
  );
}

function editStock({ staff, offers }, value) {
  const { id } = selectItem(offers.slice(-4), value);
  return staff.request('PATCH', `/v1/staff/offers/${id}`, {
    body: { stockTotal: 1 + (value % 15) },
  });
}

function advanceClock(state, value) {
  return state.api.setClock(addMinutesToNow(state, selectItem([1, 4, 11, 25], value)));
}

function setGatewayMode({ ports }, value) {
  ports.paymentGateway.mode = selectItem(['ok', 'ok', 'ok', 'ok', 'ok', 'timeout', 'down'], value);
}

const WEIGHTED_ACTIONS = [
  [2, publishOffer],
  [10, placeOrder],
  [2, editStock],
  [3, advanceClock],
  [2, setGatewayMode],
  [8, buildPaymentAction(['reserved'], 'success')],
  [1, buildPaymentAction(['paid', 'cancelled', 'refunded'], 'success')],
  [2, buildPaymentAction(['reserved', 'paid'], 'decline')],
  [
    2,
    buildOrderAction(['reserved'], ({ buyer }, { id }) =>
      buyer.request('POST', `/v1/orders/${id}/payment`),
    ),
  ],
  [
    2,
    buildOrderAction(['reserved', 'paid'], ({ buyer }, { id }) =>
      buyer.request('POST', `/v1/orders/${id}/cancel`),
    ),
  ],
  [
    2,
    buildOrderAction(KEPT_STATUSES, ({ staff }, order) =>
      requestCodeCheck(staff, order.pickup_code),
    ),
  ],
  [
    1,
    buildOrderAction(KEPT_STATUSES, ({ staff }, { id }) =>
      staff.request('POST', `/v1/staff/orders/${id}/cancel`, { body: { reason: 'Closed' } }),
    ),
  ],
  [
    1,
    buildOrderAction([...ORDER_STATUSES], ({ api }, { id }) =>
      api.backoffice.request('POST', `/v1/backoffice/orders/${id}/refund`),
    ),
  ],
];

const STEP_ARBITRARY = fc.record({
  runAction: fc.oneof(
    ...WEIGHTED_ACTIONS.map(([weight, action]) => ({ weight, arbitrary: fc.constant(action) })),
  ),
  value: fc.nat(2000),
});

function fetchOrders(dataSource) {
  return dataSource.query('SELECT * FROM orders ORDER BY number');
}

async function expectStockEquation({ dataSource, orders }) {
  const heldItems = orders
    .filter(order => ['reserved', ...KEPT_STATUSES].includes(order.status))
    .flatMap(order => order.items);
  for (const offer of await dataSource.query('SELECT * FROM offers')) {
    const heldCount = sumValues(heldItems, item => (item.offerId === offer.id ? item.qty : 0));
    expect(offer.stock_remaining + heldCount).toBe(offer.stock_total);
  }
}

/** Returns charged - refunded - kept. The first two come from the gateway's own records. */
function calculateUnsettledKzt({ ports, orders }) {
  const payments = [...ports.paymentGateway.payments.values()];
  const chargedKzt = sumValues(payments, payment =>
    payment.status === 'paid' ? payment.amountKzt : 0,
  );
  const refundedKzt = sumValues(payments, payment => payment.refundedKzt);
  const keptKzt = sumValues(orders, order =>
    KEPT_STATUSES.includes(order.status) ? order.total_kzt : 0,
  );
  return chargedKzt - refundedKzt - keptKzt;
}

/** Sums the queued refunds and the payments made during an outage that are still being polled. */
async function fetchOwedKzt({ api, ports, dataSource }) {
  const { items: refunds } = await api.backoffice.get('/v1/backoffice/refunds?limit=100');
  const polledRows = await dataSource.query(
    'SELECT id FROM payments WHERE next_poll_at IS NOT NULL',
  );
  const unconfirmedPayments = polledRows
    .map(({ id }) => ports.paymentGateway.payments.get(id))
    .filter(payment => payment?.status === 'paid');
  return sumValues([...refunds, ...unconfirmedPayments], ({ amountKzt }) => amountKzt);
}

test.for([1, 2, 3])(
  'random walk with seed %i conserves stock and money',
  { timeout: 180_000 },
  async (seed, { api, secondApi, staff, offer, ports, dataSource }) => {
    const logError = vi.spyOn(Logger, 'error');
    const buyers = await Promise.all(
      [api, secondApi, api, secondApi, api].map(driver => driver.signIn()),
    );
    const state = { api, staff, ports, dataSource, buyers, offers: [offer], orders: [] };
    const steps = fc.sample(STEP_ARBITRARY, {
      seed,
      numRuns: ROUND_COUNT * CONCURRENT_STEP_COUNT,
      unbiased: true,
    });
    const visitedStates = new Set();

    while (steps.length > 0) {
      await Promise.all(
        steps
          .splice(0, CONCURRENT_STEP_COUNT)
          .map(({ runAction, value }) => runAction(state, value)),
      );
      state.orders = await fetchOrders(dataSource);
      state.orders.forEach(order =>
        visitedStates.add(order.refund_pending ? 'refund_pending' : order.status),
      );

      await expectStockEquation(state);
      expect(await fetchOwedKzt(state)).toBe(calculateUnsettledKzt(state));
    }

    ports.paymentGateway.mode = 'ok';
    await api.setClock(addMinutesToNow(state, 60));
    expect(calculateUnsettledKzt({ ports, orders: await fetchOrders(dataSource) })).toBe(0);

    // Internal errors of requests and jobs, such as deadlocks, are logged as `Error` objects.
    expect(logError.mock.calls.flat().filter(entry => entry instanceof Error)).toEqual([]);
    expect(visitedStates).toEqual(new Set([...ORDER_STATUSES, 'refund_pending']));
  },
);
