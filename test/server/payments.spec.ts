import { describe, expect, vi } from 'vitest';
import { buildOrderInput, toAlmatyTime } from '../setup/api-driver.ts';
import { test } from '../setup/kaspi-fixture.ts';
import {
  fetchOffer,
  fetchOrder,
  freezeClock,
  requestOrder,
  sendCallback,
} from '../setup/order-fixtures.ts';
import { startTestServer } from '../setup/test-server.ts';

async function resumePayment(buyer, order) {
  return (await buyer.request('POST', `/v1/orders/${order.id}/payment`)).body;
}

describe('creating the link', () => {
  test('a timeout leaves the order reserved without a link', async ({
    api,
    buyer,
    offer,
    kaspi,
  }) => {
    kaspi.injectFault('create-link', 'hang');

    expect(await api.createReservedOrder(buyer, offer)).toMatchObject({
      status: 'reserved',
      paymentUrl: null,
    });
  });

  test.for([
    ['is unreachable', kaspi => kaspi.stopListening()],
    ['rejects it', kaspi => kaspi.injectFault('create-link', { body: '{"StatusCode":990000018}' })],
  ])(
    'returns the stock when Kaspi %s',
    async ([, injectFailure], { buyer, staff, offer, kaspi }) => {
      await injectFailure(kaspi);

      const response = await requestOrder(buyer, buildOrderInput([offer], 3));

      expect(response).toMatchObject({ status: 503, body: { code: 'PAYMENT_UNAVAILABLE' } });
      expect(await fetchOffer(staff, offer)).toMatchObject({ status: 'live', stockRemaining: 3 });
    },
  );

  test('no transaction is open during any call to Kaspi', async ({
    api,
    buyer,
    offer,
    kaspi,
    ports,
    dataSource,
  }) => {
    const openTransactionCounts = {};
    const gateway = ports.paymentGateway;
    for (const method of [
      'createPaymentLink',
      'getPaymentStatus',
      'getRefundableAmount',
      'refundPayment',
    ]) {
      const callOriginal = gateway[method].bind(gateway);
      vi.spyOn(gateway, method).mockImplementation(async (...parameters) => {
        const sessions = await dataSource.query(
          `SELECT FROM pg_stat_activity
           WHERE datname = current_database() AND state = 'idle in transaction'`,
        );
        openTransactionCounts[method] = sessions.length;
        return callOriginal(...parameters);
      });
    }
    kaspi.initialStatus = 'Processed';

    const order = await api.createReservedOrder(buyer, offer);
    await sendCallback(api, { paymentId: order.paymentRef });
    await buyer.post(`/v1/orders/${order.id}/cancel`);

    expect(Object.values(openTransactionCounts)).toEqual([0, 0, 0, 0]);
  });
});

