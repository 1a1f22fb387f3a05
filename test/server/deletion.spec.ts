import { expect, vi } from 'vitest';
import { buildLocationInput, buildOrderInput, toAlmatyTime } from '../setup/api-driver.ts';
import {
  fetchOffer,
  fetchOrder,
  freezeClock,
  requestOrder,
  test,
} from '../setup/order-fixtures.ts';

const DELETION = '/v1/me/deletion';

async function expectBlocked(client, reason) {
  expect(await client.request('POST', DELETION)).toMatchObject({
    status: 409,
    body: { code: 'DELETION_BLOCKED', details: { reason } },
  });
}

function payOrder(api, order) {
  return api.anonymous.post('/dev/payments', { orderId: order.id, outcome: 'success' });
}

async function countLockWaiters(dataSource) {
  const rows = await dataSource.query(
    `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
}

/** Starts each request once the previous one waits for a lock on `table`, then releases the lock. */
async function raceInOrder(dataSource, table, requests) {
  const responses = [];
  await dataSource.transaction(async manager => {
    await manager.query(`SELECT FROM ${table} FOR UPDATE`);
    for (const sendRequest of requests) {
      responses.push(sendRequest());
      await vi.waitUntil(
        async () => (await countLockWaiters(dataSource)) === responses.length,
        10_000,
      );
    }
  });
  return Promise.all(responses);
}

test('a paid order blocks its buyer and the owner of its location', async ({
  api,
  buyer,
  staff,
  offer,
}) => {
  await api.createPaidOrder(buyer, offer);

  await expectBlocked(buyer, 'paid_order');
  await expectBlocked(staff, 'location_orders');
});

test('a pending refund blocks its buyer and the owner of its location', async ({
  buyer,
  staff,
  paidOrder,
  ports,
}) => {
  ports.paymentGateway.mode = 'down';
  await buyer.post(`/v1/orders/${paidOrder.id}/cancel`);

  await expectBlocked(buyer, 'pending_refund');
  await expectBlocked(staff, 'location_orders');
});

test('a completed refund does not block', async ({ buyer, paidOrder }) => {
  await buyer.post(`/v1/orders/${paidOrder.id}/cancel`);

  expect(await buyer.request('POST', DELETION)).toMatchObject({ status: 204 });
});

test('a missed pickup does not block while the jobs are down', async ({
  buyer,
  staff,
  paidOrder,
  ports,
}) => {
  freezeClock(ports, '20:31');

  await staff.post(DELETION);

  expect(await fetchOrder(buyer, paidOrder)).toMatchObject({ status: 'no_show' });
});

test('a blocked request keeps unpaid orders', async ({ api, buyer, offer, reservedOrder }) => {
  await api.createPaidOrder(buyer, offer);

  await expectBlocked(buyer, 'paid_order');

  expect(await fetchOrder(buyer, reservedOrder)).toMatchObject({ status: 'reserved' });
});

test('a payment that has not been polled yet blocks', async ({ buyer, reservedOrder, ports }) => {
  const paymentId = reservedOrder.paymentUrl.split('/').at(-1);
  ports.paymentGateway.setPaymentStatus(paymentId, 'paid');

  await expectBlocked(buyer, 'paid_order');
});

test('a payment that is applied during the request blocks', async ({
  api,
  buyer,
  reservedOrder,
  ports,
  dataSource,
}) => {
  const [, response] = await raceInOrder(dataSource, 'orders', [
    () => payOrder(api, reservedOrder),
    () => {
      ports.paymentGateway.mode = 'down';
      return buyer.request('POST', DELETION);
    },
  ]);

  expect(response.body).toMatchObject({ details: { reason: 'paid_order' } });
});

test('a payment that loses the race is refunded', async ({
  api,
  buyer,
  reservedOrder,
  ports,
  dataSource,
}) => {
  await raceInOrder(dataSource, 'orders', [
    () => buyer.post(DELETION),
    () => payOrder(api, reservedOrder),
  ]);

  expect([...ports.paymentGateway.payments.values()]).toMatchObject([{ refundedKzt: 1600 }]);
});

test("a checkout that races the owner's request is rejected", async ({
  buyer,
  staff,
  offer,
  dataSource,
}) => {
  const [, response] = await raceInOrder(dataSource, 'locations', [
    () => staff.post(DELETION),
    () => requestOrder(buyer, buildOrderInput([offer])),
  ]);

  expect(response.body).toMatchObject({ code: 'OFFER_UNAVAILABLE' });
});

test("releases the stock of the buyer's unpaid orders", async ({ api, buyer, staff, offer }) => {
  await api.createReservedOrder(buyer, offer, 3);

  await buyer.post(DELETION);

  expect(await fetchOffer(staff, offer)).toMatchObject({ status: 'live', stockRemaining: 3 });
});

test("cancels unpaid orders at the owner's location", async ({ buyer, staff, reservedOrder }) => {
  await staff.post(DELETION);

  expect(await fetchOrder(buyer, reservedOrder)).toMatchObject({ status: 'cancelled' });
});

test('takes the location off sale', async ({ buyer, staff, offer }) => {
  await staff.post(DELETION);

  expect(await buyer.get('/v1/offers?cityId=almaty')).toMatchObject({ items: [] });
  expect(await buyer.request('GET', `/v1/locations/${offer.locationId}`)).toMatchObject({
    status: 404,
  });
});

test('ends the sessions on all devices', async ({ api, buyer }) => {
  await api.setClock(toAlmatyTime('12:05'));
  const otherDevice = await api.signIn({ phone: buyer.user.phone });

  await buyer.post(DELETION);

  expect(await buyer.request('GET', '/v1/me')).toMatchObject({ status: 401 });
  expect(await otherDevice.request('GET', '/v1/me')).toMatchObject({ status: 401 });
});

test('the same number starts a fresh account at once', async ({ api, staff }) => {
  await api.setClock(toAlmatyTime('12:05'));
  await staff.post(DELETION);

  const freshStaff = await api.signIn({ phone: staff.user.phone });

  expect(freshStaff.user.id).not.toBe(staff.user.id);
  expect(await freshStaff.post('/v1/staff/location', buildLocationInput())).toMatchObject({
    status: 'pending',
  });
});
