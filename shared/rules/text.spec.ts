import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeDigitCode, normalizeLine, normalizeText } from './text.ts';

test.for([
  ['converts line endings', 'a\r\nb\rc', 'a\nb\nc'],
  ['removes NUL and unpaired surrogates', 'a\0b\uD83D', 'ab'],
  ['composes letters', 'и\u0306', 'й'],
  ['trims around zero-width spaces', '\u200B a \uFEFF', 'a'],
  ['keeps emoji sequences', '👩‍🍳', '👩‍🍳'],
])('normalizeText %s', ([, input, expected]) => {
  expect(normalizeText(input)).toBe(expected);
});

test('normalizeText is idempotent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), input => {
      const normalized = normalizeText(input);
      expect(normalizeText(normalized)).toBe(normalized);
    }),
    { seed: 1 },
  );
});

test('normalizeLine collapses whitespace', () => {
  expect(normalizeLine(' Тәтті\u00A0\n\tнан ')).toBe('Тәтті нан');
});

test.for(['012 345', '012-345', '\u202A012\u00A0345\u202C\n'])(
  'normalizeDigitCode reads %j',
  input => {
    expect(normalizeDigitCode(input)).toBe('012345');
  },
);
