import { describe, expect } from 'vitest';
import { createKaspiGateway, test as kaspiTest } from '../setup/kaspi-fixture.ts';
import { DEVICE_TOKEN, ORGANIZATION_BIN } from '../setup/kaspi-protocol.ts';
import { KaspiSimulator } from '../setup/kaspi-simulator.ts';

const test = kaspiTest.extend({
  gateway: ({ kaspi }, use) => use(createKaspiGateway(kaspi)),
  paymentId: async ({ gateway }, use) => {
    const link = await gateway.createPaymentLink('order-1', 1600);
    await use(link.paymentId);
  },
});

describe('requests', () => {
  test('creating a link sends the credentials and the amount in tenge', async ({
    gateway,
    kaspi,
  }) => {
    await gateway.createPaymentLink('order-1', 3150);

    expect(JSON.parse(kaspi.lastRequest.body)).toEqual({
      OrganizationBin: ORGANIZATION_BIN,
      DeviceToken: DEVICE_TOKEN,
      Amount: 3150,
      ExternalId: 'order-1',
    });
  });

  test('a link has the exact int64 id and the timeouts that Kaspi returned', async ({
    gateway,
    kaspi,
  }) => {
    kaspi.behaviorOptions.StatusPollingInterval = 7;

    const link = await gateway.createPaymentLink('order-1', 1600);

    const [expectedId] = kaspi.payments.keys();
    expect(Number.isSafeInteger(Number(expectedId))).toBe(false);
    expect(link).toEqual({
      paymentId: expectedId,
      url: `https://pay.example/${expectedId}`,
      pollIntervalMs: 7000,
      activationTimeoutMs: 180_000,
      confirmationTimeoutMs: 65_000,
    });
  });

  test('each request has a new X-Request-ID', async ({ gateway, kaspi, paymentId }) => {
    const firstRequestId = kaspi.lastRequest.headers['x-request-id'];

    await gateway.getPaymentStatus(paymentId);

    expect(kaspi.lastRequest.headers['x-request-id']).not.toBe(firstRequestId);
  });

  test.for([
    ['QrTokenCreated', 'created'],
    ['Wait', 'opened'],
    ['Processed', 'paid'],
    ['Error', 'failed'],
    ['RemotePaymentCreated', 'created'],
  ])(
    'maps Status %s to %s',
    async ([kaspiStatus, expectedStatus], { gateway, kaspi, paymentId }) => {
      kaspi.setPaymentStatus(paymentId, kaspiStatus);

      expect(await gateway.getPaymentStatus(paymentId)).toBe(expectedStatus);
    },
  );

  test('status requests use the configured API version', async ({ kaspi, paymentId }) => {
    await createKaspiGateway(kaspi, { KASPI_STATUS_API_VERSION: 'v02' }).getPaymentStatus(
      paymentId,
    );

    expect(kaspi.lastRequest.url.pathname).toBe(`/r3/v02/payment/status/${paymentId}`);
  });

  test('a refund reduces the refundable amount to 0', async ({ gateway, kaspi, paymentId }) => {
    kaspi.setPaymentStatus(paymentId, 'Processed');
    expect(await gateway.getRefundableAmount(paymentId)).toBe(1600);

    await gateway.refundPayment(paymentId, 1600);

    expect(await gateway.getRefundableAmount(paymentId)).toBe(0);
  });
});

