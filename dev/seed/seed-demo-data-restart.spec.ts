import { expect, vi } from 'vitest';
import { ORDER_STATUSES } from '../../shared/contract/orders.ts';
import { BackofficeLocationsService } from '../../server/src/locations/backoffice-locations.service.ts';
import { CodeChecksService } from '../../server/src/orders/staff/code-checks.service.ts';
import { toAlmatyTime } from '../../test/setup/api-driver.ts';
import { test } from '../../test/setup/test-server.ts';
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
  await seedDemoData(server.app, ports);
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
  await seedDemoData(server.app, ports);
  ports.clock.setTime(new Date(toAlmatyTime('03:20', 4)));

  await seedDemoData(server.app, ports);

  const { items } = await (await api.signIn(TEST_BUYER)).get('/v1/orders');
  expect(items.filter(order => order.status === 'paid')).toHaveLength(1);
});

test('offers that a developer added or paused stay unchanged', async ({ server, ports, api }) => {
  await seedDemoData(server.app, ports);
  const staff = await api.signIn(TEST_STAFF);
  const [seededOffer] = (await staff.get('/v1/staff/offers')).items;
  await staff.post(`/v1/staff/offers/${seededOffer.id}/pause`);
  await api.publishOffer(staff);
  const expectedOffers = await staff.get('/v1/staff/offers');

  await seedDemoData(server.app, ports);

  expect(await staff.get('/v1/staff/offers')).toEqual(expectedOffers);
});

test('a run completes the steps that interrupted runs left undone', async ({
  server,
  ports,
  api,
  dataSource,
}) => {
  const { app } = server;
  const activation = vi.spyOn(app.get(BackofficeLocationsService), 'setStatus').mockResolvedValue();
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
});

test('deleted test accounts are created again with their history', async ({
  server,
  ports,
  api,
  dataSource,
}) => {
  await seedDemoData(server.app, ports);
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
