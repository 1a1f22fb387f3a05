import { expect, test } from 'vitest';
import type { Offer } from '../contract/offers.ts';
import { getMaxOrderQty, isOfferOrderable, validateOffer } from './offer.ts';

const NOW_MS = Date.parse('2030-01-07T07:00:00Z');
const OFFER: Offer = {
  id: 'offer-id',
  locationId: 'location-id',
  title: 'Тәтті бокс',
  description: '',
  contentsCategory: 'bakery',
  priceKzt: 1500,
  originalPriceKzt: 4000,
  stockTotal: 3,
  stockRemaining: 3,
  pickupStart: '2030-01-07T06:00:00Z',
  pickupEnd: '2030-01-07T15:00:00Z',
  utcOffsetMinutes: 300,
  terms: '',
  photos: [],
  diets: [],
  allergenNote: '',
  status: 'live',
  updatedAt: '2030-01-07T06:00:00Z',
};

test.for([
  { priceKzt: 3999 },
  { stockTotal: 1 },
  { stockTotal: 50 },
  { title: 'Нан' },
  { title: '🥐'.repeat(60) },
  { pickupEnd: '2030-01-08T07:00:00Z' },
])('an offer with %j is valid', overrides => {
  expect(validateOffer({ ...OFFER, ...overrides }, NOW_MS)).toEqual({});
});

test.for([
  ['priceKzt', 'OUT_OF_RANGE', 0],
  ['priceKzt', 'OUT_OF_RANGE', 1500.5],
  ['priceKzt', 'PRICE_NOT_BELOW_ORIGINAL', 4000],
  ['stockTotal', 'OUT_OF_RANGE', 0],
  ['stockTotal', 'OUT_OF_RANGE', 51],
  ['title', 'TOO_SHORT', ' Ас '],
  ['title', 'TOO_LONG', 'а'.repeat(61)],
  ['description', 'TOO_LONG', 'а'.repeat(1001)],
  ['photos', 'TOO_MANY_ITEMS', ['a', 'b', 'c', 'd']],
  ['pickupEnd', 'PICKUP_END_NOT_AFTER_START', '2030-01-07T06:00:00Z'],
  ['pickupEnd', 'PICKUP_END_IN_PAST', '2030-01-07T07:00:00Z'],
  ['pickupEnd', 'PICKUP_END_TOO_FAR', '2030-01-08T07:00:01Z'],
] as const)('%s is rejected with %s', ([field, code, value]) => {
  expect(validateOffer({ ...OFFER, [field]: value }, NOW_MS)[field]?.code).toBe(code);
});

test('a stock that cancellations reduced to 0 is valid while it is unchanged', () => {
  expect(validateOffer({ ...OFFER, stockTotal: 0 }, NOW_MS, 0)).toEqual({});
});

test('an offer is orderable until its window ends', () => {
  const endMs = Date.parse(OFFER.pickupEnd);

  expect(isOfferOrderable(OFFER, endMs - 1)).toBe(true);
  expect(isOfferOrderable(OFFER, endMs)).toBe(false);
});

test('the order quantity is limited by the stock and by 5', () => {
  expect(getMaxOrderQty({ stockRemaining: 3 })).toBe(3);
  expect(getMaxOrderQty({ stockRemaining: 6 })).toBe(5);
});
