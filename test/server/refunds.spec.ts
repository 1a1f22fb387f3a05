import { expect } from 'vitest';
import { toAlmatyTime } from '../setup/api-driver.ts';
import { test as kaspiTest } from '../setup/kaspi-fixture.ts';
import { fetchOffer, fetchOrder, sendCallback } from '../setup/order-fixtures.ts';

const REFUND_FAILED = { body: '{"StatusCode":-99000006,"Message":"Ошибка возврата"}' };

const test = kaspiTest.extend({
  order: async ({ api, reservedOrder, kaspi }, use) => {
    kaspi.setPaymentStatus(reservedOrder.paymentRef, 'Processed');
    await sendCallback(api, { paymentId: reservedOrder.paymentRef });
    await use(reservedOrder);
  },
});

test('a refund returns the whole total, fee included', async ({ buyer, order, kaspi }) => {
  const cancelledOrder = await buyer.post(`/v1/orders/${order.id}/cancel`);

  expect(cancelledOrder).toMatchObject({
    status: 'refunded',
    refundPending: false,
    refundedAt: expect.any(String),
  });
  expect(kaspi.payments.get(order.paymentRef).refundedKzt).toBe(1600);
});

test('the refund is pending and the code void while Kaspi is down', async ({
  buyer,
  order,
  kaspi,
}) => {
  await kaspi.stopListening();

  expect(await buyer.post(`/v1/orders/${order.id}/cancel`)).toMatchObject({
    status: 'cancelled',
    refundPending: true,
    pickupCode: null,
  });
});

test('two servers retry a failed refund once between them', async ({
  api,
  secondApi,
  buyer,
  order,
  kaspi,
}) => {
  kaspi.injectFault('return', REFUND_FAILED);
  await buyer.post(`/v1/orders/${order.id}/cancel`);

  await Promise.all([
    api.setClock(toAlmatyTime('12:05')),
    secondApi.setClock(toAlmatyTime('12:05')),
  ]);

  expect(await fetchOrder(buyer, order)).toMatchObject({ status: 'refunded' });
  expect(kaspi.requestCounts.return).toBe(2);
});

test('a refund whose response is lost is confirmed from the details', async ({
  buyer,
  order,
  kaspi,
}) => {
  kaspi.injectFault('return', 'lose-response');

  expect(await buyer.post(`/v1/orders/${order.id}/cancel`)).toMatchObject({ status: 'refunded' });
  expect(kaspi.requestCounts.return).toBe(1);
});

test('a payment that Kaspi has already refunded is not refunded again', async ({
  buyer,
  order,
  kaspi,
}) => {
  kaspi.payments.get(order.paymentRef).refundedKzt = 1600;

  expect(await buyer.post(`/v1/orders/${order.id}/cancel`)).toMatchObject({ status: 'refunded' });
  expect(kaspi.requestCounts.return).toBe(0);
});

test('a payment confirmed after the box was resold is refunded once', async ({
  api,
  buyer,
  staff,
  kaspi,
}) => {
  const offer = await api.publishOffer(staff, { stockTotal: 1, pickupEnd: toAlmatyTime('22:00') });
  await api.setClock(toAlmatyTime('20:29'));
  const lateOrder = await api.createReservedOrder(buyer, offer);
  await api.setClock(toAlmatyTime('20:40'));
  await api.createReservedOrder(await api.signIn(), offer);

  await api.setClock(toAlmatyTime('20:41'));
  kaspi.setPaymentStatus(lateOrder.paymentRef, 'Processed');
  await sendCallback(api, { paymentId: lateOrder.paymentRef });
  await api.setClock(toAlmatyTime('20:49'));

  expect(await fetchOrder(buyer, lateOrder)).toMatchObject({
    status: 'refunded',
    cancellationCause: 'reservation_expired',
  });
  expect(kaspi.payments.get(lateOrder.paymentRef).refundedKzt).toBe(1600);
  expect(kaspi.requestCounts.return).toBe(1);
  expect(await fetchOffer(staff, offer)).toMatchObject({ stockRemaining: 0, stockTotal: 1 });
});

test('the back office lists a refund until it is completed', async ({
  api,
  buyer,
  order,
  kaspi,
}) => {
  kaspi.injectFault('return', REFUND_FAILED);
  await buyer.post(`/v1/orders/${order.id}/cancel`);
  expect((await api.backoffice.get('/v1/backoffice/refunds')).items).toMatchObject([
    {
      orderId: order.id,
      paymentRef: order.paymentRef,
      amountKzt: 1600,
      attemptCount: 1,
      lastError: expect.stringContaining('-99000006'),
    },
  ]);

  await api.setClock(toAlmatyTime('12:05'));

  expect((await api.backoffice.get('/v1/backoffice/refunds')).items).toEqual([]);
});
