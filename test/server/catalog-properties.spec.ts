import fc from 'fast-check';
import { expect } from 'vitest';
import {
  MAX_SCANNED_LOCATION_COUNT,
  MAX_SCANNED_OFFER_COUNT,
} from '../../server/src/catalog/bounded-scan-statements.ts';
import { LOCATION_CATEGORIES } from '../../shared/contract/locations.ts';
import { CONTENTS_CATEGORIES, DIETS } from '../../shared/contract/offers.ts';
import { calculateDistanceKm } from '../../shared/rules/geo.ts';
import { HOUR_MS } from '../../shared/rules/time.ts';
import { TEST_START_TIME, toAlmatyTime } from '../setup/api-driver.ts';
import { test } from '../setup/test-server.ts';
import {
  buildCatalogUrl,
  getIds,
  insertLocations,
  insertOffers,
  listAllOffers,
} from '../setup/catalog-fixtures.ts';

const SEED = 20300107;

function preferValue(commonValue, ...rareValues) {
  return fc.oneof(
    { arbitrary: fc.constant(commonValue), weight: 9 },
    fc.constantFrom(...rareValues),
  );
}

function addHours(hourCount) {
  return new Date(Date.parse(TEST_START_TIME) + hourCount * HOUR_MS).toISOString();
}

// Coarse steps produce equal sort keys and values exactly on a filter's boundary.
const priceArbitrary = fc.integer({ min: 1, max: 12 }).map(step => step * 250);
const ratingArbitrary = fc.constantFrom(0, 3, 4, 4.5, 5);

const locationArbitrary = fc.record({
  id: fc.uuid({ version: 4 }),
  cityId: preferValue('almaty', 'konayev'),
  status: preferValue('active', 'pending', 'suspended'),
  category: fc.constantFrom(...LOCATION_CATEGORIES),
  lat: fc.nat(8).map(step => 43.2 + step * 0.013),
  lon: fc.nat(8).map(step => 76.85 + step * 0.017),
  ratingAvg: ratingArbitrary,
});

function buildOfferArbitrary(locations) {
  return fc
    .record({
      id: fc.uuid({ version: 4 }),
      location: fc.constantFrom(...locations),
      status: preferValue('live', 'draft', 'paused', 'sold_out', 'expired'),
      stockRemaining: preferValue(2, 0, 1),
      contentsCategory: fc.constantFrom(...CONTENTS_CATEGORIES),
      priceKzt: priceArbitrary,
      diets: fc.subarray([...DIETS]),
      startHour: fc.integer({ min: -3, max: 18 }),
      durationHours: fc.integer({ min: 1, max: 6 }),
    })
    .map(({ startHour, durationHours, ...offer }) => ({
      ...offer,
      pickupStart: addHours(startHour),
      pickupEnd: addHours(startHour + durationHours),
    }));
}

const FILTER_ARBITRARIES = {
  cityId: fc.constantFrom('almaty', 'konayev'),
  category: fc.subarray([...CONTENTS_CATEGORIES], { minLength: 1 }),
  locationCategory: fc.subarray([...LOCATION_CATEGORIES], { minLength: 1 }),
  diet: fc.subarray([...DIETS], { minLength: 1 }),
  minPrice: priceArbitrary,
  maxPrice: priceArbitrary,
  availableNow: fc.boolean(),
  day: fc.constantFrom('today', 'tomorrow'),
  minRating: ratingArbitrary,
  favorites: fc.boolean(),
  maxDistanceKm: fc.constantFrom(1, 3, 10, 50_000),
};

const queryArbitrary = fc
  .record({
    filters: fc.record(FILTER_ARBITRARIES),
    filterNames: fc.subarray(Object.keys(FILTER_ARBITRARIES), { maxLength: 6 }),
    lat: fc.constantFrom(43.1811, 43.2437, 43.2903),
    lon: fc.constantFrom(76.8713, 76.9301),
  })
  .map(({ filters, filterNames, ...position }) => ({
    cityId: 'almaty',
    ...position,
    ...Object.fromEntries(filterNames.map(name => [name, filters[name]])),
  }));

const orderArbitrary = fc.oneof(
  fc.constant({ sort: 'distance', direction: 'asc' }),
  fc.record({
    sort: fc.constantFrom('price', 'pickupStart'),
    direction: fc.constantFrom('asc', 'desc'),
  }),
);

