import { parseAmount } from './parseAmount';

test.each([
  '1500',
  '1 500',
  '1\u00a0500\u00a0₸',
  '1500 ₸',
  '₸1500',
  '1500 тг',
  '1500ТГ.',
  '1500 теңге',
  '1500 KZT',
  '1500,00',
  '1 500.0',
  ' 01500 ',
])('reads %j as 1500', text => {
  expect(parseAmount(text)).toEqual({ amountKzt: 1500 });
});

test.each([
  [' ', 'REQUIRED'],
  ['1500,50', 'AMOUNT_NOT_WHOLE'],
  ['1.5', 'AMOUNT_NOT_WHOLE'],
  ['1.500', 'AMOUNT_AMBIGUOUS'],
  ['1,000 ₸', 'AMOUNT_AMBIGUOUS'],
  ['1,500.00', 'AMOUNT_AMBIGUOUS'],
  ['-1500', 'AMOUNT_NOT_NUMERIC'],
  ['15e2', 'AMOUNT_NOT_NUMERIC'],
  ['$15', 'AMOUNT_NOT_NUMERIC'],
  ['2 т', 'AMOUNT_NOT_NUMERIC'],
])('rejects %j with %s', (text, code) => {
  expect(parseAmount(text)).toEqual({ error: { code } });
});
