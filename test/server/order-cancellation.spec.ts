import { describe, expect } from 'vitest';
import { OrderCancellationsService } from '../../server/src/orders/lifecycle/order-cancellations.service.ts';
import { toAlmatyTime } from '../setup/api-driver.ts';
import {
  fetchOffer,
  fetchOrder,
  freezeClock,
  getRefundedKzt,
  test,
} from '../setup/order-fixtures.ts';

function requestStaffCancellation(staff, order, reason = 'Закончилась выпечка') {
  return staff.request('POST', `/v1/staff/orders/${order.id}/cancel`, { body: { reason } });
}

describe('by the buyer', () => {
  test.for([
    ['17:00:00', { status: 'refunded', cancellationCause: 'buyer' }],
    ['17:00:01', { code: 'TOO_LATE_TO_CANCEL' }],
  ])('a paid order for 19:00, at %s', async ([time, expectedBody], { buyer, paidOrder, ports }) => {
    freezeClock(ports, time);

    const { body } = await buyer.request('POST', `/v1/orders/${paidOrder.id}/cancel`);

    expect(body).toMatchObject(expectedBody);
  });

  test('an unpaid order can be dropped after the deadline', async ({ api, buyer, offer }) => {
    await api.setClock(toAlmatyTime('19:30'));
    const order = await api.createReservedOrder(buyer, offer);

    expect(await buyer.post(`/v1/orders/${order.id}/cancel`)).toMatchObject({
      status: 'cancelled',
      refundPending: false,
    });
  });

  test('relists a sold-out offer', async ({ api, buyer, staff, offer }) => {
    const order = await api.createPaidOrder(buyer, offer, 3);

    await buyer.post(`/v1/orders/${order.id}/cancel`);

    expect(await fetchOffer(staff, offer)).toMatchObject({ status: 'live', stockRemaining: 3 });
  });

  test('a retry succeeds and refunds nothing more', async ({ buyer, paidOrder, ports }) => {
    const cancelledOrder = await buyer.post(`/v1/orders/${paidOrder.id}/cancel`);

    expect(await buyer.post(`/v1/orders/${paidOrder.id}/cancel`)).toEqual(cancelledOrder);
    expect(getRefundedKzt(ports, paidOrder)).toBe(1600);
  });
});

describe('by staff', () => {
  test('refunds during the window and shows the buyer the reason', async ({
    api,
    buyer,
    staff,
    paidOrder,
  }) => {
    await api.setClock(toAlmatyTime('19:30'));

    await requestStaffCancellation(staff, paidOrder, '  Нан бітті ');

    expect(await fetchOrder(buyer, paidOrder)).toMatchObject({
      status: 'refunded',
      cancellationCause: 'staff',
      cancellationReason: 'Нан бітті',
    });
  });

  test('withdraws the boxes instead of relisting them', async ({ api, buyer, staff, offer }) => {
    await requestStaffCancellation(staff, await api.createPaidOrder(buyer, offer, 3));

    expect(await fetchOffer(staff, offer)).toMatchObject({
      status: 'sold_out',
      stockTotal: 0,
      stockRemaining: 0,
    });
  });

  test('requires a reason', async ({ staff, paidOrder }) => {
    const { body } = await requestStaffCancellation(staff, paidOrder, ' ');

    expect(body.details.fields).toEqual({ reason: { code: 'REQUIRED' } });
  });

  test("another location's order is not found", async ({ api, paidOrder }) => {
    const { status } = await requestStaffCancellation(await api.createStaff(), paidOrder);

    expect(status).toBe(404);
  });

  test('a collected order cannot be cancelled', async ({ api, buyer, staff, offer }) => {
    await api.setClock(toAlmatyTime('19:00'));
    const order = await api.createCollectedOrder(buyer, staff, offer);

    expect((await requestStaffCancellation(staff, order)).body.code).toBe('ORDER_STATE_CONFLICT');
  });
});

describe('by the back office', () => {
  test('refunds a collected order and withdraws its box', async ({
    api,
    buyer,
    staff,
    offer,
    ports,
  }) => {
    await api.setClock(toAlmatyTime('19:00'));
    const order = await api.createCollectedOrder(buyer, staff, offer);

    await api.backoffice.post(`/v1/backoffice/orders/${order.id}/refund`, { reason: 'Spoiled' });

    expect(await api.backoffice.get(`/v1/backoffice/orders/${order.id}`)).toMatchObject({
      status: 'refunded',
      cancellationReason: 'Spoiled',
    });
    expect(getRefundedKzt(ports, order)).toBe(1600);
    expect(await fetchOffer(staff, offer)).toMatchObject({ stockTotal: 2, stockRemaining: 2 });
  });

  test('refunds a no-show whose offer was deleted', async ({ api, staff, offer, paidOrder }) => {
    await api.setClock(toAlmatyTime('21:00'));
    await staff.delete(`/v1/staff/offers/${offer.id}`);

    const order = await api.backoffice.post(`/v1/backoffice/orders/${paidOrder.id}/refund`);

    expect(order).toMatchObject({ status: 'refunded', cancellationCause: 'backoffice' });
  });

  test('rejects an order that was never charged', async ({ api, buyer, reservedOrder }) => {
    await buyer.post(`/v1/orders/${reservedOrder.id}/cancel`);

    const { body } = await api.backoffice.request(
      'POST',
      `/v1/backoffice/orders/${reservedOrder.id}/refund`,
    );

    expect(body.code).toBe('ORDER_STATE_CONFLICT');
  });
});

describe('for account deletion', () => {
  test.for(['buyer', 'staff'])(
    'cancels only the unpaid orders of the %s',
    async (role, { buyer, staff, paidOrder, reservedOrder, server, dataSource }) => {
      const { user } = role === 'buyer' ? buyer : staff;
      const cancellations = server.app.get(OrderCancellationsService);

      await dataSource.transaction(manager => cancellations.cancelUnpaidOrders(manager, user.id));

      expect(await fetchOrder(buyer, reservedOrder)).toMatchObject({
        status: 'cancelled',
        cancellationCause: role,
      });
      expect(await fetchOrder(buyer, paidOrder)).toEqual(paidOrder);
    },
  );
});
