import { describe, expect, vi } from 'vitest';
import { generateDigitCode } from '../../server/src/common/generate-digit-code.ts';
import { toAlmatyTime } from '../setup/api-driver.ts';
import { freezeClock, requestCodeCheck, test } from '../setup/order-fixtures.ts';

vi.mock('../../server/src/common/generate-digit-code.ts', { spy: true });

function enqueueGeneratedCodes(...codes: string[]) {
  codes.forEach(code => vi.mocked(generateDigitCode).mockReturnValueOnce(code));
}

const WINDOW = {
  pickupStart: toAlmatyTime('19:00'),
  pickupEnd: toAlmatyTime('20:00'),
  utcOffsetMinutes: 300,
};

test.for([
  ['18:00:00', { code: 'TOO_EARLY', message: 'Too early', details: WINDOW }],
  ['18:44:59', { code: 'TOO_EARLY' }],
  ['18:45:00', { status: 'collected', collectedAt: toAlmatyTime('18:45') }],
  ['20:30:00', { status: 'collected' }],
  ['20:30:01', { code: 'TOO_LATE', details: WINDOW }],
])(
  'a code for 19:00-20:00 checked at %s',
  async ([time, expectedBody], { staff, paidOrder, ports }) => {
    freezeClock(ports, time);

    expect((await requestCodeCheck(staff, paidOrder.pickupCode)).body).toMatchObject(expectedBody);
  },
);

describe('at 19:10', () => {
  test.beforeEach(({ ports }) => freezeClock(ports, '19:10'));

  test('the code works after the offer moved to 21:00', async ({ staff, offer, paidOrder }) => {
    await staff.patch(`/v1/staff/offers/${offer.id}`, {
      pickupStart: toAlmatyTime('21:00'),
      pickupEnd: toAlmatyTime('22:00'),
    });

    expect((await requestCodeCheck(staff, paidOrder.pickupCode)).body.status).toBe('collected');
  });

  test('the code works at a suspended location', async ({ api, staff, paidOrder }) => {
    await api.backoffice.patch(`/v1/backoffice/locations/${staff.location.id}`, {
      status: 'suspended',
    });

    expect((await requestCodeCheck(staff, paidOrder.pickupCode)).body.status).toBe('collected');
  });

  test.for(['012 345', ' 012-345\n'])(
    '%j is checked as 012345',
    async (code, { api, buyer, staff, offer }) => {
      enqueueGeneratedCodes('012345');
      await api.createPaidOrder(buyer, offer);

      expect((await requestCodeCheck(staff, code)).body.status).toBe('collected');
    },
  );

  test('a second check reports the collection time', async ({ staff, paidOrder }) => {
    await requestCodeCheck(staff, paidOrder.pickupCode);

    expect((await requestCodeCheck(staff, paidOrder.pickupCode)).body).toMatchObject({
      code: 'ALREADY_COLLECTED',
      details: { collectedAt: toAlmatyTime('19:10'), utcOffsetMinutes: 300 },
    });
  });

  test('a retry with the same key repeats the success', async ({ staff, paidOrder }) => {
    const first = await requestCodeCheck(staff, paidOrder.pickupCode, 'key');

    const retry = await requestCodeCheck(staff, paidOrder.pickupCode, 'key');

    expect(retry).toMatchObject({ status: 200, body: first.body });
  });

  test('rejects the same key with another code', async ({
    api,
    buyer,
    staff,
    offer,
    paidOrder,
  }) => {
    const otherOrder = await api.createPaidOrder(buyer, offer);
    await requestCodeCheck(staff, paidOrder.pickupCode, 'key');

    const { body } = await requestCodeCheck(staff, otherOrder.pickupCode, 'key');

    expect(body.code).toBe('IDEMPOTENCY_KEY_REUSED');
  });

  test('the code of a refunded order', async ({ staff, paidOrder }) => {
    await staff.post(`/v1/staff/orders/${paidOrder.id}/cancel`, { reason: 'Закрыто' });

    expect((await requestCodeCheck(staff, paidOrder.pickupCode)).body.code).toBe('ORDER_REFUNDED');
  });

  test("another location's code is unknown", async ({ api, paidOrder }) => {
    const { body } = await requestCodeCheck(await api.createStaff(), paidOrder.pickupCode);

    expect(body.code).toBe('CODE_UNKNOWN');
  });

  test('a code that a paid order has is generated again', async ({ api, buyer, offer }) => {
    enqueueGeneratedCodes('111111', '111111', '222222');
    await api.createPaidOrder(buyer, offer);

    expect(await api.createPaidOrder(buyer, offer)).toMatchObject({ pickupCode: '222222' });
  });

  test('a code shared with a collected order matches the paid one', async ({
    api,
    buyer,
    staff,
    offer,
  }) => {
    enqueueGeneratedCodes('111111', '111111');
    await api.createCollectedOrder(buyer, staff, offer);
    const order = await api.createPaidOrder(buyer, offer);

    expect((await requestCodeCheck(staff, '111111')).body.id).toBe(order.id);
  });

  test('only 10 of 15 concurrent unknown codes are checked', async ({ staff }) => {
    const responses = await Promise.all(
      Array.from({ length: 15 }, () => requestCodeCheck(staff, '000000')),
    );

    expect(responses.map(response => response.body.code).sort()).toEqual([
      ...Array(10).fill('CODE_UNKNOWN'),
      ...Array(5).fill('RATE_LIMITED'),
    ]);
  });

  test.for([
    ['19:14:59', { code: 'RATE_LIMITED', details: { retryAfterSeconds: 1 } }],
    ['19:15:00', { status: 'collected' }],
  ])(
    '10 unknown codes, then a valid one at %s',
    async ([time, expectedBody], { api, buyer, staff, offer, ports }) => {
      await Promise.all(Array.from({ length: 10 }, () => requestCodeCheck(staff, '000000')));
      const order = await api.createPaidOrder(buyer, offer);

      freezeClock(ports, time);

      expect((await requestCodeCheck(staff, order.pickupCode)).body).toMatchObject(expectedBody);
    },
  );
});
