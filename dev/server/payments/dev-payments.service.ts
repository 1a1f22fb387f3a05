import { Injectable } from '@nestjs/common';
import { requireFound } from '../../../server/src/common/domain-error.ts';
import { OrderPaymentsService } from '../../../server/src/orders/lifecycle/order-payments.service.ts';
import type { PaymentEntity } from '../../../server/src/payments/entities/payment.entity.ts';
import { PaymentsService } from '../../../server/src/payments/payments.service.ts';
import type { GatewayPaymentStatus } from '../../../server/src/ports/payment-gateway.ts';
import { DevPorts } from '../dev-ports.ts';

export const BUYER_OUTCOMES = ['success', 'decline', 'timeout'] as const;
export type BuyerOutcome = (typeof BUYER_OUTCOMES)[number];

/** A decline passes through `opened`, which distinguishes it from a link that expired. */
const STATUS_SEQUENCES: Record<BuyerOutcome, GatewayPaymentStatus[]> = {
  success: ['paid'],
  decline: ['opened', 'failed'],
  timeout: [],
};

/** Simulates the buyer in the banking app. Each method resolves once the order is updated. */
@Injectable()
export class DevPaymentsService {
  constructor(
    private readonly ports: DevPorts,
    private readonly payments: PaymentsService,
    private readonly orderPayments: OrderPaymentsService,
  ) {}

  async simulateOrderOutcome(orderId: string, outcome: BuyerOutcome): Promise<void> {
    const payment = requireFound(await this.payments.findLatestPayment(orderId));
    await this.simulatePaymentOutcome(payment, outcome);
  }

  async simulatePaymentOutcome(payment: PaymentEntity, outcome: BuyerOutcome): Promise<void> {
    for (const status of STATUS_SEQUENCES[outcome]) {
      this.ports.paymentGateway.setPaymentStatus(payment.id, status);
      await this.orderPayments.checkPayment(payment);
    }
  }
}
