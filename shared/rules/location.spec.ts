import { expect, test } from 'vitest';
import type { LocationInput } from '../contract/locations.ts';
import { requiresReapproval, validateLocation } from './location.ts';

const CITY_CENTER = { lat: 43.245, lon: 76.93 };
const LOCATION: LocationInput = {
  cityId: 'almaty',
  name: 'Тәтті нан',
  category: 'bakery',
  address: 'Абая, 10',
  lat: 43.24,
  lon: 76.95,
  pickupNote: '',
};

test.for([
  [{}, {}],
  [{ name: '  ' }, { name: { code: 'REQUIRED' } }],
  [{ address: 'А' }, { address: { code: 'TOO_SHORT', min: 3 } }],
  [{ lat: 51.14 }, { lat: { code: 'POINT_OUTSIDE_CITY' } }],
])('a location with %j has the errors %j', ([overrides, expectedErrors]) => {
  expect(validateLocation({ ...LOCATION, ...overrides }, CITY_CENTER)).toEqual(expectedErrors);
});

test.for([{ name: 'Дәмді' }, { address: 'Достык, 100' }, { cityId: 'konayev' }, { lat: 43.25 }])(
  'the edit %j requires reapproval',
  edit => {
    expect(requiresReapproval(LOCATION, { ...LOCATION, ...edit })).toBe(true);
  },
);

test.for([{ name: ' Тәтті  нан ' }, { lat: 43.2405 }, { pickupNote: 'У кассы' }])(
  'the edit %j requires no reapproval',
  edit => {
    expect(requiresReapproval(LOCATION, { ...LOCATION, ...edit })).toBe(false);
  },
);
