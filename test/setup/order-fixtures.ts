import { vi } from 'vitest';
import { buildIdempotencyHeader, toAlmatyTime } from './api-driver.ts';
import { startTestServer, test as serverTest } from './test-server.ts';

/** `offer` has 3 boxes at 1500 KZT for 19:00-20:00. `secondApi` is another server on the database. */
export const test = serverTest.extend({
  staff: async ({ api }, use) => use(await api.createStaff()),
  buyer: async ({ api }, use) => use(await api.signIn()),
  offer: async ({ api, staff }, use) => use(await api.publishOffer(staff)),
  reservedOrder: async ({ api, buyer, offer }, use) =>
    use(await api.createReservedOrder(buyer, offer)),
  paidOrder: async ({ api, buyer, offer }, use) => use(await api.createPaidOrder(buyer, offer)),
  secondApi: async ({ databaseUrl, ports }, use) => {
    const { app, api } = await startTestServer(databaseUrl, ports);
    await use(api);
    await app.close();
  },
});

/** Stops the clock at an Almaty time without running the background jobs. */
export function freezeClock(ports, time: string, dayOffset = 0) {
  vi.spyOn(ports.clock, 'now').mockImplementation(() => new Date(toAlmatyTime(time, dayOffset)));
}

export function requestOrder(buyer, body, idempotencyKey?: string) {
  return buyer.request('POST', '/v1/orders', {
    body,
    headers: buildIdempotencyHeader(idempotencyKey),
  });
}

export function requestCodeCheck(staff, code: unknown, idempotencyKey?: string) {
  return staff.request('POST', '/v1/staff/code-checks', {
    body: { code },
    headers: buildIdempotencyHeader(idempotencyKey),
  });
}

export function sendCallback(api, body) {
  return api.anonymous.request('POST', '/v1/payments/kaspi/callback', { body });
}

export function fetchOrder(buyer, order) {
  return buyer.get(`/v1/orders/${order.id}`);
}

export function fetchOffer(staff, offer) {
  return staff.get(`/v1/staff/offers/${offer.id}`);
}

export function getRefundedKzt(ports, order) {
  return ports.paymentGateway.payments.get(order.paymentRef).refundedKzt;
}