describe('failures', () => {
  test.for([
    [-999, 'unreachable'],
    [-1502, 'rejected'],
    [990000018, 'rejected'],
    [990000028, 'rejected'],
    [-99000005, 'rejected'],
    [-1601, 'not_found'],
    [-99000001, 'not_found'],
  ])('StatusCode %i is %s', async ([statusCode, kind], { gateway, kaspi }) => {
    kaspi.injectFault('create-link', { body: JSON.stringify({ StatusCode: statusCode }) });

    await expect(gateway.createPaymentLink('order-1', 1600)).rejects.toMatchObject({
      kind,
      message: expect.stringContaining(String(statusCode)),
    });
  });

  test.for([
    ['an HTML error page', { httpStatus: 502, body: '<html>Bad Gateway</html>' }],
    ['truncated JSON', { body: '{"StatusCode":0,"Data":{"Avail' }],
    ['an empty body', { body: '' }],
    ['null', { body: 'null' }],
    ['no StatusCode', { body: '{"Data":{"AvailableReturnAmount":0}}' }],
    ['no Data', { body: '{"StatusCode":0}' }],
    ['a null amount', { body: '{"StatusCode":0,"Data":{"AvailableReturnAmount":null}}' }],
    ['HTTP 500', { httpStatus: 500, body: '{"StatusCode":0,"Data":{"AvailableReturnAmount":0}}' }],
    [
      'an oversized body',
      { body: '{"StatusCode":0,"Data":{"AvailableReturnAmount":0}}'.padEnd(100_000) },
    ],
  ])(
    'a response with %s is not read as a refundable amount',
    async ([, fault], { gateway, kaspi, paymentId }) => {
      kaspi.injectFault('details', fault);

      await expect(gateway.getRefundableAmount(paymentId)).rejects.toMatchObject({
        kind: 'unreachable',
      });
    },
  );

  test('a missing response is a timeout', async ({ kaspi }) => {
    const gateway = createKaspiGateway(kaspi, { KASPI_TIMEOUT_MS: '100' });
    kaspi.injectFault('create-link', 'hang');

    await expect(gateway.createPaymentLink('order-1', 1600)).rejects.toMatchObject({
      kind: 'timeout',
    });
  });

  test('a refused connection is reported without the device token', async ({ gateway, kaspi }) => {
    await kaspi.stopListening();

    await expect(gateway.getRefundableAmount('1')).rejects.toMatchObject({
      kind: 'unreachable',
      stack: expect.not.stringContaining(DEVICE_TOKEN),
    });
  });

  test('a request on a dropped keep-alive connection is retried', async ({
    gateway,
    kaspi,
    paymentId,
  }) => {
    kaspi.injectFault('status', 'reset');

    expect(await gateway.getPaymentStatus(paymentId)).toBe('created');
  });

  test('a refund is not retried by the transport', async ({ gateway, kaspi, paymentId }) => {
    kaspi.injectFault('return', 'reset');

    await expect(gateway.refundPayment(paymentId, 1600)).rejects.toMatchObject({
      kind: 'unreachable',
    });
    expect(kaspi.requestCounts.return).toBe(1);
  });
});

describe('TLS and config', () => {
  test('an untrusted server certificate receives no request', async ({ kaspi }) => {
    const gateway = createKaspiGateway(kaspi, { KASPI_CA_FILE: '' });

    await expect(gateway.getPaymentStatus('1')).rejects.toMatchObject({ kind: 'unreachable' });
    expect(kaspi.requestCounts.status).toBe(0);
  });

  test('a client certificate from another authority is rejected', async ({
    kaspi,
    onTestFinished,
  }) => {
    const otherKaspi = await KaspiSimulator.start();
    onTestFinished(() => otherKaspi.close());
    const { KASPI_CERT_FILE, KASPI_KEY_FILE } = otherKaspi.environment;
    const gateway = createKaspiGateway(kaspi, { KASPI_CERT_FILE, KASPI_KEY_FILE });

    await expect(gateway.createPaymentLink('order-1', 1600)).rejects.toThrow('StatusCode -10000');
  });

  test.for([
    ['KASPI_BASE_URL', 'http://127.0.0.1/r3/v01', 'KASPI_BASE_URL must be an https:// URL'],
    ['KASPI_ORGANIZATION_BIN', '123', 'KASPI_ORGANIZATION_BIN must be 12 digits'],
    ['KASPI_KEY_FILE', '', 'KASPI_KEY_FILE is required'],
    ['KASPI_CERT_FILE', 'missing.pem', 'missing.pem'],
    ['KASPI_KEY_PASSPHRASE', 'wrong', 'KASPI_KEY_PASSPHRASE'],
  ])('an invalid %s fails at start-up', ([name, value, expectedMessage], { kaspi }) => {
    expect(() => createKaspiGateway(kaspi, { [name]: value })).toThrow(expectedMessage);
  });
});
