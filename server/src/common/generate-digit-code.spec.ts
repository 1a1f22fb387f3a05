import { expect, test } from 'vitest';
import { generateDigitCode } from './generate-digit-code.ts';

test('pads every code to the requested length', () => {
  const codes = Array.from({ length: 1000 }, () => generateDigitCode(6));

  expect(codes.filter(code => !/^\d{6}$/.test(code))).toEqual([]);
});
