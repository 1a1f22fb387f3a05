/** No call to a gateway may last longer. Refund retries are spaced on this assumption. */
export const MAX_GATEWAY_CALL_DURATION_MS = 10_000;

export interface PaymentLink {
  paymentId: string;
  url: string;
  pollIntervalMs: number;
  /** Time that the buyer has to open the link. */
  activationTimeoutMs: number;
  /** Time that the buyer has to confirm after opening the link. */
  confirmationTimeoutMs: number;
}

export type GatewayPaymentStatus = 'created' | 'opened' | 'paid' | 'failed';

/**
 * - `timeout`: no complete response arrived in time.
 * - `unreachable`: the connection failed, or the response was not a valid one.
 * - `not_found`: the gateway does not know the payment.
 * - `rejected`: the gateway returned any other error.
 */
export type GatewayFailureKind = 'timeout' | 'unreachable' | 'not_found' | 'rejected';

export class PaymentGatewayError extends Error {
  constructor(
    readonly kind: GatewayFailureKind,
    message: string,
  ) {
    super(message);
  }
}

/** Every method rejects with `PaymentGatewayError`. */
export abstract class PaymentGateway {
  abstract createPaymentLink(orderId: string, amountKzt: number): Promise<PaymentLink>;
  abstract getPaymentStatus(paymentId: string): Promise<GatewayPaymentStatus>;
  abstract getRefundableAmount(paymentId: string): Promise<number>;
  /** Not idempotent, and a call that rejects may still have taken effect. */
  abstract refundPayment(paymentId: string, amountKzt: number): Promise<void>;
}
