// Keeps only the parts of Intl that Hermes implements.
const { Collator, DateTimeFormat, getCanonicalLocales, NumberFormat } = Intl;
globalThis.Intl = { Collator, DateTimeFormat, getCanonicalLocales, NumberFormat };

const { i18n } = jest.requireActual('./i18n');
const { formatMoney, Formatter } = jest.requireActual('./formatter');

test.each([
  ['ru', ['1 бокс', '2 бокса', '5 боксов', '11 боксов', '21 бокс']],
  ['kk', ['1 бокс', '2 бокс', '5 бокс', '11 бокс', '21 бокс']],
  ['en', ['1 box', '2 boxes', '5 boxes', '11 boxes', '21 boxes']],
])('selects %s plural forms with the Intl subset of Hermes', (language, expected) => {
  const t = i18n.getFixedT(language);

  expect([1, 2, 5, 11, 21].map(count => t('common.boxCount', { count }))).toEqual(expected);
});

test('formats money with the Intl subset of Hermes', () => {
  expect(formatMoney(12_500)).toBe('12\u00A0500\u00A0₸');
});

test('formats a Kazakh date and time with the Intl subset of Hermes', () => {
  const formatter = new Formatter(i18n.getFixedT('kk'));

  expect(formatter.formatDateTime('2030-01-07T15:30:00Z', 300, Date.UTC(2030, 5))).toBe(
    '7\u00A0қаңтар, 20:30',
  );
});
