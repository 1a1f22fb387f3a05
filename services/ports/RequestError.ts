import type { ErrorBody } from '../../shared/contract/errors';

/** Only `response` has a `body`. After the other kinds the server may still have applied the request. */
export type RequestFailureKind = 'response' | 'timeout' | 'unreachable';

export class RequestError extends Error {
  readonly kind: RequestFailureKind;
  readonly body?: ErrorBody;

  constructor(kind: RequestFailureKind, body?: ErrorBody) {
    super(`API request failed: ${body?.code ?? kind}`);
    this.name = 'RequestError';
    this.kind = kind;
    this.body = body;
  }
}

/** Returns the server's error response, or undefined when `error` is any other failure. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  return error instanceof RequestError ? error.body : undefined;
}

export function isNotFound(error: unknown): boolean {
  return getErrorBody(error)?.code === 'NOT_FOUND';
}

/** A rejection handler that turns `NOT_FOUND` into null and rethrows any other error. */
export function ignoreNotFound(error: unknown): null {
  if (isNotFound(error)) {
    return null;
  }
  throw error;
}
