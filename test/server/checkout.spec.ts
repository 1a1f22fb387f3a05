import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { buildOrderInput, toAlmatyTime } from '../setup/api-driver.ts';
import {
  fetchOffer,
  fetchOrder,
  freezeClock,
  requestOrder,
  test,
} from '../setup/order-fixtures.ts';

describe('reservation', () => {
  test('prices the order and holds it for 10 minutes', async ({ api, buyer, offer, ports }) => {
    freezeClock(ports, '12:30');

    expect(await api.createReservedOrder(buyer, offer, 2)).toMatchObject({
      status: 'reserved',
      buyerId: buyer.user.id,
      subtotalKzt: 3000,
      feeKzt: 150,
      totalKzt: 3150,
      items: [
        { offerId: offer.id, qty: 2, unitPriceKzt: 1500, originalPriceKzt: 4000, photoUrl: null },
      ],
      location: { name: 'Тәтті нан', address: 'пр. Абая, 10', lat: 43.2425, lon: 76.9496 },
      reservedUntil: toAlmatyTime('12:40'),
      utcOffsetMinutes: 300,
      pickupCode: null,
      paymentUrl: expect.stringMatching(/^http/),
    });
  });

  test('reserving the last box sells the offer out', async ({ api, buyer, staff, offer }) => {
    await api.createReservedOrder(buyer, offer, 3);

    expect(await fetchOffer(staff, offer)).toMatchObject({ status: 'sold_out', stockRemaining: 0 });
  });

  test('a cart with one short item takes no stock', async ({ api, buyer, staff, offer }) => {
    const scarceOffer = await api.publishOffer(staff, { stockTotal: 1 });

    const { body } = await requestOrder(buyer, buildOrderInput([offer, scarceOffer], 2));

    expect(body).toEqual({
      code: 'NOT_ENOUGH_STOCK',
      message: 'Only 1 left',
      details: { offerId: scarceOffer.id, remaining: 1 },
    });
    expect(await fetchOffer(staff, offer)).toMatchObject({ stockRemaining: 3 });
  });

  test("the window is the overlap of the offers' windows", async ({ api, buyer, staff, offer }) => {
    const laterOffer = await api.publishOffer(staff, {
      pickupStart: toAlmatyTime('19:45'),
      pickupEnd: toAlmatyTime('21:00'),
    });

    const { body } = await requestOrder(buyer, buildOrderInput([offer, laterOffer]));

    expect(body).toMatchObject({
      pickupStart: toAlmatyTime('19:45'),
      pickupEnd: toAlmatyTime('20:00'),
    });
  });

  test('editing the offer does not change the order', async ({
    buyer,
    staff,
    offer,
    paidOrder,
  }) => {
    await staff.patch(`/v1/staff/offers/${offer.id}`, {
      title: 'Другой бокс',
      priceKzt: 2000,
      pickupStart: toAlmatyTime('21:00'),
      pickupEnd: toAlmatyTime('22:00'),
    });

    expect(await fetchOrder(buyer, paidOrder)).toEqual(paidOrder);
  });

  test('accepts an offer id in upper case', async ({ api, buyer, offer }) => {
    const order = await api.createReservedOrder(buyer, { ...offer, id: offer.id.toUpperCase() });

    expect(order.items[0].offerId).toBe(offer.id);
  });
});

