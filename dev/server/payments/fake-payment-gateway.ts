import { randomUUID } from 'node:crypto';
import {
  type GatewayPaymentStatus,
  type PaymentGateway,
  PaymentGatewayError,
  type PaymentLink,
} from '../../../server/src/ports/payment-gateway.ts';
import { SECOND_MS } from '../../../shared/rules/time.ts';

export const GATEWAY_MODES = ['ok', 'timeout', 'down'] as const;
export type GatewayMode = (typeof GATEWAY_MODES)[number];

export const PAYMENT_PAGE_PATH = '/dev/pay';

interface FakePayment {
  status: GatewayPaymentStatus;
  amountKzt: number;
  refundedKzt: number;
}

export class FakePaymentGateway implements PaymentGateway {
  mode: GatewayMode = 'ok';
  /** Origin of the payment links. */
  origin = 'http://localhost';
  readonly payments = new Map<string, FakePayment>();

  createPaymentLink(_orderId: string, amountKzt: number): Promise<PaymentLink> {
    return this.respond(() => {
      const paymentId = `${randomUUID()}_${amountKzt}`;
      return {
        paymentId,
        url: `${this.origin}${PAYMENT_PAGE_PATH}/${paymentId}`,
        pollIntervalMs: 5 * SECOND_MS,
        activationTimeoutMs: 180 * SECOND_MS,
        confirmationTimeoutMs: 65 * SECOND_MS,
      };
    });
  }

  getPaymentStatus(paymentId: string): Promise<GatewayPaymentStatus> {
    return this.respond(() => this.getPayment(paymentId).status);
  }

  getRefundableAmount(paymentId: string): Promise<number> {
    return this.respond(() => {
      const { amountKzt, refundedKzt } = this.getPayment(paymentId);
      return amountKzt - refundedKzt;
    });
  }

  /** Accepts any amount, so that a duplicate refund shows in `refundedKzt`. */
  refundPayment(paymentId: string, amountKzt: number): Promise<void> {
    return this.respond(() => {
      this.getPayment(paymentId).refundedKzt += amountKzt;
    });
  }

  /** Simulates the buyer's action without notifying the server. A final status never changes. */
  setPaymentStatus(paymentId: string, status: GatewayPaymentStatus): void {
    const payment = this.getPayment(paymentId);
    if (payment.status === 'created' || payment.status === 'opened') {
      payment.status = status;
    }
  }

  /** The id carries the amount, so a payment from before a restart can be paid and refunded. */
  private getPayment(paymentId: string): FakePayment {
    const payment = this.payments.get(paymentId) ?? {
      status: 'created',
      amountKzt: Number(paymentId.split('_')[1]),
      refundedKzt: 0,
    };
    this.payments.set(paymentId, payment);
    return payment;
  }

  private respond<Result>(getResult: () => Result): Promise<Result> {
    if (this.mode === 'ok') {
      return Promise.resolve(getResult());
    }
    const kind = this.mode === 'timeout' ? 'timeout' : 'unreachable';
    return Promise.reject(new PaymentGatewayError(kind, `Fake gateway mode is "${this.mode}"`));
  }
}
