import { expect, vi } from 'vitest';
import { ORDER_STATUSES } from '../../shared/contract/orders.ts';
import { BackofficeLocationsService } from '../../server/src/locations/backoffice-locations.service.ts';
import { CodeChecksService } from '../../server/src/orders/staff/code-checks.service.ts';
import { TEST_START_TIME, toAlmatyTime } from '../../test/setup/api-driver.ts';
import { createTestDatabase } from '../../test/setup/test-database.ts';
import { startTestServer, test as emptyDatabaseTest } from '../../test/setup/test-server.ts';
import { copyDatabase, dropDatabase } from '../server/database-admin.ts';
import { DevPorts } from '../server/dev-ports.ts';
import { TEST_BUYER, TEST_STAFF } from '../test-logins.ts';
import { TEST_BAKERY } from './content/test-locations.ts';
import { seedDemoData } from './seed-demo-data.ts';
import { seedLocations } from './seed-locations.ts';

const TABLES = [
  'users',
  'locations',
  'offers',
  'photos',
  'orders',
  'reviews',
  'favorites',
  'support_messages',
];

/** The first start runs once per file. Each test restarts the server on a copy of its database. */
const test = emptyDatabaseTest.extend({
  seededDatabaseUrl: [
    async ({}, use) => {
      const databaseUrl = await createTestDatabase();
      const ports = new DevPorts();
      ports.clock.setTime(new Date(TEST_START_TIME));
      const { app } = await startTestServer(databaseUrl, ports);
      await seedDemoData(app, ports);
      await app.close();
      await use(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    { scope: 'file' },
  ],
  databaseUrl: async ({ seededDatabaseUrl, task }, use) => {
    const databaseUrl = await copyDatabase(seededDatabaseUrl, task.id);
    await use(databaseUrl);
    await dropDatabase(databaseUrl);
  },
});

function countRows(dataSource) {
  const columns = TABLES.map(table => `(SELECT count(*) FROM ${table}) AS ${table}`);
  return dataSource.query(`SELECT ${columns.join()}`);
}

async function listAvailableSlots(buyer, cityId: string, now: string) {
  const listOffers = async (filter: string) =>
    (await buyer.get(`/v1/offers?cityId=${cityId}&limit=100${filter}`)).items;
  return {
    now: (await listOffers('&availableNow=true')).length > 0,
    later: (await listOffers('')).some(offer => offer.pickupStart > now),
    tomorrow: (await listOffers('&day=tomorrow')).length > 0,
  };
}

test('a second run adds nothing', async ({ server, ports, dataSource }) => {
  const expectedCounts = await countRows(dataSource);

  await seedDemoData(server.app, ports);

  expect(await countRows(dataSource)).toEqual(expectedCounts);
});

test('every start has boxes for now, later and tomorrow', async ({ server, ports, api }) => {
  const buyer = await api.signIn();
  const starts = [
    { now: toAlmatyTime('23:50'), tomorrow: true },
    { now: toAlmatyTime('00:10', 1), tomorrow: false },
    { now: toAlmatyTime('00:40', 1), tomorrow: true },
    { now: toAlmatyTime('04:29', 1), tomorrow: true },
    { now: toAlmatyTime('13:05', 1), tomorrow: true },
    { now: toAlmatyTime('21:15', 1), tomorrow: true },
    { now: toAlmatyTime('09:45', 12), tomorrow: true },
  ];
  for (const { now, tomorrow } of starts) {
    ports.clock.setTime(new Date(now));
    await seedDemoData(server.app, ports);
    for (const cityId of ['almaty', 'astana']) {
      const slots = await listAvailableSlots(buyer, cityId, now);
      expect(slots, `${cityId} at ${now}`).toEqual({ now: true, later: true, tomorrow });
    }
  }
});

test('a start days later gives the test buyer one order to collect', async ({
  server,
  ports,
  api,
}) => {
  ports.clock.setTime(new Date(toAlmatyTime('03:20', 4)));

  await seedDemoData(server.app, ports);

  const { items } = await (await api.signIn(TEST_BUYER)).get('/v1/orders');
  expect(items.filter(order => order.status === 'paid')).toHaveLength(1);
});

test('offers that a developer added or paused stay unchanged', async ({ server, ports, api }) => {
  const staff = await api.signIn(TEST_STAFF);
  const [seededOffer] = (await staff.get('/v1/staff/offers')).items;
  await staff.post(`/v1/staff/offers/${seededOffer.id}/pause`);
  await api.publishOffer(staff);
  const expectedOffers = await staff.get('/v1/staff/offers');

  await seedDemoData(server.app, ports);

  expect(await staff.get('/v1/staff/offers')).toEqual(expectedOffers);
});

emptyDatabaseTest(
  'a run completes the steps that interrupted runs left undone',
  async ({ server, ports, api, dataSource }) => {
    const { app } = server;
    const activation = vi
      .spyOn(app.get(BackofficeLocationsService), 'setStatus')
      .mockResolvedValue();
    await seedLocations({
      app,
      ports,
      manager: dataSource.manager,
      nowMs: ports.clock.now().getTime(),
    });
    activation.mockRestore();
    vi.spyOn(app.get(CodeChecksService), 'collectOrder').mockRejectedValueOnce(
      new Error('Interrupted'),
    );
    await expect(seedDemoData(app, ports)).rejects.toThrow('Interrupted');

    await seedDemoData(server.app, ports);

    expect(await (await api.signIn(TEST_STAFF)).get('/v1/staff/location')).toMatchObject({
      status: 'active',
      ratingCount: TEST_BAKERY.reviewStars.length,
    });
  },
);

test('deleted test accounts are created again with their history', async ({
  server,
  ports,
  api,
  dataSource,
}) => {
  // Paid orders block deletion until their windows end.
  await api.setClock(toAlmatyTime('12:00', 1));
  for (const login of [TEST_BUYER, TEST_STAFF]) {
    await (await api.signIn(login)).post('/v1/me/deletion');
  }
  await api.setClock(toAlmatyTime('13:00', 1));

  await seedDemoData(server.app, ports);

  const { items } = await (await api.signIn(TEST_BUYER)).get('/v1/orders');
  expect(new Set(items.map(order => order.status))).toEqual(new Set(ORDER_STATUSES));
  const repeatedTexts = await dataSource.query(
    'SELECT text FROM reviews GROUP BY location_id, text HAVING count(text) > 1',
  );
  expect(repeatedTexts).toEqual([]);
});
