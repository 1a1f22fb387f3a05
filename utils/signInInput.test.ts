import { formatNationalPhone } from '../i18n/formatter';
import { extractNationalDigits, extractSignInCode } from './signInInput';

const PHONE_SPELLINGS = ['7071234567', '8 707 123 45 67', '+7 (707) 123-45-67', '77071234567'];

test.each(PHONE_SPELLINGS)('extracts the national digits from pasted %s', input => {
  expect(extractNationalDigits(input)).toBe('7071234567');
});

test.each(PHONE_SPELLINGS)('extracts the national digits when %s is typed key by key', input => {
  let digits = '';
  for (const character of input) {
    digits = extractNationalDigits(formatNationalPhone(digits) + character);
  }

  expect(digits).toBe('7071234567');
});

test('does not truncate a number with an extra digit into a valid one', () => {
  expect(extractNationalDigits('707 123 45 678')).toBe('70712345678');
});

test.each(['012 345', 'Nesibe: код входа 012345.\nFA+9qCX9VSu'])(
  'extracts the code from %j',
  input => {
    expect(extractSignInCode(input, '')).toBe('012345');
  },
);

test.each([
  ['01', '2', '012'],
  ['01', '012345', '012345'],
  ['999999', '012345', '012345'],
  ['012345', '6', '012345'],
])('the code %s followed by %s becomes %s', (previousCode, insertedText, expected) => {
  expect(extractSignInCode(previousCode + insertedText, previousCode)).toBe(expected);
});