/** Inserts more rows than a bounded scan reads, so that both page statements run. */
async function insertCatalog(dataSource, buyer) {
  const sampleValues = (arbitrary, numRuns) =>
    fc.sample(arbitrary, { seed: SEED, numRuns, unbiased: true });
  const locations = await insertLocations(
    dataSource,
    sampleValues(locationArbitrary, 2 * MAX_SCANNED_LOCATION_COUNT),
  );
  const offers = await insertOffers(
    dataSource,
    sampleValues(buildOfferArbitrary(locations), 2 * MAX_SCANNED_OFFER_COUNT),
  );
  const favoriteIds = getIds(locations.filter(({ status }) => status === 'active').slice(0, 20));
  for (const id of favoriteIds) {
    await buyer.put(`/v1/favorites/${id}`);
  }
  await dataSource.query('ANALYZE');
  return { offers, favoriteIds };
}

function filterOffers({ offers, favoriteIds }, query) {
  const midnight = toAlmatyTime('00:00', 1);
  const satisfiesDiet = (offer, diet) =>
    offer.diets.includes(diet) || (diet === 'vegetarian' && offer.diets.includes('vegan'));
  return offers.filter(
    ({ location, ...offer }) =>
      offer.status === 'live' &&
      offer.stockRemaining > 0 &&
      offer.pickupEnd > TEST_START_TIME &&
      location.status === 'active' &&
      location.cityId === query.cityId &&
      (query.category ?? CONTENTS_CATEGORIES).includes(offer.contentsCategory) &&
      (query.locationCategory ?? LOCATION_CATEGORIES).includes(location.category) &&
      (query.diet ?? []).every(diet => satisfiesDiet(offer, diet)) &&
      offer.priceKzt >= (query.minPrice ?? 0) &&
      offer.priceKzt <= (query.maxPrice ?? Infinity) &&
      (!query.availableNow || offer.pickupStart <= TEST_START_TIME) &&
      (query.day !== 'today' || offer.pickupStart < midnight) &&
      (query.day !== 'tomorrow' || offer.pickupEnd > midnight) &&
      location.ratingAvg >= (query.minRating ?? 0) &&
      (!query.favorites || favoriteIds.includes(location.id)) &&
      calculateDistanceKm(query, location) <= (query.maxDistanceKm ?? Infinity),
  );
}

function sortOffers(offers, query) {
  const getSortKey = {
    distance: offer => calculateDistanceKm(query, offer.location),
    price: offer => offer.priceKzt,
    pickupStart: offer => Date.parse(offer.pickupStart),
  }[query.sort];
  const sorted = offers.toSorted((a, b) => getSortKey(a) - getSortKey(b) || (a.id < b.id ? -1 : 1));
  return query.direction === 'asc' ? sorted : sorted.toReversed();
}

test('pages equal the in-memory reference for any filters and sort', async ({
  api,
  dataSource,
}) => {
  const buyer = await api.signIn();
  const catalog = await insertCatalog(dataSource, buyer);
  const limitArbitrary = fc.integer({ min: 10, max: 100 });

  await fc.assert(
    fc.asyncProperty(
      queryArbitrary,
      orderArbitrary,
      limitArbitrary,
      async (filters, order, limit) => {
        const query = { ...filters, ...order, limit };
        const expectedOffers = sortOffers(filterOffers(catalog, query), query);

        expect(getIds(await listAllOffers(buyer, query))).toEqual(getIds(expectedOffers));
      },
    ),
    { seed: SEED, numRuns: 80, unbiased: true },
  );
});

test('the count and the map pins equal the in-memory reference for any filters', async ({
  api,
  dataSource,
}) => {
  const buyer = await api.signIn();
  const catalog = await insertCatalog(dataSource, buyer);

  await fc.assert(
    fc.asyncProperty(queryArbitrary, async query => {
      const expectedLocationIds = filterOffers(catalog, query).map(offer => offer.locationId);

      const { count } = await buyer.get(buildCatalogUrl('/v1/offers/count', query));
      const { items: pins } = await buyer.get(buildCatalogUrl('/v1/map/pins', query));

      expect(count).toBe(expectedLocationIds.length);
      expect(pins.flatMap(pin => Array(pin.offerCount).fill(pin.id))).toEqual(
        expectedLocationIds.toSorted(),
      );
    }),
    { seed: SEED, numRuns: 50, unbiased: true },
  );
});
