import { type ValidationError, ValidationPipe } from '@nestjs/common';
import type { FieldError } from '../../../shared/contract/errors.ts';
import { DomainError } from './domain-error.ts';

function flattenErrors(errors: ValidationError[], prefix = ''): [string, FieldError][] {
  return errors.flatMap((error): [string, FieldError][] => {
    const path = prefix + error.property;
    if (error.constraints) {
      return [[path, { code: error.value === undefined ? 'REQUIRED' : 'INVALID' }]];
    }
    return flattenErrors(error.children ?? [], `${path}.`);
  });
}

/** DTOs validate shape only; services apply the business rules in `shared/rules`. */
export function createValidationPipe(): ValidationPipe {
  return new ValidationPipe({
    transform: true,
    whitelist: true,
    forbidNonWhitelisted: true,
    stopAtFirstError: true,
    exceptionFactory: errors =>
      new DomainError('VALIDATION_FAILED', { fields: Object.fromEntries(flattenErrors(errors)) }),
  });
}
