import { expect, test } from 'vitest';
import { calculateDiscountPercent, calculateFee, calculateOrderTotals } from './pricing.ts';

test.for([
  [1, 100],
  [1500, 100],
  [2009, 100],
  [2010, 101],
  [3000, 150],
  [100_000_000, 5_000_000],
] as const)('the fee on %i KZT is %i KZT', ([subtotalKzt, expectedFeeKzt]) => {
  expect(calculateFee(subtotalKzt)).toBe(expectedFeeKzt);
});

test('the fee applies once to the whole order', () => {
  const items = [
    { unitPriceKzt: 500, qty: 2 },
    { unitPriceKzt: 700, qty: 1 },
  ];

  expect(calculateOrderTotals(items)).toEqual({ subtotalKzt: 1700, feeKzt: 100, totalKzt: 1800 });
});

test('a discount of 62.5% rounds down', () => {
  expect(calculateDiscountPercent(1500, 4000)).toBe(62);
});