describe('rejected orders', () => {
  test('a changed price returns the new total', async ({ buyer, staff, offer }) => {
    await staff.patch(`/v1/staff/offers/${offer.id}`, { priceKzt: 2010 });

    const { body } = await requestOrder(buyer, buildOrderInput([offer]));

    expect(body).toMatchObject({ code: 'TOTAL_CHANGED', details: { totalKzt: 2111 } });
  });

  test('offers of two locations', async ({ api, buyer, offer }) => {
    const otherOffer = await api.publishOffer(await api.createStaff());

    const { body } = await requestOrder(buyer, buildOrderInput([offer, otherOffer]));

    expect(body.code).toBe('MIXED_LOCATIONS');
  });

  test('windows that overlap by under 15 minutes', async ({ api, buyer, staff, offer }) => {
    const laterOffer = await api.publishOffer(staff, {
      pickupStart: toAlmatyTime('19:46'),
      pickupEnd: toAlmatyTime('21:00'),
    });

    const { body } = await requestOrder(buyer, buildOrderInput([offer, laterOffer]));

    expect(body.code).toBe('WINDOWS_DO_NOT_OVERLAP');
  });

  test("an order from the user's own location", async ({ staff, offer }) => {
    const { body } = await requestOrder(staff, buildOrderInput([offer]));

    expect(body.code).toBe('OWN_LOCATION_ORDER');
  });

  test.for([
    ['paused', ({ staff, offer }) => staff.post(`/v1/staff/offers/${offer.id}/pause`)],
    ['deleted', ({ staff, offer }) => staff.delete(`/v1/staff/offers/${offer.id}`)],
    ['at its pickupEnd', ({ ports }) => freezeClock(ports, '20:00')],
    [
      'at a suspended location',
      ({ api, offer }) =>
        api.backoffice.patch(`/v1/backoffice/locations/${offer.locationId}`, {
          status: 'suspended',
        }),
    ],
    [
      'in an inactive city',
      ({ api }) => api.backoffice.patch('/v1/backoffice/cities/almaty', { active: false }),
    ],
  ])('an offer that is %s', async ([, takeOffSale], { api, buyer, staff, offer, ports }) => {
    await takeOffSale({ api, staff, offer, ports });

    const { body } = await requestOrder(buyer, buildOrderInput([offer]));

    expect(body).toMatchObject({ code: 'OFFER_UNAVAILABLE', details: { offerId: offer.id } });
  });

  test('a buyer whose deletion committed after the session check', async ({
    buyer,
    offer,
    dataSource,
  }) => {
    await dataSource.query('UPDATE users SET deletion_requested_at = created_at WHERE id = $1', [
      buyer.user.id,
    ]);

    expect((await requestOrder(buyer, buildOrderInput([offer]))).status).toBe(401);
  });

  const offerId = randomUUID();
  test.for([
    ['no items', []],
    ['qty 0', [{ offerId, qty: 0 }]],
    ['qty 6', [{ offerId, qty: 6 }]],
    ['a fractional qty', [{ offerId, qty: 1.5 }]],
    [
      'a repeated offer',
      [
        { offerId, qty: 5 },
        { offerId: offerId.toUpperCase(), qty: 5 },
      ],
    ],
    ['21 items', Array.from({ length: 21 }, () => ({ offerId: randomUUID(), qty: 1 }))],
    ['a null item', [null]],
    ['a nested list', [[{ offerId, qty: 1 }]]],
    ['an object instead of a list', { offerId, qty: 1 }],
  ])('a cart with %s', async ([, items], { buyer }) => {
    const { body } = await requestOrder(buyer, { items, expectedTotalKzt: 1600 });

    expect(body.code).toBe('VALIDATION_FAILED');
  });
});

describe('idempotency', () => {
  test('a retry returns the same order and takes stock once', async ({ buyer, staff, offer }) => {
    const first = await requestOrder(buyer, buildOrderInput([offer], 2), 'key');

    const retry = await requestOrder(buyer, buildOrderInput([offer], 2), 'key');

    expect(retry.body).toEqual({ ...first.body, totalKzt: 3150 });
    expect(await fetchOffer(staff, offer)).toMatchObject({ stockRemaining: 1 });
  });

  test('rejects the same key with another body', async ({ buyer, offer }) => {
    await requestOrder(buyer, buildOrderInput([offer], 1), 'key');

    const { body } = await requestOrder(buyer, buildOrderInput([offer], 2), 'key');

    expect(body.code).toBe('IDEMPOTENCY_KEY_REUSED');
  });

  test('keys are scoped to the buyer', async ({ api, buyer, offer }) => {
    const first = await requestOrder(buyer, buildOrderInput([offer]), 'key');

    const second = await requestOrder(await api.signIn(), buildOrderInput([offer]), 'key');

    expect(second.body.number).toBe(first.body.number + 1);
  });

  test('a retry creates the link that the first request did not get', async ({
    api,
    buyer,
    offer,
  }) => {
    await api.anonymous.post('/dev/kaspi', { mode: 'timeout' });
    const first = await requestOrder(buyer, buildOrderInput([offer]), 'key');
    await api.anonymous.post('/dev/kaspi', { mode: 'ok' });

    const retry = await requestOrder(buyer, buildOrderInput([offer]), 'key');

    expect(retry.body).toMatchObject({ id: first.body.id, paymentUrl: expect.any(String) });
  });

  test('a retry repeats PAYMENT_UNAVAILABLE', async ({ api, buyer, offer }) => {
    await api.anonymous.post('/dev/kaspi', { mode: 'down' });
    await requestOrder(buyer, buildOrderInput([offer]), 'key');
    await api.anonymous.post('/dev/kaspi', { mode: 'ok' });

    const { body } = await requestOrder(buyer, buildOrderInput([offer]), 'key');

    expect(body.code).toBe('PAYMENT_UNAVAILABLE');
  });
});
