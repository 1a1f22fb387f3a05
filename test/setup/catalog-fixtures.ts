import { randomUUID } from 'node:crypto';
import { toSearchVector } from '../../server/src/catalog/text-search.ts';
import { LocationEntity } from '../../server/src/locations/entities/location.entity.ts';
import { OfferEntity } from '../../server/src/offers/entities/offer.entity.ts';
import { buildOfferSearchVector } from '../../server/src/offers/offer-search-index.ts';
import { buildLocationInput, buildOfferInput, TEST_START_TIME } from './api-driver.ts';
import { test as serverTest } from './test-server.ts';

export const test = serverTest.extend({
  staff: async ({ api }, use) => use(await api.createStaff()),
  buyer: async ({ api }, use) => use(await api.signIn()),
});

/** Inserts one active location without an owner per element of `overrides`. */
export async function insertLocations(dataSource, overrides) {
  const locations = overrides.map(buildLocationInput).map(input => ({
    id: randomUUID(),
    status: 'active',
    searchVector: toSearchVector(input.name),
    createdAt: TEST_START_TIME,
    ...input,
  }));
  await dataSource.manager.insert(LocationEntity, locations);
  return locations;
}

/** Inserts one live offer per element of `overrides`, each of which names its `location`. */
export async function insertOffers(dataSource, overrides) {
  const offers = overrides.map(buildOfferInput).map(input => ({
    id: randomUUID(),
    locationId: input.location.id,
    cityId: input.location.cityId,
    stockRemaining: input.stockTotal,
    diets: [],
    allergenNote: '',
    status: 'live',
    searchVector: buildOfferSearchVector(input.title, input.location),
    createdAt: TEST_START_TIME,
    updatedAt: TEST_START_TIME,
    ...input,
  }));
  await dataSource.manager.insert(OfferEntity, offers);
  return offers;
}

/** `cityId` defaults to Almaty. */
export function buildCatalogUrl(path, query = {}) {
  return `${path}?${new URLSearchParams({ cityId: 'almaty', ...query })}`;
}

/** Follows the cursors to the last page. */
export async function listAllOffers(buyer, query = {}) {
  const { items, nextCursor } = await buyer.get(buildCatalogUrl('/v1/offers', query));
  return nextCursor === null
    ? items
    : [...items, ...(await listAllOffers(buyer, { ...query, cursor: nextCursor }))];
}

export function getIds(items) {
  return items.map(item => item.id);
}
