import fc from 'fast-check';
import { expect } from 'vitest';
import { matchesSearchQuery } from '../../shared/rules/search.ts';
import { normalizeLine } from '../../shared/rules/text.ts';
import { test as serverTest } from '../setup/test-server.ts';
import { insertLocations, insertOffers, listAllOffers } from '../setup/catalog-fixtures.ts';

const LOCATION_NAME = 'Ёлка';
const TITLES = ['Тәтті бокс', 'Круассаны', 'Пицца', 'Самса 100% мясо', 'Tom\'s "box" \\ 🥐'];

const test = serverTest.extend({
  searchTitles: async ({ api, dataSource }, use) => {
    const [location] = await insertLocations(dataSource, [{ name: LOCATION_NAME }]);
    await insertOffers(
      dataSource,
      TITLES.map((title, index) => ({ location, title, priceKzt: 100 + index })),
    );
    const buyer = await api.signIn();
    await use(async q =>
      (await listAllOffers(buyer, { q, sort: 'price' })).map(offer => offer.title),
    );
  },
});

test('every spelling of «Тәтті» finds «Тәтті бокс»', async ({ searchTitles }) => {
  expect(await searchTitles('ТӘТТІ')).toEqual(['Тәтті бокс']);
  expect(await searchTitles('татти')).toEqual(['Тәтті бокс']);
  expect(await searchTitles('tatti')).toEqual(['Тәтті бокс']);
});

test('one query can combine the location name and the title', async ({ searchTitles }) => {
  expect(await searchTitles('елка пицца')).toEqual(['Пицца']);
});

test('a typo is tolerated', async ({ searchTitles }) => {
  expect(await searchTitles('круосан')).toEqual(['Круассаны']);
});

test('an alias finds the other spelling', async ({ searchTitles }) => {
  expect(await searchTitles('pizza')).toEqual(['Пицца']);
});

test('wildcards, quotes and operators are text', async ({ searchTitles }) => {
  expect(await searchTitles('%')).toEqual(['Самса 100% мясо']);
  expect(await searchTitles('_')).toEqual([]);
  expect(await searchTitles('\'"\\')).toEqual([TITLES[4]]);
  expect(await searchTitles('пицца | самса')).toEqual([]);
});

test('the database matches the same texts as the shared matcher', async ({ searchTitles }) => {
  const fragmentArbitrary = fc
    .tuple(fc.constantFrom(...TITLES), fc.nat(6), fc.nat(10))
    .map(([title, start, length]) =>
      Array.from(title)
        .slice(start, start + length)
        .join(''),
    );
  const queryArbitrary = fc.oneof(fragmentArbitrary, fc.string(), fc.string({ unit: 'binary' }));

  await fc.assert(
    fc.asyncProperty(queryArbitrary, async query => {
      const expectedTitles = TITLES.filter(title =>
        matchesSearchQuery(`${title} ${LOCATION_NAME}`, normalizeLine(query)),
      );

      expect(await searchTitles(query)).toEqual(expectedTitles);
    }),
    { seed: 20300107, numRuns: 120 },
  );
});
