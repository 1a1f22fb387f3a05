import type { FieldError } from '../shared/contract/errors';

const CURRENCY_SIGN = /^(₸|kzt)|(₸|тенге|теңге|тнг|тг|tenge|kzt|tg)\.?$/i;
/** In `1.500` the separator can group thousands or start a fraction. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,]\d{3})+([.,]\d{1,2})?$/;
const DECIMAL_NUMBER = /^(\d+)(?:[.,](\d*))?$/;

/** Exactly one of the two is set. */
interface ParsedAmount {
  amountKzt?: number;
  error?: FieldError;
}

/** Parses a typed or pasted amount of whole tenge. */
export function parseAmount(text: string): ParsedAmount {
  const numberText = text.replace(/\s/g, '').replace(CURRENCY_SIGN, '');
  if (numberText === '') {
    return { error: { code: 'REQUIRED' } };
  }
  if (AMBIGUOUS_NUMBER.test(numberText)) {
    return { error: { code: 'AMOUNT_AMBIGUOUS' } };
  }
  const [, integerDigits, fractionDigits = ''] = DECIMAL_NUMBER.exec(numberText) ?? [];
  if (integerDigits === undefined) {
    return { error: { code: 'AMOUNT_NOT_NUMERIC' } };
  }
  if (/[1-9]/.test(fractionDigits)) {
    return { error: { code: 'AMOUNT_NOT_WHOLE' } };
  }
  return { amountKzt: Number(integerDigits) };
}
