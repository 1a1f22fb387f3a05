import { describe, expect } from 'vitest';
import { toAlmatyTime } from '../setup/api-driver.ts';
import {
  fetchOffer,
  fetchOrder,
  freezeClock,
  getRefundedKzt,
  test,
} from '../setup/order-fixtures.ts';

describe('reservation expiry', () => {
  test('two servers release an expired reservation once', async ({
    api,
    secondApi,
    buyer,
    staff,
    offer,
  }) => {
    await api.createPaidOrder(buyer, offer, 2);
    await api.createReservedOrder(buyer, offer, 1);

    await Promise.all([
      api.setClock(toAlmatyTime('12:35')),
      secondApi.setClock(toAlmatyTime('12:35')),
    ]);

    expect(await fetchOffer(staff, offer)).toMatchObject({ status: 'live', stockRemaining: 1 });
  });

  test.for([
    ['13:09:59', 'reserved'],
    ['13:10:00', 'cancelled'],
  ])(
    'without jobs, an order placed at 13:00 reads at %s as %s',
    async ([time, status], { api, buyer, offer, ports }) => {
      freezeClock(ports, '13:00');
      const order = await api.createReservedOrder(buyer, offer);

      freezeClock(ports, time);

      expect(await fetchOrder(buyer, order)).toMatchObject({ status });
    },
  );

  test('the gateway is asked once more before cancelling', async ({
    buyer,
    reservedOrder,
    ports,
  }) => {
    ports.paymentGateway.setPaymentStatus(reservedOrder.paymentRef, 'paid');

    freezeClock(ports, '12:11');

    expect(await fetchOrder(buyer, reservedOrder)).toMatchObject({ status: 'paid' });
  });

  test('a payment first seen after pickup closed is refunded', async ({
    api,
    buyer,
    reservedOrder,
    ports,
  }) => {
    ports.paymentGateway.setPaymentStatus(reservedOrder.paymentRef, 'paid');

    await api.setClock(toAlmatyTime('20:31'));

    expect(await fetchOrder(buyer, reservedOrder)).toMatchObject({ status: 'refunded' });
  });

  test('released stock does not relist a paused offer', async ({ api, buyer, staff, offer }) => {
    await api.createReservedOrder(buyer, offer, 3);
    await staff.post(`/v1/staff/offers/${offer.id}/pause`);

    await api.setClock(toAlmatyTime('12:11'));

    expect(await fetchOffer(staff, offer)).toMatchObject({ status: 'paused', stockRemaining: 3 });
  });

  test('released stock does not relist an ended offer', async ({ api, buyer, staff, offer }) => {
    await api.setClock(toAlmatyTime('19:55'));
    await api.createReservedOrder(buyer, offer, 3);

    await api.setClock(toAlmatyTime('20:20'));

    expect(await fetchOffer(staff, offer)).toMatchObject({ status: 'expired', stockRemaining: 3 });
  });
});

describe('missed pickup', () => {
  test.for([
    ['20:30:00', 'paid'],
    ['20:30:01', 'no_show'],
  ])(
    'without jobs, the list at %s shows the order as %s',
    async ([time, status], { buyer, paidOrder, ports }) => {
      freezeClock(ports, time);

      expect((await buyer.get('/v1/orders')).items).toMatchObject([{ id: paidOrder.id, status }]);
    },
  );

  test('a no-show is not refunded', async ({ api, buyer, paidOrder, ports }) => {
    await api.setClock(toAlmatyTime('20:31'));

    expect(await fetchOrder(buyer, paidOrder)).toMatchObject({
      status: 'no_show',
      pickupCode: null,
    });
    expect(getRefundedKzt(ports, paidOrder)).toBe(0);
  });

  test('an order at a suspended location is refunded instead', async ({
    api,
    buyer,
    paidOrder,
  }) => {
    await api.backoffice.patch(`/v1/backoffice/locations/${paidOrder.locationId}`, {
      status: 'suspended',
    });

    await api.setClock(toAlmatyTime('20:31'));

    expect(await fetchOrder(buyer, paidOrder)).toMatchObject({
      status: 'refunded',
      cancellationCause: 'location_suspended',
    });
  });

  test('one job run closes more orders than one batch holds', async ({
    api,
    buyer,
    staff,
    dataSource,
  }) => {
    const offers = [
      await api.publishOffer(staff, { stockTotal: 30 }),
      await api.publishOffer(staff, { stockTotal: 30 }),
    ];
    for (let index = 0; index < 60; index += 1) {
      await api.createPaidOrder(buyer, offers[index % 2]);
    }

    await api.setClock(toAlmatyTime('20:31'));

    expect(await dataSource.query('SELECT DISTINCT status FROM orders')).toEqual([
      { status: 'no_show' },
    ]);
  });
});
