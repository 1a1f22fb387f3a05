import { describe, expect } from 'vitest';
import { toAlmatyTime } from '../setup/api-driver.ts';
import { fetchOrder, freezeClock, test } from '../setup/order-fixtures.ts';

async function listAllIds(client, path, limit = 20) {
  const ids = [];
  let cursor = null;
  do {
    const page = await client.get(`${path}?limit=${limit}${cursor ? `&cursor=${cursor}` : ''}`);
    ids.push(...page.items.map(order => order.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

const TOMORROW_WINDOW = {
  pickupStart: toAlmatyTime('08:00', 1),
  pickupEnd: toAlmatyTime('09:00', 1),
};

describe('buyer', () => {
  test.for([1, 3, 20])(
    'lists active orders before history in pages of %i',
    async (limit, { api, buyer, offer }) => {
      const paid = await api.createPaidOrder(buyer, offer);
      const refunded = await api.createPaidOrder(buyer, offer);
      await buyer.post(`/v1/orders/${refunded.id}/cancel`);
      const refundPending = await api.createPaidOrder(buyer, offer);
      const cancelled = await api.createReservedOrder(buyer, offer);
      await buyer.post(`/v1/orders/${cancelled.id}/cancel`);
      const reserved = await api.createReservedOrder(buyer, offer);
      await api.anonymous.post('/dev/kaspi', { mode: 'down' });
      await buyer.post(`/v1/orders/${refundPending.id}/cancel`);

      expect(await listAllIds(buyer, '/v1/orders', limit)).toEqual(
        [reserved, refundPending, paid, cancelled, refunded].map(order => order.id),
      );
    },
  );

  test('an order carries its review', async ({ api, buyer, staff, offer }) => {
    await api.setClock(toAlmatyTime('19:00'));
    const order = await api.createCollectedOrder(buyer, staff, offer);

    const review = await buyer.post(`/v1/orders/${order.id}/review`, { stars: 4 });

    expect(await fetchOrder(buyer, order)).toEqual({ ...order, review });
    expect((await buyer.get('/v1/orders')).items).toEqual([{ ...order, review }]);
  });

  test("the list omits other buyers' orders", async ({ api, buyer, offer, paidOrder }) => {
    await api.createPaidOrder(await api.signIn(), offer);

    expect(await listAllIds(buyer, '/v1/orders')).toEqual([paidOrder.id]);
  });

  test.for([
    ['GET', '/v1/orders/:id', 404],
    ['POST', '/v1/orders/:id/payment', 404],
    ['POST', '/v1/orders/:id/cancel', 404],
    ['POST', '/v1/backoffice/orders/:id/refund', 401],
    ['GET', '/v1/backoffice/refunds', 401],
  ])(
    "%s %s responds to the location's owner with %i",
    async ([method, path, status], { staff, paidOrder }) => {
      expect(await staff.request(method, path.replace(':id', paidOrder.id))).toMatchObject({
        status,
      });
    },
  );
});

describe('staff', () => {
  test('see a phone suffix but no code, payment or buyer id', async ({
    buyer,
    staff,
    paidOrder,
  }) => {
    const { items } = await staff.get('/v1/staff/orders');

    const { buyerId, pickupCode, paymentRef, paymentUrl, location, review, ...sharedFields } =
      paidOrder;
    expect(items).toEqual([{ ...sharedFields, buyerPhoneSuffix: buyer.user.phone.slice(-4) }]);
  });

  test('the list has only their own orders that were paid for, by window', async ({
    api,
    buyer,
    staff,
    offer,
  }) => {
    const tomorrowOrder = await api.createPaidOrder(
      buyer,
      await api.publishOffer(staff, TOMORROW_WINDOW),
    );
    const refundedOrder = await api.createPaidOrder(buyer, offer);
    await buyer.post(`/v1/orders/${refundedOrder.id}/cancel`);
    await api.createReservedOrder(buyer, offer);
    await api.createPaidOrder(buyer, await api.publishOffer(await api.createStaff()));

    expect(await listAllIds(staff, '/v1/staff/orders', 1)).toEqual([
      refundedOrder.id,
      tomorrowOrder.id,
    ]);
  });

  test.for([
    ['00:15:00', 1],
    ['00:15:01', 0],
  ])(
    'at %s, a window that ended at 23:45 has %i listed orders',
    async ([time, expectedCount], { api, buyer, staff, ports }) => {
      await api.createPaidOrder(
        buyer,
        await api.publishOffer(staff, { pickupEnd: toAlmatyTime('23:45') }),
      );

      freezeClock(ports, time, 1);

      expect(await listAllIds(staff, '/v1/staff/orders')).toHaveLength(expectedCount);
    },
  );

  test.for([
    ['19:30', 0, { boxesToPack: 1, boxesCollected: 2, revenueKzt: 3000 }],
    ['23:59', 0, { boxesToPack: 0, boxesCollected: 2, revenueKzt: 4500 }],
    ['00:00', 1, { boxesToPack: 3, boxesCollected: 0, revenueKzt: 0 }],
  ])(
    "the summary at %s on day %i counts the city's day",
    async ([time, dayOffset, expectedSummary], { api, buyer, staff, offer, ports }) => {
      await api.createPaidOrder(buyer, await api.publishOffer(staff, TOMORROW_WINDOW), 3);
      await api.setClock(toAlmatyTime('19:00'));
      await api.createCollectedOrder(buyer, staff, offer, 2);
      await api.createPaidOrder(buyer, offer, 1);

      freezeClock(ports, time, dayOffset);

      expect(await staff.get('/v1/staff/summary')).toEqual(expectedSummary);
    },
  );

  test('a user without a location gets 404', async ({ buyer }) => {
    expect(await buyer.request('GET', '/v1/staff/orders')).toMatchObject({ status: 404 });
  });
});
