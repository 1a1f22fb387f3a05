import { expect } from 'vitest';
import { buildOrderInput, toAlmatyTime } from '../setup/api-driver.ts';
import {
  fetchOffer,
  fetchOrder,
  getRefundedKzt,
  requestCodeCheck,
  requestOrder,
  test,
} from '../setup/order-fixtures.ts';

function runConcurrently(count: number, run: (index: number) => Promise<unknown>) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

/** Counts responses by order status or error message. */
function countResults(responses) {
  const counts = {};
  for (const { body } of responses) {
    const result = body.status ?? body.message;
    counts[result] = (counts[result] ?? 0) + 1;
  }
  return counts;
}

test.for([
  [2, 1],
  [200, 50],
])(
  '%i buyers on two servers get exactly the %i in stock',
  async ([buyerCount, stockTotal], { api, secondApi, staff }) => {
    const offer = await api.publishOffer(staff, { stockTotal });
    const buyers = await runConcurrently(buyerCount, index => [api, secondApi][index % 2].signIn());

    const responses = await Promise.all(
      buyers.map(buyer => requestOrder(buyer, buildOrderInput([offer]))),
    );

    expect(countResults(responses)).toEqual({
      reserved: stockTotal,
      'Only 0 left': buyerCount - stockTotal,
    });
    expect(await fetchOffer(staff, offer)).toMatchObject({ status: 'sold_out', stockRemaining: 0 });
  },
);

test('carts with the same offers in opposite order do not deadlock', async ({
  api,
  secondApi,
  staff,
}) => {
  const offers = [
    await api.publishOffer(staff, { stockTotal: 50 }),
    await api.publishOffer(staff, { stockTotal: 30 }),
  ];
  const buyers = await runConcurrently(40, index => [api, secondApi][index % 2].signIn());

  const responses = await runConcurrently(40, index =>
    requestOrder(buyers[index], buildOrderInput(index % 2 ? offers : offers.toReversed())),
  );

  expect(countResults(responses)).toEqual({ reserved: 30, 'Only 0 left': 10 });
  expect(await fetchOffer(staff, offers[0])).toMatchObject({ stockRemaining: 20 });
});

test('concurrent requests with one key create one order with one link', async ({
  buyer,
  offer,
}) => {
  const responses = await runConcurrently(10, () =>
    requestOrder(buyer, buildOrderInput([offer]), 'key'),
  );

  const { items } = await buyer.get('/v1/orders');
  expect(items).toMatchObject([{ paymentUrl: expect.any(String) }]);
  expect(responses.map(response => response.body)).toEqual(Array(10).fill(items[0]));
});

test('a buyer gets at most 3 unpaid orders', async ({ api, buyer, staff }) => {
  const offer = await api.publishOffer(staff, { stockTotal: 10 });

  const responses = await runConcurrently(10, () => requestOrder(buyer, buildOrderInput([offer])));

  expect(countResults(responses)).toEqual({
    reserved: 3,
    'Pay for or cancel an earlier order first': 7,
  });
});

test('a success applied concurrently is not refunded as a surplus', async ({
  api,
  buyer,
  reservedOrder,
  ports,
}) => {
  await runConcurrently(10, () =>
    api.anonymous.post('/dev/payments', { orderId: reservedOrder.id, outcome: 'success' }),
  );

  expect(await fetchOrder(buyer, reservedOrder)).toMatchObject({ status: 'paid' });
  expect(getRefundedKzt(ports, reservedOrder)).toBe(0);
});

test('a payment that races with a cancellation is refunded once', async ({
  api,
  buyer,
  offer,
  ports,
}) => {
  const orders = [];
  for (let round = 0; round < 20; round += 1) {
    const order = await api.createReservedOrder(buyer, offer);
    await Promise.all([
      buyer.post(`/v1/orders/${order.id}/cancel`),
      api.anonymous.post('/dev/payments', { orderId: order.id, outcome: 'success' }),
    ]);
    orders.push(order);
  }

  expect(orders.map(order => getRefundedKzt(ports, order))).toEqual(Array(20).fill(1600));
});

test('concurrent checks of one code collect it once', async ({ api, staff, paidOrder }) => {
  await api.setClock(toAlmatyTime('19:00'));

  const responses = await runConcurrently(10, () => requestCodeCheck(staff, paidOrder.pickupCode));

  expect(countResults(responses)).toEqual({ collected: 1, 'Already collected': 9 });
});

test('an order is either collected or cancelled when both race', async ({ api, buyer, staff }) => {
  const offer = await api.publishOffer(staff, { stockTotal: 20 });
  await api.setClock(toAlmatyTime('19:00'));

  for (let round = 0; round < 20; round += 1) {
    const order = await api.createPaidOrder(buyer, offer);
    const responses = await Promise.all([
      requestCodeCheck(staff, order.pickupCode),
      staff.request('POST', `/v1/staff/orders/${order.id}/cancel`, { body: { reason: 'Закрыто' } }),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  }
});
