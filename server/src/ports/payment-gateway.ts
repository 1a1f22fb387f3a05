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

/** After `timeout` the outcome of the call is unknown; after the other kinds it had no effect. */
export type GatewayFailureKind = 'timeout' | 'unreachable' | 'rejected';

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
  /** Not idempotent: read the refundable amount before every attempt. */
  abstract refundPayment(paymentId: string, amountKzt: number): Promise<void>;
}
