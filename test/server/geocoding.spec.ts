import { describe, expect } from 'vitest';
import { NominatimConfig } from '../../server/src/adapters/nominatim/nominatim-config.ts';
import { createNominatimGeocoder } from '../../server/src/adapters/nominatim/nominatim-geocoder.ts';
import { parseEnvironment } from '../../server/src/config/parse-environment.ts';
import { NominatimSimulator } from '../setup/nominatim-simulator.ts';
import { test as serverTest } from '../setup/test-server.ts';

const UNAVAILABLE = { status: 503, body: { code: 'GEOCODER_UNAVAILABLE' } };
const ABAY_10 = { address: 'проспект Абая, 10', lat: 43.2425, lon: 76.9496 };

function createGeocoder(environment) {
  return createNominatimGeocoder(parseEnvironment(NominatimConfig, environment));
}

function requestGeocode(staff, query) {
  return staff.request(
    'GET',
    `/v1/staff/geocode?${new URLSearchParams({ cityId: 'almaty', ...query })}`,
  );
}

const test = serverTest.extend({
  nominatim: async ({}, use) => {
    const nominatim = await new NominatimSimulator().start();
    await use(nominatim);
    await nominatim.close();
  },
  ports: ({ ports, nominatim, environment }, use) =>
    use({ ...ports, geocoder: createGeocoder({ ...nominatim.environment, ...environment }) }),
  staff: async ({ api }, use) => use(await api.signIn({ role: 'staff', language: 'kk' })),
});

test('a search returns only addresses inside the city', async ({ staff }) => {
  const { body } = await requestGeocode(staff, { q: ' Абая ' });

  expect(body).toEqual({ items: [ABAY_10], nextCursor: null });
});

test.for([
  ['Самал-2 111', ['Самал-2, 111']],
  ['базар', ['Зелёный базар, Жибек жолы, 53']],
  ['Достык', ['проспект Достык']],
  ['Медеу', ['Медеу, Алматы, Казахстан']],
  ['Unknown', []],
])('a search for %s returns %j', async ([q, expectedAddresses], { staff }) => {
  const { body } = await requestGeocode(staff, { q });

  expect(body.items.map(item => item.address)).toEqual(expectedAddresses);
});

test("a search is bounded and uses the user's language", async ({ staff, nominatim }) => {
  await requestGeocode(staff, { q: 'Абая&bounded=0' });

  expect(nominatim.requests).toMatchObject([
    {
      query: { q: 'Абая&bounded=0', bounded: '1', countrycodes: 'kz', 'accept-language': 'kk' },
      headers: { 'user-agent': 'Nesibe' },
    },
  ]);
});

test.for([
  ['near a house', { lat: 43.2426, lon: 76.9497 }, [ABAY_10]],
  ['without an address', { lat: 43.1, lon: 76.8 }, []],
  ['in another city', { lat: 51.1677, lon: 71.4102 }, []],
])('reverse geocodes a point %s', async ([, point, expectedItems], { staff }) => {
  const { body } = await requestGeocode(staff, point);

  expect(body.items).toEqual(expectedItems);
});

test.for([{}, { lat: 43.2 }, { lat: 91, lon: 76 }, { lat: 'x', lon: 76 }, { q: 'a'.repeat(201) }])(
  'rejects the query %j',
  async (query, { staff }) => {
    expect(await requestGeocode(staff, query)).toMatchObject({
      body: { code: 'VALIDATION_FAILED' },
    });
  },
);

test.for([
  { status: 503, body: 'Unavailable' },
  { status: 400, body: { error: { code: 400, message: 'Bad request' } } },
  { status: 200, body: '<html></html>' },
])('reports the response %j as unavailable', async (response, { staff, nominatim }) => {
  nominatim.forcedResponse = response;

  expect(await requestGeocode(staff, { q: 'Абая' })).toMatchObject(UNAVAILABLE);
});

test('the adapter fails after its timeout', async ({ nominatim }) => {
  nominatim.forcedResponse = 'timeout';
  const geocoder = createGeocoder({ ...nominatim.environment, NOMINATIM_TIMEOUT_MS: '50' });

  await expect(geocoder.findNearestAddress(ABAY_10, 'ru')).rejects.toThrow('timeout');
});

describe('without NOMINATIM_URL', () => {
  test.override({ environment: { NOMINATIM_URL: '' } });

  test('address search is unavailable', async ({ staff }) => {
    expect(await requestGeocode(staff, { q: 'Абая' })).toMatchObject(UNAVAILABLE);
  });
});
