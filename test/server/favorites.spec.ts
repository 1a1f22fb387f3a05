import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { MAX_FAVORITE_COUNT } from '../../shared/rules/limits.ts';
import { insertLocations, test } from '../setup/catalog-fixtures.ts';

async function listFavorites(client) {
  return (await client.get('/v1/favorites')).items;
}

test('a favorite is listed with its live offer count', async ({ api, staff, buyer }) => {
  await api.publishOffer(staff);

  await buyer.put(`/v1/favorites/${staff.location.id}`);

  expect(await listFavorites(buyer)).toMatchObject([{ id: staff.location.id, liveOfferCount: 1 }]);
});

test('adding a favorite is idempotent', async ({ staff, buyer }) => {
  const path = `/v1/favorites/${staff.location.id}`;

  await Promise.all([buyer.put(path), buyer.put(path)]);

  expect(await listFavorites(buyer)).toHaveLength(1);
});

test('removing a favorite affects only the caller', async ({ api, staff, buyer }) => {
  const otherBuyer = await api.signIn();
  const path = `/v1/favorites/${staff.location.id}`;
  await Promise.all([buyer.put(path), otherBuyer.put(path)]);

  await buyer.delete(path);

  expect(await listFavorites(buyer)).toEqual([]);
  expect(await listFavorites(otherBuyer)).toHaveLength(1);
});

test('a suspended location leaves the list', async ({ api, staff, buyer }) => {
  const { id } = staff.location;
  await buyer.put(`/v1/favorites/${id}`);

  await api.backoffice.patch(`/v1/backoffice/locations/${id}`, { status: 'suspended' });

  expect(await listFavorites(buyer)).toEqual([]);
});

test('an unknown location cannot be added', async ({ buyer }) => {
  await expect(buyer.put(`/v1/favorites/${randomUUID()}`)).rejects.toThrow('NOT_FOUND');
});

test('concurrent additions stop at the limit', async ({ dataSource, buyer }) => {
  const locations = await insertLocations(dataSource, Array(MAX_FAVORITE_COUNT + 1).fill({}));

  const responses = await Promise.all(
    locations.map(({ id }) => buyer.request('PUT', `/v1/favorites/${id}`)),
  );

  expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['FAVORITE_LIMIT_REACHED']);
});
