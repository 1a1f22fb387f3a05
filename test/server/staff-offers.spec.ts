import { expect } from 'vitest';
import { buildLocationInput, buildOfferInput, toAlmatyTime } from '../setup/api-driver.ts';
import { getIds, listAllOffers, test as catalogTest } from '../setup/catalog-fixtures.ts';
import { uploadPhoto } from '../setup/test-photos.ts';

const test = catalogTest.extend({
  offer: async ({ api, staff }, use) => use(await api.publishOffer(staff)),
  offerPath: ({ offer }, use) => use(`/v1/staff/offers/${offer.id}`),
});

test('a new offer is a draft that buyers cannot open', async ({ staff, buyer }) => {
  const draft = await staff.post('/v1/staff/offers', buildOfferInput());

  expect(draft).toMatchObject({ ...buildOfferInput(), status: 'draft', stockRemaining: 3 });
  await expect(buyer.get(`/v1/offers/${draft.id}`)).rejects.toThrow('NOT_FOUND');
});

test('a pending location can save a draft but not publish it', async ({ api }) => {
  const owner = await api.signIn({ role: 'staff' });
  await owner.post('/v1/staff/location', buildLocationInput());

  const { id } = await owner.post('/v1/staff/offers', buildOfferInput());

  await expect(owner.post(`/v1/staff/offers/${id}/publish`)).rejects.toThrow('LOCATION_NOT_ACTIVE');
});

test('a price above the original price is rejected', async ({ staff }) => {
  const { body } = await staff.request('POST', '/v1/staff/offers', {
    body: buildOfferInput({ priceKzt: 5000 }),
  });

  expect(body.details.fields).toEqual({ priceKzt: { code: 'PRICE_NOT_BELOW_ORIGINAL' } });
});

test('a draft whose window has ended cannot be published', async ({ api, staff }) => {
  const { id } = await staff.post('/v1/staff/offers', buildOfferInput());

  await api.setClock(toAlmatyTime('20:00'));

  await expect(staff.post(`/v1/staff/offers/${id}/publish`)).rejects.toThrow('PICKUP_END_IN_PAST');
});

test('a draft cannot be paused', async ({ staff }) => {
  const { id } = await staff.post('/v1/staff/offers', buildOfferInput());

  await expect(staff.post(`/v1/staff/offers/${id}/pause`)).rejects.toThrow('OFFER_STATE_CONFLICT');
});

test('an edit keeps the fields that it omits', async ({ staff, offerPath }) => {
  await staff.patch(offerPath, { diets: ['halal'] });
  await staff.patch(offerPath, { priceKzt: 1200 });

  expect(await staff.get(offerPath)).toMatchObject({
    ...buildOfferInput(),
    diets: ['halal'],
    priceKzt: 1200,
    status: 'live',
  });
});

test('an edit is validated together with the saved fields', async ({ staff, offerPath }) => {
  await expect(staff.patch(offerPath, { originalPriceKzt: 1000 })).rejects.toThrow(
    'PRICE_NOT_BELOW_ORIGINAL',
  );
});

test('search finds an offer by its edited title', async ({ staff, buyer, offerPath }) => {
  const { id } = await staff.patch(offerPath, { title: 'Самса' });

  expect(getIds(await listAllOffers(buyer, { q: 'samsa' }))).toEqual([id]);
});

test('an offer keeps the order of its photos', async ({ staff, offerPath }) => {
  const photos = [await uploadPhoto(staff), await uploadPhoto(staff)];

  await staff.patch(offerPath, { photos });

  expect((await staff.get(offerPath)).photos).toEqual(photos);
});

test('an upload of another user is rejected', async ({ api, staff, offerPath }) => {
  const photos = [await uploadPhoto(await api.createStaff())];

  await expect(staff.patch(offerPath, { photos })).rejects.toThrow('PHOTO_NOT_FOUND');
});

test('a support photo is rejected', async ({ api, staff }) => {
  const photos = [await uploadPhoto(staff, 'support')];

  await expect(api.publishOffer(staff, { photos })).rejects.toThrow('PHOTO_NOT_FOUND');
});

test('a running offer can be paused', async ({ api, staff, buyer, offerPath }) => {
  await api.setClock(toAlmatyTime('19:55'));

  expect((await staff.post(`${offerPath}/pause`)).status).toBe('paused');
  expect(await listAllOffers(buyer)).toEqual([]);
});

test('publishing resumes a paused offer', async ({ api, staff, buyer, offerPath }) => {
  await staff.post(`${offerPath}/pause`);
  await api.setClock(toAlmatyTime('19:55'));

  const { id } = await staff.post(`${offerPath}/publish`);

  expect(getIds(await listAllOffers(buyer))).toEqual([id]);
});

test('an offer resumed without stock is sold out', async ({
  api,
  staff,
  buyer,
  offer,
  offerPath,
}) => {
  await api.createReservedOrder(buyer, offer, 3);
  await staff.post(`${offerPath}/pause`);

  expect((await staff.post(`${offerPath}/publish`)).status).toBe('sold_out');
});

test('a stock edit on a running offer moves the remaining stock by the difference', async ({
  api,
  staff,
  buyer,
  offer,
  offerPath,
}) => {
  await api.setClock(toAlmatyTime('19:30'));
  await api.createReservedOrder(buyer, offer, 2);

  expect((await staff.patch(offerPath, { stockTotal: 10 })).stockRemaining).toBe(8);
});