describe('polling', () => {
  test('Processed makes the order paid and issues a code', async ({
    api,
    buyer,
    reservedOrder,
    kaspi,
  }) => {
    kaspi.setPaymentStatus(reservedOrder.paymentRef, 'Processed');

    await api.setClock(toAlmatyTime('12:02'));

    expect(await fetchOrder(buyer, reservedOrder)).toMatchObject({
      status: 'paid',
      pickupCode: expect.stringMatching(/^\d{6}$/),
      paymentRef: reservedOrder.paymentRef,
      paymentUrl: null,
    });
  });

  test('uses the interval that Kaspi returned', async ({ api, buyer, offer, kaspi, ports }) => {
    kaspi.behaviorOptions.StatusPollingInterval = 7;
    freezeClock(ports, '13:00:00');
    await api.createReservedOrder(buyer, offer);

    const requestCounts = [];
    for (const time of ['13:00:06', '13:00:07', '13:00:13', '13:00:14']) {
      freezeClock(ports, time);
      await api.setClock(toAlmatyTime(time));
      requestCounts.push(kaspi.requestCounts.status);
    }

    expect(requestCounts).toEqual([0, 1, 1, 2]);
  });

  test('a server started later polls in the background', async ({
    buyer,
    reservedOrder,
    kaspi,
    databaseUrl,
    ports,
  }) => {
    kaspi.setPaymentStatus(reservedOrder.paymentRef, 'Processed');
    freezeClock(ports, '12:02');

    const { app } = await startTestServer(databaseUrl, ports, { BACKGROUND_JOBS: 'on' });
    try {
      await expect
        .poll(() => fetchOrder(buyer, reservedOrder), { timeout: 30_000 })
        .toMatchObject({ status: 'paid' });
    } finally {
      await app.close();
    }
  });

  test('Error on a valid link cancels the order and returns the stock', async ({
    api,
    buyer,
    staff,
    offer,
    reservedOrder,
    kaspi,
  }) => {
    kaspi.setPaymentStatus(reservedOrder.paymentRef, 'Error');

    await api.setClock(toAlmatyTime('12:02'));

    expect(await fetchOrder(buyer, reservedOrder)).toMatchObject({
      status: 'cancelled',
      cancellationCause: 'payment_declined',
    });
    expect(await fetchOffer(staff, offer)).toMatchObject({ stockRemaining: 3 });
  });

  test('Error after Wait cancels the order even after the link expired', async ({
    api,
    buyer,
    reservedOrder,
    kaspi,
  }) => {
    kaspi.setPaymentStatus(reservedOrder.paymentRef, 'Wait');
    await api.setClock(toAlmatyTime('12:02'));
    kaspi.setPaymentStatus(reservedOrder.paymentRef, 'Error');

    await api.setClock(toAlmatyTime('12:05'));

    expect(await fetchOrder(buyer, reservedOrder)).toMatchObject({
      cancellationCause: 'payment_declined',
    });
  });

  test('Error on a link that expired unopened keeps the reservation', async ({
    api,
    buyer,
    reservedOrder,
    kaspi,
  }) => {
    kaspi.setPaymentStatus(reservedOrder.paymentRef, 'Error');

    await api.setClock(toAlmatyTime('12:05'));

    expect(await fetchOrder(buyer, reservedOrder)).toMatchObject({
      status: 'reserved',
      paymentUrl: null,
    });
  });

  test('stops a day after an unopened link expired', async ({ api, buyer, offer, kaspi }) => {
    await api.createReservedOrder(buyer, offer);

    await api.setClock(toAlmatyTime('13:00', 1));
    await api.setClock(toAlmatyTime('13:00', 2));

    expect(kaspi.requestCounts.status).toBe(1);
  });

  test('outlasts a Kaspi outage of several days', async ({ api, buyer, reservedOrder, kaspi }) => {
    kaspi.setPaymentStatus(reservedOrder.paymentRef, 'Processed');
    await kaspi.stopListening();
    await api.setClock(toAlmatyTime('13:00', 3));
    await kaspi.startListening();

    await api.setClock(toAlmatyTime('15:00', 3));

    expect(await fetchOrder(buyer, reservedOrder)).toMatchObject({ status: 'refunded' });
  });
});

