import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { isUUID } from 'class-validator';
import type { FastifyRequest } from 'fastify';
import { IDEMPOTENCY_KEY_HEADER } from '../../../shared/contract/common.ts';
import { createInvalidFieldError, DomainError } from './domain-error.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `AccessGuard` when the request has a valid session token. */
    userId?: string;
  }
}

export const IDEMPOTENCY_KEY_FORMAT = /^[\x21-\x7e]{1,200}$/;

export function getRequest(context: ExecutionContext): FastifyRequest {
  return context.switchToHttp().getRequest<FastifyRequest>();
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export const CurrentUserId = createParamDecorator(
  (_data: unknown, context) => getRequest(context).userId,
);

export const BearerToken = createParamDecorator((_data: unknown, context) =>
  getBearerToken(getRequest(context)),
);

/** The `:id` path parameter. A value that is not a UUID results in `NOT_FOUND`. */
export const IdParam = createParamDecorator((_data: unknown, context): string => {
  const { id } = getRequest(context).params as { id: string };
  if (!isUUID(id)) {
    throw new DomainError('NOT_FOUND');
  }
  return id.toLowerCase();
});

/** The `Idempotency-Key` header, or undefined when the request has none. */
export const IdempotencyKey = createParamDecorator(
  (_data: unknown, context): string | undefined => {
    const key = getRequest(context).headers[IDEMPOTENCY_KEY_HEADER]?.toString();
    if (key !== undefined && !IDEMPOTENCY_KEY_FORMAT.test(key)) {
      throw createInvalidFieldError(IDEMPOTENCY_KEY_HEADER);
    }
    return key;
  },
);
