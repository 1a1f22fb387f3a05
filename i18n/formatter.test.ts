import { formatCountdown, formatMoney, formatPhone, Formatter, formatTime } from './formatter';
import { i18n } from './i18n';

const ALMATY_OFFSET = 300;
const NOW_MS = Date.parse('2030-01-07T12:00:00+05:00');

function createFormatter(language) {
  return new Formatter(i18n.getFixedT(language));
}

function buildWindow(start, end) {
  return {
    pickupStart: `${start}:00+05:00`,
    pickupEnd: `${end}:00+05:00`,
    utcOffsetMinutes: ALMATY_OFFSET,
  };
}

/** Expected values write a no-break space as `~`. */
function revealNoBreakSpaces(text) {
  return text.replaceAll('\u00A0', '~');
}

test.each([
  [0, '0~₸'],
  [990, '990~₸'],
  [1500, '1~500~₸'],
  [1_250_000, '1~250~000~₸'],
])('formats %d tenge as %s', (amountKzt, expected) => {
  expect(revealNoBreakSpaces(formatMoney(amountKzt))).toBe(expected);
});

test('formats a time with the offset of the city', () => {
  expect(formatTime('2030-01-07T15:30:00Z', ALMATY_OFFSET)).toBe('20:30');
});

test('groups a phone number', () => {
  expect(revealNoBreakSpaces(formatPhone('+77071234567'))).toBe('+7~707~123~45~67');
});

test.each([
  [-5000, '0:00'],
  [59_999, '0:59'],
  [600_000, '10:00'],
  [3_725_000, '1:02:05'],
])('formats a countdown of %d ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  ['ru', 0, '10~м'],
  ['ru', 0.347, '350~м'],
  ['ru', 0.996, '1,0~км'],
  ['kk', 2.44, '2,4~км'],
  ['en', 2.44, '2.4~km'],
  ['en', 9.97, '10~km'],
])('in %s formats %d km as %s', (language, distanceKm, expected) => {
  expect(revealNoBreakSpaces(createFormatter(language).formatDistance(distanceKm))).toBe(expected);
});

test.each([
  ['en', 40_000, '40~s'],
  ['en', 59_500, '1~min'],
  ['ru', 3_600_000, '1~ч'],
  ['kk', 4_800_000, '1~сағ 20~мин'],
  ['ru', 5 * 86_400_000, '5~дней'],
])('in %s formats a duration of %d ms as %s', (language, durationMs, expected) => {
  expect(revealNoBreakSpaces(createFormatter(language).formatDuration(durationMs))).toBe(expected);
});

test.each([
  ['kk', '2030-01-07T10:00:00Z', '7~қаңтар'],
  ['ru', '2030-03-09T10:00:00Z', '9~марта'],
  ['en', '2029-12-31T19:00:00Z', '1~January'],
  ['kk', '2029-12-31T18:59:59Z', '2029~ж. 31~желтоқсан'],
])('in %s formats the date of %s as %s', (language, time, expected) => {
  expect(
    revealNoBreakSpaces(createFormatter(language).formatDate(time, ALMATY_OFFSET, NOW_MS)),
  ).toBe(expected);
});

test.each([
  ['kk', '2030-01-07T19:00', '2030-01-07T20:00', 'Бүгін, 19:00–20:00'],
  ['ru', '2030-01-08T00:00', '2030-01-08T01:00', 'Завтра, 00:00–01:00'],
  ['en', '2030-01-07T23:00', '2030-01-08T01:00', 'Today, 23:00–01:00'],
  ['en', '2030-01-06T19:00', '2030-01-06T20:00', 'Yesterday, 19:00–20:00'],
  ['en', '2030-01-06T23:00', '2030-01-07T13:00', 'Today, until 13:00'],
])('in %s formats the window from %s to %s as %s', (language, start, end, expected) => {
  expect(createFormatter(language).formatPickupWindow(buildWindow(start, end), NOW_MS)).toBe(
    expected,
  );
});
