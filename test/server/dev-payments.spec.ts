import { expect } from 'vitest';
import { toAlmatyTime } from '../setup/api-driver.ts';
import { fetchOrder, getRefundedKzt, test } from '../setup/order-fixtures.ts';

test.for([
  ['Success', 'paid'],
  ['Decline', 'cancelled'],
  ['Timeout', 'reserved'],
])(
  'the %s button of the payment page leaves the order %s',
  async ([label, status], { buyer, reservedOrder }) => {
    const { paymentUrl } = reservedOrder;
    const html = await (await fetch(paymentUrl)).text();
    const [, formAction] = new RegExp(`formaction="([^"]+)">${label}<`).exec(html);

    const response = await fetch(new URL(formAction, paymentUrl), {
      method: 'POST',
      body: new FormData(),
    });

    expect([response.status, response.url]).toEqual([200, `${paymentUrl}/done`]);
    expect(await fetchOrder(buyer, reservedOrder)).toMatchObject({ status });
  },
);

test('a decline cancels the order after its link expired', async ({
  api,
  buyer,
  reservedOrder,
}) => {
  await api.setClock(toAlmatyTime('12:08'));

  await api.anonymous.post('/dev/payments', { orderId: reservedOrder.id, outcome: 'decline' });

  expect(await fetchOrder(buyer, reservedOrder)).toMatchObject({
    cancellationCause: 'payment_declined',
  });
});

test('a payment is refundable after the fake gateway lost its state', async ({
  buyer,
  paidOrder,
  ports,
}) => {
  ports.paymentGateway.payments.clear();

  await buyer.post(`/v1/orders/${paidOrder.id}/cancel`);

  expect(getRefundedKzt(ports, paidOrder)).toBe(1600);
});
