import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { isDatabaseUnavailableError } from '../../server/src/database/database-errors.ts';
import { buildPoolOptions } from '../../server/src/database/pool-options.ts';
import { JobScheduler } from '../../server/src/jobs/job-scheduler.ts';
import { buildOrderInput } from '../setup/api-driver.ts';
import { connectToDatabase, waitForBlockedSessions } from '../setup/database-locks.ts';
import { DatabaseProxy } from '../setup/database-proxy.ts';
import { fetchOffer, test as orderTest, requestOrder } from '../setup/order-fixtures.ts';
import { startTestServer } from '../setup/test-server.ts';

const UNAVAILABLE = { status: 503, body: { code: 'SERVICE_UNAVAILABLE' } };

const test = orderTest.extend({
  proxy: async ({ databaseUrl }, use) => {
    const proxy = new DatabaseProxy(databaseUrl);
    await proxy.startListening();
    await use(proxy);
    await proxy.stopListening();
  },
  server: async ({ proxy, ports }, use) => {
    const server = await startTestServer(proxy.databaseUrl, ports);
    await use(server);
    await server.app.close();
  },
});

test('every kind of database access gives 503 during an outage', async ({
  proxy,
  buyer,
  offer,
}) => {
  await proxy.stopListening();

  const responses = await Promise.all([
    buyer.request('GET', '/health'),
    buyer.request('GET', '/v1/cities'),
    buyer.request('POST', '/v1/auth/code', { body: { phone: '+77071234567', language: 'en' } }),
    requestOrder(buyer, buildOrderInput([offer])),
  ]);

  expect(responses).toMatchObject(Array(4).fill(UNAVAILABLE));
});

test('the server recovers after its jobs failed during an outage', async ({
  proxy,
  server,
  buyer,
}) => {
  await proxy.stopListening();
  await server.app.get(JobScheduler).runAllJobs();

  await proxy.startListening();

  expect(await buyer.get('/v1/me')).toEqual(buyer.user);
});

test('a checkout whose session is terminated gives 503 and takes no stock', async ({
  databaseUrl,
  buyer,
  staff,
  offer,
}) => {
  const database = await connectToDatabase(databaseUrl);
  await database.query('BEGIN; LOCK TABLE orders IN SHARE MODE');
  const response = requestOrder(buyer, buildOrderInput([offer]));
  const sessionIds = await waitForBlockedSessions(database, 1);

  await database.query('SELECT pg_terminate_backend($1)', sessionIds);

  expect(await response).toMatchObject(UNAVAILABLE);
  await database.query('COMMIT');
  expect(await fetchOffer(staff, offer)).toMatchObject({ stockRemaining: 3 });
});

test('connections cut under load give only 200 and 503', async ({ proxy, staff, offer }) => {
  const statuses = new Set();
  let requestCount = 0;

  async function sendRequests() {
    while (requestCount < 110) {
      requestCount += 1;
      if (requestCount % 20 === 0) {
        proxy.cutConnections();
      }
      const body = { terms: `Revision ${requestCount}` };
      statuses.add((await staff.request('PATCH', `/v1/staff/offers/${offer.id}`, { body })).status);
    }
  }
  await Promise.all(Array.from({ length: 8 }, sendRequests));

  expect(statuses).toEqual(new Set([200, 503]));
});

test('a query on a connection that drops packets times out', async ({ proxy }) => {
  const pool = new pg.Pool({ connectionString: proxy.databaseUrl, ...buildPoolOptions(1500) });
  onTestFinished(() => pool.end());
  await pool.query('SELECT 1');

  proxy.freezeConnections();

  await expect(pool.query('SELECT 1')).rejects.toSatisfy(isDatabaseUnavailableError);
});

test('an invalid query is not reported as an outage', async ({ dataSource }) => {
  await expect(dataSource.query('SELECT 1 / 0')).rejects.not.toSatisfy(isDatabaseUnavailableError);
});
