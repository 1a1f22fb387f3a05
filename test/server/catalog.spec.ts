import { expect } from 'vitest';
import { MAX_SCANNED_LOCATION_COUNT } from '../../server/src/catalog/bounded-scan-statements.ts';
import { toAlmatyTime } from '../setup/api-driver.ts';
import {
  buildCatalogUrl,
  getIds,
  insertLocations,
  insertOffers,
  listAllOffers,
  test,
} from '../setup/catalog-fixtures.ts';

test('a buyer sees a published offer with its stock and location', async ({
  api,
  staff,
  buyer,
}) => {
  const offer = await api.publishOffer(staff);

  expect(await listAllOffers(buyer)).toEqual([
    {
      ...offer,
      stockRemaining: 3,
      distanceKm: null,
      location: {
        id: staff.location.id,
        cityId: 'almaty',
        name: 'Тәтті нан',
        category: 'bakery',
        address: 'пр. Абая, 10',
        lat: 43.2425,
        lon: 76.9496,
        photoUrl: null,
        ratingAvg: 0,
        ratingCount: 0,
      },
    },
  ]);
});

test('a position adds the distance', async ({ api, staff, buyer }) => {
  await api.publishOffer(staff);

  const [offer] = await listAllOffers(buyer, { lat: 43.2525, lon: 76.9496 });

  expect(offer.distanceKm).toBe(1.112);
});

test('an ended offer leaves the list while jobs are down', async ({ api, ports, staff, buyer }) => {
  await api.publishOffer(staff, { pickupEnd: toAlmatyTime('21:00') });

  ports.clock.setTime(new Date(toAlmatyTime('21:00')));

  expect(await listAllOffers(buyer)).toEqual([]);
});

test('the detail of an ended offer is expired while jobs are down', async ({
  api,
  ports,
  staff,
  buyer,
}) => {
  const { id } = await api.publishOffer(staff);

  ports.clock.setTime(new Date(toAlmatyTime('20:00')));

  expect((await buyer.get(`/v1/offers/${id}`)).status).toBe('expired');
});

test('the detail of an offer without stock is sold out', async ({ api, staff, buyer }) => {
  const offer = await api.publishOffer(staff, { stockTotal: 1 });

  await api.createReservedOrder(buyer, offer);

  expect((await buyer.get(`/v1/offers/${offer.id}`)).status).toBe('sold_out');
});

test('a window that crosses midnight matches both days', async ({ api, staff, buyer }) => {
  await api.publishOffer(staff, {
    pickupStart: toAlmatyTime('23:30'),
    pickupEnd: toAlmatyTime('00:30', 1),
  });

  expect(await listAllOffers(buyer, { day: 'today' })).toHaveLength(1);
  expect(await listAllOffers(buyer, { day: 'tomorrow' })).toHaveLength(1);
});

test.for(['distance', 'price', 'pickupStart'])(
  'paging by %s neither repeats nor skips while stock changes',
  async (sort, { api, dataSource, staff, buyer }) => {
    await insertOffers(dataSource, Array(7).fill({ location: staff.location }));
    const query = { sort, lat: 43.25, lon: 76.9, limit: 2 };
    const offers = await listAllOffers(buyer, query);
    const { nextCursor } = await buyer.get(buildCatalogUrl('/v1/offers', query));

    await api.createReservedOrder(buyer, offers[0], 3);
    await api.createReservedOrder(buyer, offers[1], 3);
    await api.createReservedOrder(buyer, offers[4], 1);

    const laterOffers = await listAllOffers(buyer, { ...query, cursor: nextCursor });
    expect(getIds(laterOffers)).toEqual(getIds(offers.slice(2)));
  },
);

test('paging by distance covers any number of locations at one point', async ({
  dataSource,
  buyer,
}) => {
  const locations = await insertLocations(
    dataSource,
    Array(MAX_SCANNED_LOCATION_COUNT + 10).fill({}),
  );
  const offers = await insertOffers(
    dataSource,
    locations.map(location => ({ location })),
  );

  const items = await listAllOffers(buyer, { sort: 'distance', lat: 43.25, lon: 76.9, limit: 100 });

  expect(getIds(items)).toEqual(getIds(offers).sort());
});

test('a map pin aggregates the offers of its location', async ({ api, staff, buyer }) => {
  const earliestWindow = { pickupStart: toAlmatyTime('18:00'), pickupEnd: toAlmatyTime('22:00') };
  await api.publishOffer(staff, { priceKzt: 900, stockTotal: 2, pickupEnd: toAlmatyTime('23:00') });
  await api.publishOffer(staff, { priceKzt: 1200, stockTotal: 5, ...earliestWindow });

  const { items } = await buyer.get(buildCatalogUrl('/v1/map/pins'));

  expect(items).toMatchObject([
    {
      id: staff.location.id,
      offerCount: 2,
      stockRemaining: 7,
      minPriceKzt: 900,
      ...earliestWindow,
      lastPickupEnd: toAlmatyTime('23:00'),
    },
  ]);
});

test('a location lists its own live offers by pickup start', async ({ api, staff, buyer }) => {
  const laterOffer = await api.publishOffer(staff);
  const earlierOffer = await api.publishOffer(staff, { pickupStart: toAlmatyTime('18:00') });
  const pausedOffer = await api.publishOffer(staff);
  await staff.post(`/v1/staff/offers/${pausedOffer.id}/pause`);
  await api.publishOffer(await api.createStaff());

  const { items } = await buyer.get(`/v1/locations/${staff.location.id}/offers`);

  expect(getIds(items)).toEqual([earlierOffer.id, laterOffer.id]);
});

test('blank filters are ignored', async ({ api, staff, buyer }) => {
  await api.publishOffer(staff);

  expect(await listAllOffers(buyer, { q: ' ', category: '', maxPrice: '' })).toHaveLength(1);
});

test('an invalid query names the parameter', async ({ buyer }) => {
  const cases = [
    ['lat', { sort: 'distance' }],
    ['lat', { maxDistanceKm: 2 }],
    ['lon', { lat: 43.2 }],
    ['category', { category: 'bakery,toys' }],
    ['minPrice', { minPrice: '1e30' }],
    ['availableNow', { availableNow: 'maybe' }],
    ['q', { q: 'а'.repeat(101) }],
    ['limit', { limit: 101 }],
    ['cursor', { cursor: 'abc' }],
    ['direction', { sort: 'distance', direction: 'desc', lat: 43.2, lon: 76.9 }],
  ];

  for (const [parameterName, query] of cases) {
    const { body } = await buyer.request('GET', buildCatalogUrl('/v1/offers', query));
    expect(body).toHaveProperty(['details', 'fields', parameterName]);
  }
});

test('a subnormal coordinate causes no underflow', async ({ api, staff, buyer }) => {
  await api.publishOffer(staff);

  expect(await listAllOffers(buyer, { sort: 'distance', lat: 89.99999, lon: 1e-320 })).toHaveLength(
    1,
  );
});

test('an unknown city is rejected', async ({ buyer }) => {
  await expect(listAllOffers(buyer, { cityId: 'atlantis' })).rejects.toThrow('CITY_UNAVAILABLE');
});
