import { expect, test } from 'vitest';
import { hasFieldErrors, validateTextLength } from './validation.ts';

test.for([
  { text: ' \n', expected: { code: 'REQUIRED' } },
  { text: ' a ', expected: { code: 'TOO_SHORT', min: 2 } },
  { text: 'ab', expected: undefined },
  { text: 'a\r\nb', expected: undefined },
  { text: 'abcd', expected: { code: 'TOO_LONG', max: 3 } },
])('validates the stored length of $text', ({ text, expected }) => {
  expect(validateTextLength(text, { min: 2, max: 3 })).toEqual(expected);
});

test('hasFieldErrors ignores undefined entries', () => {
  expect(hasFieldErrors({ text: undefined })).toBe(false);
  expect(hasFieldErrors({ text: undefined, stars: { code: 'REQUIRED' } })).toBe(true);
});
