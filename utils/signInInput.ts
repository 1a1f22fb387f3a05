import { SIGN_IN_CODE_LENGTH } from '../shared/rules/limits';

const NATIONAL_DIGIT_COUNT = 10;

/**
 * Returns the digits that follow +7. A typed or pasted prefix (8, 7 or +7) is removed. Extra digits
 * are kept, so that a wrong number fails validation instead of being truncated to another number.
 */
export function extractNationalDigits(input: string): string {
  const digits = input.replace(/\D/g, '').replace(/^8(?=\d)/, '');
  return digits.length > NATIONAL_DIGIT_COUNT ? digits.replace(/^7(?=7)/, '') : digits;
}

/**
 * Returns the code from typed digits or from a pasted SMS, where it is the first number. A whole
 * code that is pasted or autofilled after `previousCode` replaces it.
 */
export function extractSignInCode(input: string, previousCode: string): string {
  const digits = input.replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  const code = appendedDigits.length >= SIGN_IN_CODE_LENGTH ? appendedDigits : digits;
  return code.slice(0, SIGN_IN_CODE_LENGTH);
}