describe('resuming a payment', () => {
  test('returns the same link while it is valid', async ({ buyer, reservedOrder }) => {
    expect(await resumePayment(buyer, reservedOrder)).toEqual(reservedOrder);
  });

  test('concurrent requests replace an expired link with one new link', async ({
    buyer,
    reservedOrder,
    ports,
  }) => {
    freezeClock(ports, '12:05');

    const [first, second] = await Promise.all([
      resumePayment(buyer, reservedOrder),
      resumePayment(buyer, reservedOrder),
    ]);

    expect(first.paymentUrl).toMatch(/^https:/);
    expect(first.paymentUrl).not.toBe(reservedOrder.paymentUrl);
    expect(second.paymentUrl).toBe(first.paymentUrl);
  });

  test('issues no new link when the expired one was paid', async ({
    buyer,
    reservedOrder,
    kaspi,
    ports,
  }) => {
    kaspi.setPaymentStatus(reservedOrder.paymentRef, 'Processed');
    freezeClock(ports, '12:05');

    expect(await resumePayment(buyer, reservedOrder)).toMatchObject({ status: 'paid' });
    expect(kaspi.payments.size).toBe(1);
  });

  test.for([
    ['13:08:30', { paymentUrl: expect.any(String) }],
    ['13:08:31', { code: 'TOO_LATE_TO_PAY' }],
    ['13:10:00', { code: 'TOO_LATE_TO_PAY' }],
  ])(
    'at %s for a reservation that ends at 13:10',
    async ([time, expectedBody], { api, buyer, offer, ports }) => {
      freezeClock(ports, '13:00');
      const order = await api.createReservedOrder(buyer, offer);
      freezeClock(ports, time);

      expect(await resumePayment(buyer, order)).toMatchObject(expectedBody);
    },
  );

  test('when two links are paid, one is refunded and the order stays paid', async ({
    api,
    buyer,
    reservedOrder,
    kaspi,
  }) => {
    await api.setClock(toAlmatyTime('12:05'));
    const renewedOrder = await resumePayment(buyer, reservedOrder);
    kaspi.setPaymentStatus(reservedOrder.paymentRef, 'Processed');
    kaspi.setPaymentStatus(renewedOrder.paymentRef, 'Processed');

    await api.setClock(toAlmatyTime('12:09'));

    const order = await fetchOrder(buyer, reservedOrder);
    const surplusId = [...kaspi.payments.keys()].find(id => id !== order.paymentRef);
    expect(order).toMatchObject({ status: 'paid', refundPending: false });
    expect(kaspi.payments.get(order.paymentRef).refundedKzt).toBe(0);
    expect(kaspi.payments.get(surplusId).refundedKzt).toBe(1600);
  });
});

describe('callback', () => {
  test('applies the outcome at once', async ({ api, buyer, reservedOrder, kaspi }) => {
    kaspi.setPaymentStatus(reservedOrder.paymentRef, 'Processed');

    await sendCallback(api, { paymentId: reservedOrder.paymentRef });

    expect(await fetchOrder(buyer, reservedOrder)).toMatchObject({ status: 'paid' });
  });

  test('ignores a status in its body', async ({ api, buyer, reservedOrder }) => {
    const { status } = await sendCallback(api, {
      paymentId: reservedOrder.paymentRef,
      status: 'Processed',
    });

    expect(status).toBe(204);
    expect(await fetchOrder(buyer, reservedOrder)).toEqual(reservedOrder);
  });

  test('a repeated one does not revive a refunded order', async ({
    api,
    buyer,
    reservedOrder,
    kaspi,
  }) => {
    kaspi.setPaymentStatus(reservedOrder.paymentRef, 'Processed');
    await sendCallback(api, { paymentId: reservedOrder.paymentRef });
    const refundedOrder = await buyer.post(`/v1/orders/${reservedOrder.id}/cancel`);
    await api.setClock(toAlmatyTime('12:02'));

    await sendCallback(api, { paymentId: reservedOrder.paymentRef });

    expect(await fetchOrder(buyer, reservedOrder)).toEqual({
      ...refundedOrder,
      status: 'refunded',
    });
  });

  test('a burst causes one status request', async ({ api, reservedOrder, kaspi, ports }) => {
    freezeClock(ports, '12:02');

    await Promise.all(
      Array.from({ length: 20 }, () => sendCallback(api, { paymentId: reservedOrder.paymentRef })),
    );

    expect(kaspi.requestCounts.status).toBe(1);
  });

  test('an unknown or malformed paymentId gets 204 and does not reach Kaspi', async ({
    api,
    kaspi,
  }) => {
    const bodies = [undefined, {}, { paymentId: 42 }, { paymentId: '\0' }, { paymentId: ['1'] }];

    const responses = await Promise.all(bodies.map(body => sendCallback(api, body)));

    expect(responses.map(response => response.status)).toEqual(bodies.map(() => 204));
    expect(kaspi.requestCounts.status).toBe(0);
  });
});