test('the stock cannot go below what is sold', async ({ api, staff, buyer, offer, offerPath }) => {
  await api.createReservedOrder(buyer, offer, 2);

  const { body } = await staff.request('PATCH', offerPath, { body: { stockTotal: 1 } });

  expect(body).toMatchObject({ code: 'STOCK_BELOW_SOLD', details: { soldCount: 2 } });
});

test('reducing the stock to what is sold sells the offer out', async ({
  api,
  staff,
  buyer,
  offer,
  offerPath,
}) => {
  await api.createReservedOrder(buyer, offer, 2);

  expect((await staff.patch(offerPath, { stockTotal: 2 })).status).toBe('sold_out');
});

test('added stock relists a sold-out offer', async ({ api, staff, buyer, offer, offerPath }) => {
  await api.createReservedOrder(buyer, offer, 3);

  await staff.patch(offerPath, { stockTotal: 4 });

  expect(await listAllOffers(buyer)).toMatchObject([{ id: offer.id, stockRemaining: 1 }]);
});

test('added stock does not resume a paused offer', async ({ staff, offerPath }) => {
  await staff.post(`${offerPath}/pause`);

  expect((await staff.patch(offerPath, { stockTotal: 4 })).status).toBe('paused');
});

test('stock edits concurrent with orders lose no reservation', async ({
  api,
  staff,
  offer,
  offerPath,
}) => {
  await staff.patch(offerPath, { stockTotal: 20 });
  const buyers = await Promise.all(Array.from({ length: 12 }, () => api.signIn()));

  await Promise.all(
    buyers.flatMap((buyer, index) => [
      api.createReservedOrder(buyer, offer),
      staff.patch(offerPath, { stockTotal: 21 + index }),
    ]),
  );

  const { stockTotal, stockRemaining } = await staff.get(offerPath);
  expect(stockTotal - stockRemaining).toBe(12);
});

test('an offer with an active order cannot be deleted', async ({
  api,
  staff,
  buyer,
  offer,
  offerPath,
}) => {
  await api.createReservedOrder(buyer, offer);

  await expect(staff.delete(offerPath)).rejects.toThrow('OFFER_HAS_ACTIVE_ORDERS');
});

test('an active order for another offer does not block deletion', async ({
  api,
  staff,
  buyer,
  offer,
  offerPath,
}) => {
  await api.createReservedOrder(buyer, await api.publishOffer(staff));

  await staff.delete(offerPath);

  await expect(buyer.get(`/v1/offers/${offer.id}`)).rejects.toThrow('NOT_FOUND');
});

test('deleting an offer leaves its collected order unchanged', async ({
  api,
  staff,
  buyer,
  offer,
  offerPath,
}) => {
  await api.setClock(toAlmatyTime('19:10'));
  const order = await api.createCollectedOrder(buyer, staff, offer);

  await staff.delete(offerPath);

  expect(await buyer.get(`/v1/orders/${order.id}`)).toEqual(order);
});

test('of a concurrent order and deletion, exactly one succeeds', async ({ api, staff }) => {
  for (let attempt = 0; attempt < 8; attempt += 1) {
    const [buyer, offer] = await Promise.all([api.signIn(), api.publishOffer(staff)]);

    const results = await Promise.allSettled([
      api.createReservedOrder(buyer, offer),
      staff.delete(`/v1/staff/offers/${offer.id}`),
    ]);

    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  }
});

test('an ended offer is read-only before the expiry job runs', async ({
  ports,
  staff,
  offerPath,
}) => {
  ports.clock.setTime(new Date(toAlmatyTime('20:00')));

  await expect(staff.patch(offerPath, { pickupEnd: toAlmatyTime('22:00') })).rejects.toThrow(
    'OFFER_STATE_CONFLICT',
  );
});

test('the expiry job expires only published offers that have ended', async ({
  api,
  dataSource,
  staff,
  offer,
}) => {
  await staff.post('/v1/staff/offers', buildOfferInput());
  await api.publishOffer(staff, { pickupEnd: toAlmatyTime('21:00') });

  await api.setClock(toAlmatyTime('20:00'));

  expect(await dataSource.query(`SELECT id FROM offers WHERE status = 'expired'`)).toEqual([
    { id: offer.id },
  ]);
});

test('the list pages through own offers, latest window first', async ({ api, staff, offer }) => {
  const laterOffer = await api.publishOffer(staff, { pickupEnd: toAlmatyTime('21:00') });
  await api.publishOffer(await api.createStaff());

  const firstPage = await staff.get('/v1/staff/offers?limit=1');
  const lastPage = await staff.get(`/v1/staff/offers?limit=1&cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toEqual([laterOffer]);
  expect(lastPage).toEqual({ items: [offer], nextCursor: null });
});

test('an offer of another location is NOT_FOUND', async ({ api, offerPath }) => {
  const otherStaff = await api.createStaff();

  await expect(otherStaff.get(offerPath)).rejects.toThrow('NOT_FOUND');
  await expect(otherStaff.patch(offerPath, { stockTotal: 9 })).rejects.toThrow('NOT_FOUND');
  await expect(otherStaff.post(`${offerPath}/publish`)).rejects.toThrow('NOT_FOUND');
  await expect(otherStaff.post(`${offerPath}/pause`)).rejects.toThrow('NOT_FOUND');
  await expect(otherStaff.delete(offerPath)).rejects.toThrow('NOT_FOUND');
});
