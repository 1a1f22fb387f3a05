import { expect, vi } from 'vitest';
import { MAX_RECENT_UNPAID_ORDER_COUNT } from '../../server/src/orders/checkout/reservations.service.ts';
import { buildOrderInput } from '../setup/api-driver.ts';
import { freezeClock, requestOrder, test } from '../setup/order-fixtures.ts';

async function repeatUpToLimit(action) {
  for (let index = 0; index < MAX_RECENT_UNPAID_ORDER_COUNT; index++) {
    await action();
  }
}

async function createAndCancelOrder(api, buyer, offer) {
  const { id } = await api.createReservedOrder(buyer, offer);
  await buyer.post(`/v1/orders/${id}/cancel`);
}

test('a create-and-cancel loop is rate-limited', async ({ api, buyer, offer, ports }) => {
  freezeClock(ports, '13:00');
  await repeatUpToLimit(() => createAndCancelOrder(api, buyer, offer));
  freezeClock(ports, '13:04');

  expect(await requestOrder(buyer, buildOrderInput([offer]))).toMatchObject({
    status: 429,
    body: { code: 'RATE_LIMITED', details: { retryAfterSeconds: 360 } },
  });
});

test('the limit ends after 10 minutes', async ({ api, buyer, offer, ports }) => {
  freezeClock(ports, '13:00');
  await repeatUpToLimit(() => createAndCancelOrder(api, buyer, offer));
  freezeClock(ports, '13:10');

  expect(await api.createReservedOrder(buyer, offer)).toMatchObject({ status: 'reserved' });
});

test('paid orders do not count', async ({ api, buyer, staff }) => {
  const offer = await api.publishOffer(staff, { stockTotal: 50 });
  await repeatUpToLimit(() => api.createPaidOrder(buyer, offer));

  expect(await api.createReservedOrder(buyer, offer)).toMatchObject({ status: 'reserved' });
});

test('attempts during a gateway outage do not count', async ({ api, buyer, offer }) => {
  await api.anonymous.post('/dev/kaspi', { mode: 'down' });
  await repeatUpToLimit(() => requestOrder(buyer, buildOrderInput([offer])));
  await api.anonymous.post('/dev/kaspi', { mode: 'ok' });

  expect(await api.createReservedOrder(buyer, offer)).toMatchObject({ status: 'reserved' });
});

test('a replay with a valid link does not reach the gateway', async ({ buyer, offer, ports }) => {
  const { body: order } = await requestOrder(buyer, buildOrderInput([offer]), 'key');
  const getPaymentStatus = vi.spyOn(ports.paymentGateway, 'getPaymentStatus');

  const replay = await requestOrder(buyer, buildOrderInput([offer]), 'key');

  expect(replay.body.paymentUrl).toBe(order.paymentUrl);
  expect(getPaymentStatus).not.toHaveBeenCalled();
});
