import { type GatewayFailureKind, PaymentGatewayError } from '../../ports/payment-gateway.ts';
import type { KaspiResponse } from './kaspi-transport.ts';

/** Any other non-zero `StatusCode` is `rejected`. Error codes can be positive. */
const FAILURE_KINDS: Record<number, GatewayFailureKind> = {
  [-999]: 'unreachable',
  [-1601]: 'not_found',
  [-99000001]: 'not_found',
};

/** `PaymentId` is an int64, which `JSON.parse` would round above 2^53. */
const NUMERIC_PAYMENT_ID = /("PaymentId"\s*:\s*)(\d+)/;

export function getField(object: unknown, name: string): unknown {
  return (object as Record<string, unknown> | null | undefined)?.[name];
}

function parseBody({ httpStatus, text }: KaspiResponse): unknown {
  try {
    return JSON.parse(text.replace(NUMERIC_PAYMENT_ID, '$1"$2"'));
  } catch {
    throw new PaymentGatewayError('unreachable', `Kaspi sent invalid JSON with HTTP ${httpStatus}`);
  }
}

/** Returns `Data`. Success requires both a 2xx HTTP status and a `StatusCode` of 0. */
export function readResponseData(response: KaspiResponse): unknown {
  const body = parseBody(response);
  const statusCode = getField(body, 'StatusCode');
  if (typeof statusCode === 'number' && statusCode !== 0) {
    const message = JSON.stringify(getField(body, 'Message') ?? '');
    throw new PaymentGatewayError(
      FAILURE_KINDS[statusCode] ?? 'rejected',
      `Kaspi sent StatusCode ${statusCode} with Message ${message}`,
    );
  }
  if (statusCode !== 0 || response.httpStatus >= 300) {
    throw new PaymentGatewayError(
      'unreachable',
      `Kaspi sent an unexpected response with HTTP ${response.httpStatus}`,
    );
  }
  return getField(body, 'Data');
}

export function readString(object: unknown, name: string, format: RegExp): string {
  const value = getField(object, name);
  if (typeof value !== 'string' || !format.test(value)) {
    throw new PaymentGatewayError('unreachable', `Kaspi sent an invalid ${name}`);
  }
  return value;
}

export function readNonNegativeNumber(object: unknown, name: string): number {
  const value = getField(object, name);
  if (typeof value !== 'number' || value < 0) {
    throw new PaymentGatewayError('unreachable', `Kaspi sent an invalid ${name}`);
  }
  return value;
}
