import { expect } from 'vitest';
import { buildLocationInput } from '../setup/api-driver.ts';
import { test } from '../setup/test-server.ts';
import { buildCatalogUrl, getIds, listAllOffers } from '../setup/catalog-fixtures.ts';
import { uploadPhoto } from '../setup/test-photos.ts';

const STAFF_LOCATION_PATH = '/v1/staff/location';

function setLocationStatus(api, staff, status) {
  return api.backoffice.patch(`/v1/backoffice/locations/${staff.location.id}`, { status });
}

test('an account without a location gets NOT_FOUND', async ({ api }) => {
  const staff = await api.signIn({ role: 'staff' });

  await expect(staff.get(STAFF_LOCATION_PATH)).rejects.toThrow('NOT_FOUND');
});

test('a new location is pending', async ({ api }) => {
  const staff = await api.signIn({ role: 'staff' });

  const location = await staff.post(STAFF_LOCATION_PATH, buildLocationInput());

  expect(location).toMatchObject({ ...buildLocationInput(), status: 'pending' });
});

test('concurrent requests create one location per account', async ({ api }) => {
  const staff = await api.signIn({ role: 'staff' });
  const createLocation = () =>
    staff.request('POST', STAFF_LOCATION_PATH, { body: buildLocationInput() });

  const responses = await Promise.all([createLocation(), createLocation()]);

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});

test('a point far outside the city is rejected', async ({ api }) => {
  await expect(api.createStaff({ lat: 51.14, lon: 71.43 })).rejects.toThrow('POINT_OUTSIDE_CITY');
});

test.for([{ status: 'active' }, { ratingAvg: 5 }, { name: null }])(
  'the edit %j is rejected',
  async (edit, { api }) => {
    const staff = await api.createStaff();

    await expect(staff.patch(STAFF_LOCATION_PATH, edit)).rejects.toThrow('VALIDATION_FAILED');
  },
);

test('a support photo is rejected', async ({ api }) => {
  const staff = await api.createStaff();
  const photoUrl = await uploadPhoto(staff, 'support');

  await expect(staff.patch(STAFF_LOCATION_PATH, { photoUrl })).rejects.toThrow('PHOTO_NOT_FOUND');
});

test('a new address returns an active location to pending', async ({ api }) => {
  const staff = await api.createStaff();

  const location = await staff.patch(STAFF_LOCATION_PATH, { address: 'пр. Достык, 100' });

  expect(location).toMatchObject({ address: 'пр. Достык, 100', status: 'pending' });
});

test('a new pickup note keeps the location active', async ({ api }) => {
  const staff = await api.createStaff();

  const location = await staff.patch(
    STAFF_LOCATION_PATH,
    buildLocationInput({ pickupNote: 'Окно 2' }),
  );

  expect(location).toMatchObject({ pickupNote: 'Окно 2', status: 'active' });
});

test('a new name does not lift a suspension', async ({ api }) => {
  const staff = await api.createStaff();
  await setLocationStatus(api, staff, 'suspended');

  expect((await staff.patch(STAFF_LOCATION_PATH, { name: 'Дәмді' })).status).toBe('suspended');
});

test('the name cannot change while an order is active', async ({ api }) => {
  const staff = await api.createStaff();
  await api.createReservedOrder(await api.signIn(), await api.publishOffer(staff));

  await expect(staff.patch(STAFF_LOCATION_PATH, { name: 'Дәмді' })).rejects.toThrow(
    'LOCATION_HAS_ACTIVE_ORDERS',
  );
});

test('offers move to the new city with their location', async ({ api }) => {
  const staff = await api.createStaff();
  const offer = await api.publishOffer(staff);

  await staff.patch(STAFF_LOCATION_PATH, { cityId: 'astana', lat: 51.14, lon: 71.43 });
  await setLocationStatus(api, staff, 'active');

  expect(await listAllOffers(staff, { cityId: 'almaty' })).toEqual([]);
  expect(getIds(await listAllOffers(staff, { cityId: 'astana' }))).toEqual([offer.id]);
});

test('after a rename, search finds the offers by the new name only', async ({ api }) => {
  const staff = await api.createStaff({ name: 'Жұлдыз' });
  const offer = await api.publishOffer(staff);

  await staff.patch(STAFF_LOCATION_PATH, { name: 'Дастархан' });
  await setLocationStatus(api, staff, 'active');

  expect(await listAllOffers(staff, { q: 'Жұлдыз' })).toEqual([]);
  expect(getIds(await listAllOffers(staff, { q: 'Дастархан' }))).toEqual([offer.id]);
});

test('the location page has the public fields only', async ({ api }) => {
  const staff = await api.createStaff();
  await api.publishOffer(staff);
  const buyer = await api.signIn();

  expect(await buyer.get(`/v1/locations/${staff.location.id}`)).toEqual({
    ...buildLocationInput(),
    id: staff.location.id,
    photoUrl: null,
    status: 'active',
    liveOfferCount: 1,
    utcOffsetMinutes: 300,
    ratingAvg: 0,
    ratingCount: 0,
    ratingHistogram: { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 },
  });
});

test.for(['pending', 'suspended'])(
  'a %s location is hidden from buyers',
  async (status, { api }) => {
    const staff = await api.createStaff();
    const offer = await api.publishOffer(staff);
    const buyer = await api.signIn();

    await setLocationStatus(api, staff, status);

    await expect(buyer.get(`/v1/locations/${offer.locationId}`)).rejects.toThrow('NOT_FOUND');
    await expect(buyer.get(`/v1/locations/${offer.locationId}/offers`)).rejects.toThrow(
      'NOT_FOUND',
    );
    await expect(buyer.get(`/v1/offers/${offer.id}`)).rejects.toThrow('NOT_FOUND');
    expect((await buyer.get(buildCatalogUrl('/v1/locations', { q: 'нан' }))).items).toEqual([]);
  },
);

test('search finds a location of the city that has no offers', async ({ api }) => {
  const { location } = await api.createStaff({ name: 'Жұлдыз' });
  await api.createStaff({ name: 'Дастархан' });
  await api.createStaff({ name: 'Жұлдыз', cityId: 'astana', lat: 51.14, lon: 71.43 });
  const buyer = await api.signIn();

  const { items } = await buyer.get(buildCatalogUrl('/v1/locations', { q: 'juldyz' }));

  expect(items).toMatchObject([{ id: location.id, liveOfferCount: 0 }]);
});

test('the back office lists pending locations with the phone of the owner', async ({ api }) => {
  await api.createStaff();
  const staff = await api.signIn({ role: 'staff' });
  const { id } = await staff.post(STAFF_LOCATION_PATH, buildLocationInput());

  const { items } = await api.backoffice.get('/v1/backoffice/locations?status=pending');

  expect(items).toMatchObject([{ id, ownerPhone: staff.user.phone }]);
});

test('the back office cannot reactivate the location of a deleted account', async ({ api }) => {
  const staff = await api.createStaff();
  await staff.post('/v1/me/deletion');

  await expect(setLocationStatus(api, staff, 'active')).rejects.toThrow('status (INVALID)');
});
