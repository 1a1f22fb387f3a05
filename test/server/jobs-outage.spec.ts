import { describe, expect } from 'vitest';
import { buildOrderInput } from '../setup/api-driver.ts';
import { freezeClock, requestOrder, test } from '../setup/order-fixtures.ts';

describe('the stock of an expired reservation', () => {
  test('can be ordered by another buyer', async ({ api, buyer, staff, offer, ports }) => {
    await api.createReservedOrder(buyer, offer, 3);
    const input = buildOrderInput([await api.publishOffer(staff), offer], 3);
    freezeClock(ports, '12:11');

    const response = await requestOrder(await api.signIn(), input);

    expect(response.body).toMatchObject({ status: 'reserved' });
  });

  test('is shown on the offer that it had sold out', async ({ api, buyer, offer, ports }) => {
    await api.createReservedOrder(buyer, offer, 3);
    freezeClock(ports, '12:11');

    expect(await buyer.get(`/v1/offers/${offer.id}`)).toMatchObject({
      status: 'live',
      stockRemaining: 3,
    });
  });

  test('stays with a buyer who has paid', async ({ api, buyer, offer, ports }) => {
    const { paymentRef } = await api.createReservedOrder(buyer, offer, 3);
    ports.paymentGateway.setPaymentStatus(paymentRef, 'paid');
    freezeClock(ports, '12:11');

    const response = await requestOrder(await api.signIn(), buildOrderInput([offer]));

    expect(response.body).toMatchObject({ code: 'NOT_ENOUGH_STOCK' });
  });
});

describe('an overdue order', () => {
  test('does not block deleting its offer', async ({ api, buyer, staff, offer, ports }) => {
    await api.createReservedOrder(buyer, offer);
    freezeClock(ports, '12:11');

    const response = await staff.request('DELETE', `/v1/staff/offers/${offer.id}`);

    expect(response.status).toBe(204);
  });

  test('blocks deleting its offer when it turns out to be paid', async ({
    staff,
    offer,
    reservedOrder,
    ports,
  }) => {
    ports.paymentGateway.setPaymentStatus(reservedOrder.paymentRef, 'paid');
    freezeClock(ports, '12:11');

    const response = await staff.request('DELETE', `/v1/staff/offers/${offer.id}`);

    expect(response.body).toMatchObject({ code: 'OFFER_HAS_ACTIVE_ORDERS' });
  });

  test('does not block renaming its location', async ({ api, buyer, staff, offer, ports }) => {
    await api.createPaidOrder(buyer, offer);
    freezeClock(ports, '20:31');

    expect(await staff.patch('/v1/staff/location', { name: 'Жаңа нан' })).toMatchObject({
      name: 'Жаңа нан',
    });
  });
});
