import { expect } from 'vitest';
import { toAlmatyTime } from '../setup/api-driver.ts';
import { fetchOrder, freezeClock, test } from '../setup/order-fixtures.ts';
import { uploadPhoto } from '../setup/test-photos.ts';
import { startTestServer } from '../setup/test-server.ts';

const PRIVATE_TEXT = 'Айгерим Серикова';

async function findTablesContaining(dataSource, values) {
  const tables = await dataSource.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
  );
  const matchingTables = [];
  for (const { tablename } of tables) {
    const rows = await dataSource.query(
      `SELECT FROM ${tablename} entry WHERE entry::text LIKE ANY($1)`,
      [values.map(value => `%${value}%`)],
    );
    if (rows.length > 0) {
      matchingTables.push(tablename);
    }
  }
  return matchingTables;
}

async function deleteAndErase(api, client) {
  await client.post('/v1/me/deletion');
  await api.setClock(toAlmatyTime('20:00', 1));
}

async function createReviewedOrder(api, buyer, staff, offer) {
  await api.setClock(toAlmatyTime('19:00'));
  const order = await api.createCollectedOrder(buyer, staff, offer);
  await buyer.post(`/v1/orders/${order.id}/review`, { stars: 4, text: 'Дәмді' });
  return order;
}

test('no table holds anything of an erased buyer', async ({
  api,
  buyer,
  staff,
  offer,
  dataSource,
}) => {
  const order = await createReviewedOrder(api, buyer, staff, offer);
  const photoUrl = await uploadPhoto(buyer, 'support');
  await buyer.post('/v1/support/threads', { text: PRIVATE_TEXT, photoUrl, orderId: order.id });
  await buyer.put(`/v1/favorites/${staff.location.id}`);
  const personalValues = [buyer.user.id, buyer.user.phone.slice(2), PRIVATE_TEXT, photoUrl];
  expect(await findTablesContaining(dataSource, personalValues)).toEqual([
    'favorites',
    'orders',
    'photos',
    'reviews',
    'sessions',
    'sign_in_codes',
    'support_messages',
    'support_threads',
    'users',
  ]);

  await deleteAndErase(api, buyer);

  expect(await findTablesContaining(dataSource, personalValues)).toEqual([]);
});

test('no table holds anything of an erased owner', async ({ api, buyer, staff, dataSource }) => {
  const { id, phone } = staff.user;
  const locationPhoto = await uploadPhoto(staff, 'location');
  const offerPhoto = await uploadPhoto(staff, 'offer');
  await staff.patch('/v1/staff/location', { photoUrl: locationPhoto, pickupNote: phone });
  const offer = await api.publishOffer(staff, {
    photos: [offerPhoto],
    description: PRIVATE_TEXT,
    terms: phone,
  });
  await createReviewedOrder(api, buyer, staff, offer);

  await deleteAndErase(api, staff);

  expect(
    await findTablesContaining(dataSource, [
      id,
      phone.slice(2),
      PRIVATE_TEXT,
      locationPhoto,
      offerPhoto,
    ]),
  ).toEqual([]);
});

test('a location without orders is erased completely', async ({
  api,
  buyer,
  staff,
  offer,
  dataSource,
}) => {
  await buyer.put(`/v1/favorites/${offer.locationId}`);

  await deleteAndErase(api, staff);

  expect(await findTablesContaining(dataSource, [offer.locationId])).toEqual([]);
});

test("an erased buyer's order stays for the accounts", async ({
  api,
  buyer,
  staff,
  offer,
  dataSource,
}) => {
  await createReviewedOrder(api, buyer, staff, offer);

  await deleteAndErase(api, buyer);

  expect(await dataSource.query('SELECT buyer_id, status, total_kzt FROM orders')).toEqual([
    { buyer_id: null, status: 'collected', total_kzt: 1600 },
  ]);
});

test('a review is anonymized at the request and stays published', async ({
  api,
  buyer,
  staff,
  offer,
  dataSource,
}) => {
  await createReviewedOrder(api, buyer, staff, offer);

  await buyer.post('/v1/me/deletion');

  expect(await findTablesContaining(dataSource, [buyer.user.id])).not.toContain('reviews');
  expect(await staff.get(`/v1/locations/${offer.locationId}/reviews`)).toMatchObject({
    items: [{ stars: 4, text: 'Дәмді' }],
  });
});

test("a buyer keeps the order from an erased owner's location", async ({
  api,
  buyer,
  staff,
  offer,
}) => {
  const order = await createReviewedOrder(api, buyer, staff, offer);

  await deleteAndErase(api, staff);

  expect(await fetchOrder(buyer, order)).toMatchObject({
    location: { name: 'Тәтті нан' },
    items: [{ title: 'Тәтті бокс', qty: 1, unitPriceKzt: 1500, originalPriceKzt: 4000 }],
  });
});

test('a fresh account with the same number survives the erasure', async ({
  api,
  buyer,
  dataSource,
}) => {
  await buyer.post('/v1/me/deletion');
  await api.setClock(toAlmatyTime('12:05'));
  const freshBuyer = await api.signIn({ phone: buyer.user.phone });

  await api.setClock(toAlmatyTime('12:00', 30));

  expect(await findTablesContaining(dataSource, [buyer.user.id])).toEqual([]);
  expect(await freshBuyer.get('/v1/me')).toEqual(freshBuyer.user);
});

test('a server erases overdue accounts at start-up', async ({
  buyer,
  databaseUrl,
  ports,
  dataSource,
}) => {
  await buyer.post('/v1/me/deletion');
  freezeClock(ports, '12:00', 2);

  const { app } = await startTestServer(databaseUrl, ports, { BACKGROUND_JOBS: 'on' });
  await app.close();

  expect(await findTablesContaining(dataSource, [buyer.user.id])).toEqual([]);
});
