import type {
  ErrorCode,
  ErrorDetailsByCode,
  FieldErrors,
} from '../../../shared/contract/errors.ts';
import { SECOND_MS } from '../../../shared/rules/time.ts';
import { hasFieldErrors } from '../../../shared/rules/validation.ts';
import { ERROR_DEFINITIONS } from './error-definitions.ts';

type DetailsArgument<Code extends ErrorCode> = ErrorDetailsByCode[Code] extends undefined
  ? []
  : [details: ErrorDetailsByCode[Code]];

/** An expected failure. `ErrorResponseFilter` serializes it as `{ code, message, details }`. */
export class DomainError<Code extends ErrorCode = ErrorCode> extends Error {
  readonly code: Code;
  readonly status: number;
  readonly details: ErrorDetailsByCode[Code];

  constructor(code: Code, ...rest: DetailsArgument<Code>) {
    const details = rest[0] as ErrorDetailsByCode[Code];
    const { status, message } = ERROR_DEFINITIONS[code];
    super(typeof message === 'string' ? message : message(details));
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export function createInvalidFieldError(fieldName: string): DomainError {
  return new DomainError('VALIDATION_FAILED', { fields: { [fieldName]: { code: 'INVALID' } } });
}

export function createRateLimitError(retryAfterMs: number): DomainError {
  return new DomainError('RATE_LIMITED', {
    retryAfterSeconds: Math.ceil(retryAfterMs / SECOND_MS),
  });
}

export function assertNoFieldErrors<Input>(fields: FieldErrors<Input>): void {
  if (hasFieldErrors(fields)) {
    throw new DomainError('VALIDATION_FAILED', { fields });
  }
}

/** Returns `value`, or throws `NOT_FOUND` when it is absent. */
export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new DomainError('NOT_FOUND');
  }
  return value;
}
