import sharp from 'sharp';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ORDER_STATUSES } from '../../shared/contract/orders.ts';
import { getLocalDayDifference, HOUR_MS } from '../../shared/rules/time.ts';
import { TEST_START_TIME } from '../../test/setup/api-driver.ts';
import { createTestDatabase } from '../../test/setup/test-database.ts';
import { startTestServer } from '../../test/setup/test-server.ts';
import { dropDatabase } from '../server/database-admin.ts';
import { DevPorts } from '../server/dev-ports.ts';
import { TEST_BUYER, TEST_PENDING_STAFF, TEST_STAFF } from '../test-logins.ts';
import { seedDemoData } from './seed-demo-data.ts';

const ports = new DevPorts();
let databaseUrl, server, dataSource, smsAfterSeed, buyer, staff;

// The tests only read, so they share one seeded database.
beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  ports.clock.setTime(new Date(TEST_START_TIME));
  server = await startTestServer(databaseUrl, ports);
  dataSource = server.app.get(DataSource);
  await seedDemoData(server.app, ports);
  smsAfterSeed = ports.smsSender.listMessages();
  buyer = await server.api.signIn(TEST_BUYER);
  staff = await server.api.signIn(TEST_STAFF);
});

afterAll(async () => {
  await server.app.close();
  await dropDatabase(databaseUrl);
});

describe('seeding', () => {
  test('sends no SMS', () => {
    expect(smsAfterSeed).toEqual([]);
  });

  test('restores the clock', () => {
    const offsetMs = ports.clock.now().getTime() - Date.parse(TEST_START_TIME);
    expect(Math.floor(offsetMs / HOUR_MS)).toBe(0);
  });

  test('keeps the stock equation of every offer', async () => {
    const unbalancedOffers = await dataSource.query(`
      SELECT id FROM offers WHERE stock_total - stock_remaining <> (
        SELECT coalesce(sum((item->>'qty')::integer), 0)
        FROM orders, jsonb_array_elements(items) AS item
        WHERE item->>'offerId' = offers.id::text
          AND orders.status IN ('reserved', 'paid', 'collected', 'no_show'))`);
    expect(unbalancedOffers).toEqual([]);
  });

  test('gives no buyer concurrent past orders, which could exceed the unpaid limit', async () => {
    const buyers = await dataSource.query(
      'SELECT buyer_id FROM orders WHERE pickup_end < $1 GROUP BY buyer_id, pickup_end HAVING count(*) > 1',
      [TEST_START_TIME],
    );
    expect(buyers).toEqual([]);
  });

  test('repeats no review text within a location', async () => {
    const repeatedTexts = await dataSource.query(
      'SELECT text FROM reviews GROUP BY location_id, text HAVING count(text) > 1',
    );
    expect(repeatedTexts).toEqual([]);
  });
});

describe('the Almaty catalog', () => {
  test('has offers with 0 to 3 photos', async () => {
    const { items } = await buyer.get('/v1/offers?cityId=almaty&limit=100');
    expect(new Set(items.map(offer => offer.photos.length))).toEqual(new Set([0, 1, 2, 3]));
  });

  test('serves its photos', async () => {
    const { photoUrl } = await staff.get('/v1/staff/location');
    const image = await buyer.get(`${photoUrl}?size=card`);
    expect(await sharp(image).metadata()).toMatchObject({ format: 'webp', width: 800 });
  });

  test('has a last box', async () => {
    const { items } = await buyer.get('/v1/offers?cityId=almaty&limit=100');
    expect(items.map(offer => offer.stockRemaining)).toContain(1);
  });

  test('has three pins at one point', async () => {
    const { items } = await buyer.get('/v1/map/pins?cityId=almaty');
    const points = items.map(pin => `${pin.lat},${pin.lon}`);
    expect(
      points.filter(point => points.indexOf(point) !== points.lastIndexOf(point)),
    ).toHaveLength(3);
  });

  test('has a location without reviews', async () => {
    const { items } = await buyer.get('/v1/map/pins?cityId=almaty');
    expect(items.map(pin => pin.ratingCount)).toContain(0);
  });
});

describe('the test buyer', () => {
  test('has an order in each status', async () => {
    const { items } = await buyer.get('/v1/orders');
    expect(new Set(items.map(order => order.status))).toEqual(new Set(ORDER_STATUSES));
  });

  test('has one collected order to rate', async () => {
    const { items } = await buyer.get('/v1/orders');
    expect(items.filter(order => order.status === 'collected' && !order.review)).toHaveLength(1);
  });

  test('has favorites', async () => {
    expect((await buyer.get('/v1/favorites')).items).toHaveLength(3);
  });

  test('has an unread support reply and a closed thread about an order', async () => {
    expect((await buyer.get('/v1/support/threads')).items).toMatchObject([
      { status: 'open', unreadCount: 1 },
      { status: 'closed', unreadCount: 0, orderId: expect.any(String) },
    ]);
  });
});

describe('the test staff', () => {
  test('has orders today', async () => {
    const { items } = await staff.get('/v1/staff/orders');
    expect(items.map(order => order.status).sort()).toEqual(['collected', 'paid', 'paid', 'paid']);
  });

  test('has an offer from yesterday', async () => {
    const { items } = await staff.get('/v1/staff/offers');
    const dayDifferences = items.map(offer =>
      getLocalDayDifference(
        Date.parse(offer.pickupEnd),
        Date.parse(TEST_START_TIME),
        offer.utcOffsetMinutes,
      ),
    );
    expect(dayDifferences).toContain(-1);
  });

  test('has more than one page of reviews', async () => {
    const { id } = await staff.get('/v1/staff/location');
    expect((await buyer.get(`/v1/locations/${id}/reviews`)).nextCursor).not.toBeNull();
  });
});

test('the pending test staff has a pending location', async () => {
  const pendingStaff = await server.api.signIn(TEST_PENDING_STAFF);
  expect(await pendingStaff.get('/v1/staff/location')).toMatchObject({ status: 'pending' });
});
