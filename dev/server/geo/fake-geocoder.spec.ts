import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../../shared/contract/common.ts';
import { calculateDistanceKm } from '../../../shared/rules/geo.ts';
import { ALMATY_STREETS } from '../../geography/almaty-streets.ts';
import { ASTANA_STREETS } from '../../geography/astana-streets.ts';
import { FakeGeocoder } from './fake-geocoder.ts';

const ALMATY_CENTER = { lat: 43.245, lon: 76.93 };
const ASTANA_CENTER = { lat: 51.14, lon: 71.43 };
const SHYMKENT_CENTER = { lat: 42.31, lon: 69.6 };
const ABAY_MONUMENT = { lat: 43.243, lon: 76.958 };
const geocoder = new FakeGeocoder();

function searchAlmaty(query: string, language = 'ru') {
  return geocoder.searchAddresses(query, ALMATY_CENTER, language);
}

describe('searchAddresses', () => {
  test.for([
    ['Abay 10', 'пр. Абая, 10'],
    ['абая, 10', 'пр. Абая, 10'],
    ['10 Abai Avenue', 'пр. Абая, 10'],
    ['г. Алматы, пр-т Абая, д. 10', 'пр. Абая, 10'],
    ['Достық 100', 'пр. Достык, 100'],
    ['  ТОЛЕ БИ 59а', 'ул. Толе би, 59а'],
    ['улица Гоголя 20/1', 'ул. Гоголя, 20/1'],
    ['Сейфуллина 617', 'пр. Сейфуллина, 617'],
    ['розыб', 'ул. Розыбакиева'],
  ])('resolves "%s" to "%s"', async ([query, address]) => {
    expect(await searchAlmaty(query)).toMatchObject([{ address }]);
  });

  test.for(['', '10', 'улица', 'Несуществующая 5', 'Абая 0'])(
    'finds nothing for "%s"',
    async query => {
      expect(await searchAlmaty(query)).toEqual([]);
    },
  );

  test.for(LANGUAGES)('finds every street by its name in %s', async language => {
    for (const [streets, center] of [
      [ALMATY_STREETS, ALMATY_CENTER],
      [ASTANA_STREETS, ASTANA_CENTER],
    ]) {
      for (const { names } of streets) {
        const address = `${names[language]}, 5`;
        const results = await geocoder.searchAddresses(address, center, language);
        expect(results.map(result => result.address)).toContain(address);
      }
    }
  });

  test('places low numbers at the start of the street', async () => {
    const [result] = await searchAlmaty('Abay 10');
    expect(calculateDistanceKm(result, ABAY_MONUMENT)).toBeLessThan(0.5);
  });

  test('searches the streets of the given city', async () => {
    const [result] = await geocoder.searchAddresses('Abay 10', ASTANA_CENTER, 'en');
    expect(calculateDistanceKm(result, ASTANA_CENTER)).toBeLessThan(5);
  });

  test('finds nothing in a city without a schematic', async () => {
    expect(await geocoder.searchAddresses('Abay 10', SHYMKENT_CENTER, 'en')).toEqual([]);
  });
});

describe('findNearestAddress', () => {
  test('is the inverse of searchAddresses', async () => {
    const [result] = await searchAlmaty('Dostyk 100', 'kk');
    expect(await geocoder.findNearestAddress(result, 'kk')).toEqual(result);
  });

  test('returns null far from every street', async () => {
    expect(await geocoder.findNearestAddress({ lat: 43.1, lon: 77.05 }, 'ru')).toBeNull();
  });
});
