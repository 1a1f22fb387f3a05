import { expect, test } from 'vitest';
import { validateReview } from './review.ts';

test.for([1, 5])('accepts %i stars without text', stars => {
  expect(validateReview({ stars })).toEqual({});
});

test.for([0, 6, 4.5, NaN])('rejects %f stars', stars => {
  expect(validateReview({ stars })).toEqual({ stars: { code: 'OUT_OF_RANGE', min: 1, max: 5 } });
});

test('counts an emoji as one of the 500 characters', () => {
  expect(validateReview({ stars: 5, text: '😋'.repeat(500) })).toEqual({});
  expect(validateReview({ stars: 5, text: '😋'.repeat(501) })).toEqual({
    text: { code: 'TOO_LONG', max: 500 },
  });
});
