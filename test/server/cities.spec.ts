import { describe, expect } from 'vitest';
import { matchesSearchQuery } from '../../shared/rules/search.ts';
import { buildOfferInput } from '../setup/api-driver.ts';
import { test } from '../setup/test-server.ts';
import { getIds, listAllOffers } from '../setup/catalog-fixtures.ts';

const ASTANA_ADDRESS = '178.89.13.10';
const SHYMKENT_ADDRESS = '2.132.212.10';
const RURAL_ADDRESS = '5.59.40.10';

async function getSuggestedCity(api, forwardedFor) {
  const headers = { 'x-forwarded-for': forwardedFor };
  const { body } = await api.anonymous.request('GET', '/v1/cities/suggestion', { headers });
  return body.city;
}

function deactivateCity(api, cityId) {
  return api.backoffice.patch(`/v1/backoffice/cities/${cityId}`, { active: false });
}

test('the list has the 20 cities in one page', async ({ api }) => {
  const { items, nextCursor } = await api.anonymous.get('/v1/cities');

  expect(items).toHaveLength(20);
  expect(nextCursor).toBeNull();
  expect(items[0]).toEqual({
    id: 'almaty',
    names: { ru: 'Алматы', kk: 'Алматы', en: 'Almaty' },
    aliases: ['Алма-Ата', 'Алмата', 'Alma-Ata'],
    lat: 43.245,
    lon: 76.93,
    timezone: 'Asia/Almaty',
    utcOffsetMinutes: 300,
    active: true,
    liveOfferCount: 0,
  });
});

test('every name and alias of a city matches that city alone', async ({ api }) => {
  const { items: cities } = await api.anonymous.get('/v1/cities');
  const getNames = city => [...Object.values(city.names), ...city.aliases];
  const searchCities = query =>
    cities.filter(city => matchesSearchQuery(getNames(city).join(' '), query));

  for (const city of cities) {
    expect(new Set(getIds(getNames(city).flatMap(searchCities)))).toEqual(new Set([city.id]));
  }
});

test('a city counts only its offers that are on sale', async ({ api }) => {
  const staff = await api.createStaff();
  await api.publishOffer(staff);
  await staff.post('/v1/staff/offers', buildOfferInput());

  const { items } = await api.anonymous.get('/v1/cities');

  expect(items.slice(0, 2)).toMatchObject([
    { id: 'almaty', liveOfferCount: 1 },
    { id: 'astana', liveOfferCount: 0 },
  ]);
});

test('without a trusted proxy, the suggestion ignores X-Forwarded-For', async ({ api }) => {
  expect(await getSuggestedCity(api, ASTANA_ADDRESS)).toMatchObject({ id: 'almaty' });
});

describe('behind one proxy', () => {
  test.override({ environment: { TRUST_PROXY: '1' } });

  test('the suggestion uses the address that the proxy appended', async ({ api }) => {
    const city = await getSuggestedCity(api, `${SHYMKENT_ADDRESS}, ${ASTANA_ADDRESS}`);

    expect(city.id).toBe('astana');
  });

  test('an address far from every city gets no suggestion', async ({ api }) => {
    expect(await getSuggestedCity(api, RURAL_ADDRESS)).toBeNull();
  });

  test('an inactive city is not suggested', async ({ api }) => {
    await deactivateCity(api, 'astana');

    expect(await getSuggestedCity(api, ASTANA_ADDRESS)).toBeNull();
  });
});

test('an inactive city is not listed', async ({ api }) => {
  await deactivateCity(api, 'almaty');

  expect(getIds((await api.anonymous.get('/v1/cities')).items)).not.toContain('almaty');
});

test('an inactive city shows no offers', async ({ api }) => {
  const offer = await api.publishOffer(await api.createStaff());
  const buyer = await api.signIn();

  await deactivateCity(api, 'almaty');

  expect(await listAllOffers(buyer)).toEqual([]);
  expect((await buyer.request('GET', `/v1/offers/${offer.id}`)).status).toBe(404);
});

test('an offer cannot be published in an inactive city', async ({ api }) => {
  const staff = await api.createStaff();

  await deactivateCity(api, 'almaty');

  await expect(api.publishOffer(staff)).rejects.toThrow('CITY_UNAVAILABLE');
});

test('an offer in an inactive city cannot be ordered', async ({ api }) => {
  const offer = await api.publishOffer(await api.createStaff());
  const buyer = await api.signIn();

  await deactivateCity(api, 'almaty');

  await expect(api.createReservedOrder(buyer, offer)).rejects.toThrow('OFFER_UNAVAILABLE');
});

test('updating an unknown city returns NOT_FOUND', async ({ api }) => {
  await expect(deactivateCity(api, 'atlantis')).rejects.toThrow('NOT_FOUND');
});
