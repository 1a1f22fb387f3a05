import { parsePriceRange } from './priceRange';

test.each([
  ['', ' ', {}],
  ['1 000', '1500 ₸', { minPrice: 1000, maxPrice: 1500 }],
  ['', '1500,00', { maxPrice: 1500 }],
  ['900', '900', { minPrice: 900, maxPrice: 900 }],
])('parses the range from "%s" to "%s"', (minPrice, maxPrice, expectedRange) => {
  expect(parsePriceRange({ minPrice, maxPrice })).toEqual(expectedRange);
});

test.each([
  ['2000', '1000', { bound: 'maxPrice', reason: 'reversed' }],
  ['1500,50', '', { bound: 'minPrice', reason: { code: 'AMOUNT_NOT_WHOLE' } }],
  ['', '9'.repeat(30), { bound: 'maxPrice', reason: { code: 'OUT_OF_RANGE' } }],
])('rejects the range from "%s" to "%s"', (minPrice, maxPrice, expectedError) => {
  expect(parsePriceRange({ minPrice, maxPrice }).error).toMatchObject(expectedError);
});
