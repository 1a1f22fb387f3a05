import type { FieldError, FieldErrors } from '../contract/errors.ts';
import type { Range } from './limits.ts';
import { countCharacters, normalizeText } from './text.ts';

export function validateTextLength(text: string, { min, max }: Range): FieldError | undefined {
  const length = countCharacters(normalizeText(text));
  if (length < min) {
    return length === 0 ? { code: 'REQUIRED' } : { code: 'TOO_SHORT', min };
  }
  return length > max ? { code: 'TOO_LONG', max } : undefined;
}

export function validateInteger(value: number, { min, max }: Range): FieldError | undefined {
  const isValid = Number.isInteger(value) && value >= min && value <= max;
  return isValid ? undefined : { code: 'OUT_OF_RANGE', min, max };
}

export function hasFieldErrors<Input>(errors: FieldErrors<Input>): boolean {
  return Object.values(errors).some(error => error !== undefined);
}
