import { expect } from 'vitest';
import { toAlmatyTime } from '../setup/api-driver.ts';
import { test } from '../setup/order-fixtures.ts';

const EMPTY_STATS = { boxesSaved: 0, moneySavedKzt: 0, kgSaved: 0 };

test('an update changes only the fields that it names', async ({ buyer }) => {
  const update = { language: 'kk', role: 'staff', notifyOnRefund: false };

  await buyer.patch('/v1/me', update);

  expect(await buyer.get('/v1/me')).toEqual({ ...buyer.user, ...update });
});

test('an empty update changes nothing', async ({ buyer }) => {
  expect(await buyer.patch('/v1/me', {})).toEqual(buyer.user);
});

test('a city id is accepted with spaces and in any letter case', async ({ buyer }) => {
  expect(await buyer.patch('/v1/me', { cityId: ' Astana ' })).toMatchObject({ cityId: 'astana' });
});

test.for(['astana', 'atlantis'])(
  'rejects the unavailable city %s',
  async (cityId, { api, buyer }) => {
    await api.backoffice.patch('/v1/backoffice/cities/astana', { active: false });

    await expect(buyer.patch('/v1/me', { cityId })).rejects.toThrow('CITY_UNAVAILABLE');
  },
);

test.for([
  { role: 'admin' },
  { cityId: null },
  { notifyOnPayment: 'false' },
  { phone: '+77071234567' },
])('rejects the update %j', async (update, { buyer }) => {
  await expect(buyer.patch('/v1/me', update)).rejects.toThrow('VALIDATION_FAILED');
});

test('statistics sum the boxes of collected orders', async ({ api, buyer, staff, offer }) => {
  await api.setClock(toAlmatyTime('19:00'));

  await api.createCollectedOrder(buyer, staff, offer);
  expect(await buyer.get('/v1/me/stats')).toEqual({
    boxesSaved: 1,
    moneySavedKzt: 2500,
    kgSaved: 1,
  });

  await api.createCollectedOrder(buyer, staff, offer, 2);
  expect(await buyer.get('/v1/me/stats')).toEqual({
    boxesSaved: 3,
    moneySavedKzt: 7500,
    kgSaved: 3,
  });
});

test("statistics exclude uncollected orders and other buyers' orders", async ({
  api,
  buyer,
  staff,
  offer,
}) => {
  await api.setClock(toAlmatyTime('19:00'));
  await api.createPaidOrder(buyer, offer);
  await api.createCollectedOrder(await api.signIn(), staff, offer);

  expect(await buyer.get('/v1/me/stats')).toEqual(EMPTY_STATS);
});

test('a later price change does not affect statistics', async ({ api, buyer, staff, offer }) => {
  await api.setClock(toAlmatyTime('19:00'));
  await api.createCollectedOrder(buyer, staff, offer);

  await staff.patch(`/v1/staff/offers/${offer.id}`, { originalPriceKzt: 9000 });

  expect(await buyer.get('/v1/me/stats')).toMatchObject({ moneySavedKzt: 2500 });
});
