import { expect, test } from 'vitest';
import { normalizePhone } from './phone.ts';

test.for([
  '+77071234567',
  '8 707 123 45 67',
  '7071234567',
  '77071234567',
  '+7 (707) 123-45-67',
  ' 8(707)123.45.67\n',
  '\u202A+7\u00A0707\u00A0123\u201145\u201167\u202C',
])('normalizes %j', input => {
  expect(normalizePhone(input)).toBe('+77071234567');
});

test.for([
  ['a Russian number', '+79161234567'],
  ['a Russian number in national format', '89161234567'],
  ['a fixed line', '+7 727 250 00 00'],
  ['a number that is one digit short', '7707123456'],
  ['an unassigned prefix', '+7 709 123 45 67'],
  ['a wrong country code', '+8 707 123 45 67'],
  ['an extension', '+77071234567 ext. 1'],
  ['a number inside text', 'call 87071234567'],
  ['an empty string', ''],
])('rejects %s', ([, input]) => {
  expect(normalizePhone(input)).toBeNull();
});
