// The rules' own tests run without Babel. These run their Unicode patterns through the app's preset.
import { normalizePhone } from '../../shared/rules/phone';
import { toSearchKeys } from '../../shared/rules/search-key';
import { normalizeDigitCode, normalizeText } from '../../shared/rules/text';

test('Kazakh, Russian and accented Latin letters give one search key', () => {
  expect(toSearchKeys('«ӨСКЕМЕН», оскемен — Öskemen')).toEqual(['oskemen', 'oskemen', 'oskemen']);
});

test('control characters and lone surrogates are removed, and an emoji is kept', () => {
  expect(normalizeText('a\u0000\uD83D \n🥐')).toBe('a \n🥐');
});

test('a decomposed letter is composed', () => {
  expect(normalizeText('и\u0306')).toBe('й');
});

test('dashes and format characters are removed from a code', () => {
  expect(normalizeDigitCode('\u200E012–345')).toBe('012345');
});

test('direction marks are removed from a pasted phone number', () => {
  expect(normalizePhone('\u202A+7 707 123 45 67\u202C')).toBe('+77071234567');
});
