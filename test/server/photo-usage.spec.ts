import { expect } from 'vitest';
import { PhotosService } from '../../server/src/photos/photos.service.ts';
import { toAlmatyTime } from '../setup/api-driver.ts';
import { test } from '../setup/order-fixtures.ts';
import { uploadPhoto } from '../setup/test-photos.ts';

/** Runs the clean-up job `dayOffset` days after the test date, then requests the photo. */
async function isPhotoKept(api, url, dayOffset = 8) {
  await api.setClock(toAlmatyTime('12:00', dayOffset));
  const { status } = await api.backoffice.request('GET', url);
  return status === 200;
}

test('an unused upload is deleted after 7 days', async ({ api, staff }) => {
  const url = await uploadPhoto(staff);

  expect(await isPhotoKept(api, url, 6)).toBe(true);
  expect(await isPhotoKept(api, url, 8)).toBe(false);
});

test("an expired offer's photo is kept", async ({ api, staff }) => {
  const url = await uploadPhoto(staff);
  await api.publishOffer(staff, { photos: [url] });

  expect(await isPhotoKept(api, url)).toBe(true);
});

test("a support message's photo is kept", async ({ api, buyer }) => {
  const photoUrl = await uploadPhoto(buyer, 'support');
  await buyer.post('/v1/support/threads', { text: 'Spoiled', photoUrl });

  expect(await isPhotoKept(api, photoUrl)).toBe(true);
});

test("a paid order's photo is kept after the offer drops it", async ({ api, buyer, staff }) => {
  const url = await uploadPhoto(staff);
  const offer = await api.publishOffer(staff, { photos: [url] });
  await api.createPaidOrder(buyer, offer);
  await staff.patch(`/v1/staff/offers/${offer.id}`, { photos: [] });

  expect(await isPhotoKept(api, url)).toBe(true);
});

test("a location's photo is kept until it is removed", async ({ api, staff }) => {
  const photoUrl = await uploadPhoto(staff, 'location');
  await staff.patch('/v1/staff/location', { photoUrl });
  expect(await isPhotoKept(api, photoUrl)).toBe(true);

  await staff.patch('/v1/staff/location', { photoUrl: null });

  expect(await isPhotoKept(api, photoUrl, 39)).toBe(false);
});

test('a photo that a transaction is attaching is kept', async ({
  api,
  staff,
  server,
  dataSource,
}) => {
  const url = await uploadPhoto(staff);

  const isKept = await dataSource.transaction(async manager => {
    await server.app.get(PhotosService).assertOwnedPhotos(manager, staff.user.id, [url], 'offer');
    return isPhotoKept(api, url);
  });

  expect(isKept).toBe(true);
});

test.for([
  ["another user's upload", (_staff, buyer) => uploadPhoto(buyer)],
  ['a private support photo', staff => uploadPhoto(staff, 'support')],
  ['an external URL', async staff => `https://photos.example${await uploadPhoto(staff)}`],
  ['a malformed id', () => '/v1/photos/1'],
])('an offer cannot use %s', async ([, getUrl], { api, staff, buyer }) => {
  const photos = [await getUrl(staff, buyer)];

  await expect(api.publishOffer(staff, { photos })).rejects.toThrow('PHOTO_NOT_FOUND');
});
