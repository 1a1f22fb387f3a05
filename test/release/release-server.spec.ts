import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { replaceDatabaseName } from '../../dev/server/database-admin.ts';
import { connectToDatabase, waitForBlockedSessions } from '../setup/database-locks.ts';
import { uploadPhoto } from '../setup/test-photos.ts';
import { ReleaseApiDriver } from './release-api-driver.ts';
import { buildReleaseServer, ReleaseProcess } from './release-process.ts';
import { ReleaseStack } from './release-stack.ts';

// Every test of the build is in this file, because parallel builds would share `server/dist`.
beforeAll(buildReleaseServer, 300_000);

async function startStack() {
  const stack = await ReleaseStack.start();
  onTestFinished(() => stack.close());
  return stack;
}

describe('start-up', () => {
  test('lists the missing variables of every config class and exits', async () => {
    const server = new ReleaseProcess({});

    expect(await server.exitCode).toBe(1);
    expect(server.output.trim().split('\n')).toEqual([
      'Invalid configuration:',
      '- SIGN_IN_CODE_SECRET is required',
      '- DATABASE_URL is required',
      '- SMS_GATEWAY_URL is required',
      '- KASPI_BASE_URL is required',
      '- KASPI_ORGANIZATION_BIN is required',
      '- KASPI_DEVICE_TOKEN is required',
      '- KASPI_CERT_FILE is required',
      '- KASPI_KEY_FILE is required',
    ]);
  });

  test('names DATABASE_URL when the database does not exist', async () => {
    const stack = await startStack();

    await expect(
      stack.startServer({ DATABASE_URL: replaceDatabaseName(stack.databaseUrl, 'nesibe_missing') }),
    ).rejects.toThrow('- DATABASE_URL must name a reachable database');
  });

  test('two servers that start together apply each migration once', async () => {
    const stack = await startStack();
    const database = await connectToDatabase(stack.databaseUrl);
    await database.query(`SELECT pg_advisory_lock(hashtext('migrations'))`);
    const startups = Promise.all([stack.startServer(), stack.startServer()]);
    await waitForBlockedSessions(database, 2);

    await database.query('SELECT pg_advisory_unlock_all()');
    await startups;

    const { rows } = await database.query(
      'SELECT DISTINCT count(*)::int AS run_count FROM migrations GROUP BY name',
    );
    expect(rows).toEqual([{ run_count: 1 }]);
  });
});

describe('a running server', () => {
  let stack, server, api;

  beforeAll(async () => {
    stack = await ReleaseStack.start();
    server = await stack.startServer({ TRUST_PROXY: '1' });
    api = new ReleaseApiDriver(server.baseUrl, stack);
  });

  afterAll(() => stack.close());

  test('a buyer finds a box, pays through Kaspi and collects it', async () => {
    const staff = await api.createStaff();
    await api.publishOffer(staff, { title: 'Круассаны', photos: [await uploadPhoto(staff)] });
    const buyer = await api.signIn();

    const { items } = await buyer.get('/v1/offers?cityId=almaty&q=круассаны');
    const order = await api.createCollectedOrder(buyer, staff, items[0]);

    expect(order.status).toBe('collected');
    expect(stack.kaspi.payments.get(order.paymentRef).amountKzt).toBe(1600);
    expect(await buyer.get('/v1/me/stats')).toMatchObject({ boxesSaved: 1, moneySavedKzt: 2500 });
  });

  test('a back-office refund reaches Kaspi', async () => {
    const offer = await api.publishOffer(await api.createStaff());
    const order = await api.createPaidOrder(await api.signIn(), offer);

    await api.backoffice.post(`/v1/backoffice/orders/${order.id}/refund`, {});

    expect(stack.kaspi.payments.get(order.paymentRef).refundedKzt).toBe(1600);
  });

  test('address search uses Nominatim', async () => {
    const staff = await api.signIn({ role: 'staff' });

    const { items } = await staff.get('/v1/staff/geocode?cityId=almaty&q=Абая');

    expect(items).toEqual([{ address: 'проспект Абая, 10', lat: 43.2425, lon: 76.9496 }]);
  });

  test('the city suggestion uses DB-IP', async () => {
    const { body } = await api.anonymous.request('GET', '/v1/cities/suggestion', {
      headers: { 'x-forwarded-for': '2.72.19.10' },
    });

    expect(body.city.id).toBe('almaty');
  });

  test('serves the OpenAPI document without a token', async () => {
    const { openapi, paths } = await api.anonymous.get('/openapi.json');

    expect(openapi).toBe('3.1.0');
    expect(paths['/v1/orders'].post.responses[201].content).toEqual({
      'application/json': { schema: { $ref: '#/components/schemas/Order' } },
    });
  });

  test.for([
    ['GET', '/dev/sms'],
    ['POST', '/dev/clock'],
    ['POST', '/dev/kaspi'],
    ['POST', '/dev/payments'],
    ['POST', '/dev/sessions'],
  ])('%s %s does not exist', async ([method, path]) => {
    expect(await api.anonymous.request(method, path)).toMatchObject({ status: 404 });
  });

  test.for(['/v1/cities', '/v1/me', '/unknown'])(
    'the response to %s has security headers',
    async path => {
      const { headers } = await api.anonymous.request('GET', path);

      expect(Object.fromEntries(headers)).toMatchObject({
        'cache-control': 'no-store',
        'content-security-policy': expect.stringContaining(`default-src 'self'`),
        'strict-transport-security': expect.stringContaining('max-age='),
        'x-content-type-options': 'nosniff',
      });
    },
  );

  test('the response to a malformed URL cannot be cached or sniffed', async () => {
    const { headers } = await api.anonymous.request('GET', '/v1/offers/%zz');

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });

  test('the log has route templates and no personal data', async () => {
    const staff = await api.createStaff();
    const buyer = await api.signIn();
    const order = await api.createPaidOrder(buyer, await api.publishOffer(staff));
    await staff.post('/v1/staff/code-checks', { code: order.pickupCode });

    await buyer.request('GET', '/v1/map/pins?cityId=almaty&q=baursak&lat=43.2111&lon=76.9111', {
      headers: { 'x-forwarded-for': '203.0.113.7' },
    });

    await expect.poll(() => server.output).toContain('"route":"/v1/map/pins","status":200');
    const personalValues = [
      buyer.user.phone.slice(1),
      buyer.user.id,
      buyer.token,
      stack.sms.readSignInCode(buyer.user.phone),
      order.id,
      order.pickupCode,
      'baursak',
      '43.2111',
      '203.0.113.7',
    ];
    const loggedWords = new Set(server.output.match(/[\w.-]+/g));
    expect(personalValues.filter(value => loggedWords.has(value))).toEqual([]);
  });
});

test('SIGTERM lets a checkout in flight finish, then exits with code 0', async () => {
  const stack = await startStack();
  const server = await stack.startServer();
  const api = new ReleaseApiDriver(server.baseUrl, stack);
  const offer = await api.publishOffer(await api.createStaff());
  const database = await connectToDatabase(stack.databaseUrl);
  await database.query('BEGIN; SELECT FROM offers FOR UPDATE');
  const checkout = api.createReservedOrder(await api.signIn(), offer);
  await waitForBlockedSessions(database, 1);

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => server.isHealthy(), { timeout: 30_000 }).toBe(false);
  await database.query('COMMIT');

  expect(await checkout).toMatchObject({ status: 'reserved', paymentUrl: expect.any(String) });
  expect(await exitCode).toBe(0);
});
