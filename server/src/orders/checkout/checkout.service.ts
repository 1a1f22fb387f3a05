import { Injectable, Logger } from '@nestjs/common';
import type { Order, OrderInput } from '../../../../shared/contract/orders.ts';
import { SECOND_MS } from '../../../../shared/rules/time.ts';
import { DomainError } from '../../common/domain-error.ts';
import type { PaymentEntity } from '../../payments/entities/payment.entity.ts';
import { isPayable, PaymentsService } from '../../payments/payments.service.ts';
import { Clock } from '../../ports/clock.ts';
import { PaymentGatewayError } from '../../ports/payment-gateway.ts';
import { BuyerOrdersService } from '../buyer-orders.service.ts';
import type { OrderEntity } from '../entities/order.entity.ts';
import { CurrentOrdersService } from '../lifecycle/current-orders.service.ts';
import { OrderCancellationsService } from '../lifecycle/order-cancellations.service.ts';
import { OrderDeadlinesService } from '../lifecycle/order-deadlines.service.ts';
import { OrderPaymentsService } from '../lifecycle/order-payments.service.ts';
import { toBuyerOrder } from '../order.mapper.ts';
import { type Reservation, ReservationsService } from './reservations.service.ts';

/** A new link is issued only while the reservation leaves this much time to pay. */
const MIN_TIME_TO_PAY_MS = 90 * SECOND_MS;

@Injectable()
export class CheckoutService {
  constructor(
    private readonly reservations: ReservationsService,
    private readonly buyerOrders: BuyerOrdersService,
    private readonly currentOrders: CurrentOrdersService,
    private readonly payments: PaymentsService,
    private readonly orderPayments: OrderPaymentsService,
    private readonly cancellations: OrderCancellationsService,
    private readonly deadlines: OrderDeadlinesService,
    private readonly clock: Clock,
  ) {}

  /** When the gateway times out, the order is returned reserved and without a `paymentUrl`. */
  async placeOrder(buyerId: string, input: OrderInput, idempotencyKey?: string): Promise<Order> {
    const { order, isReplay } = await this.reserveOrder(buyerId, input, idempotencyKey);
    if (isReplay) {
      return this.replayOrder(buyerId, order);
    }
    const payablePayment = await this.createPayment(order, 1);
    return payablePayment
      ? toBuyerOrder(order, buyerId, { payablePayment })
      : this.buyerOrders.getOrder(buyerId, order.id);
  }

  /** Returns the order with a valid link, or as paid if the buyer has already paid. */
  async resumePayment(buyerId: string, orderId: string): Promise<Order> {
    const storedOrder = await this.currentOrders.getOrder(orderId, buyerId);
    await this.renewPaymentIfNeeded(storedOrder);
    const order = await this.buyerOrders.getOrder(buyerId, orderId);
    const isTooLate =
      order.status === 'reserved'
        ? order.paymentUrl === null && !this.hasTimeToPay(storedOrder)
        : order.cancellationCause === 'reservation_expired';
    if (isTooLate) {
      throw new DomainError('TOO_LATE_TO_PAY');
    }
    if (order.status !== 'reserved' && order.status !== 'paid') {
      throw new DomainError('ORDER_STATE_CONFLICT');
    }
    return order;
  }

  /** An expired reservation can still hold the missing stock, as when the jobs are down. */
  private async reserveOrder(
    buyerId: string,
    input: OrderInput,
    idempotencyKey?: string,
  ): Promise<Reservation> {
    try {
      return await this.reservations.reserveOrder(buyerId, input, idempotencyKey);
    } catch (error) {
      const lacksStock = error instanceof DomainError && error.code === 'NOT_ENOUGH_STOCK';
      const offerIds = input.items.map(item => item.offerId);
      if (lacksStock && (await this.deadlines.releaseExpiredStock(offerIds))) {
        return this.reservations.reserveOrder(buyerId, input, idempotencyKey);
      }
      throw error;
    }
  }

  /** The first request may have failed at any point after the reservation. */
  private async replayOrder(buyerId: string, order: OrderEntity): Promise<Order> {
    if (order.cancellationCause === 'payment_unavailable' && order.paymentRef === null) {
      throw new DomainError('PAYMENT_UNAVAILABLE');
    }
    // Replays have no rate limit, so one that has a valid link must not reach the gateway.
    const currentOrder = await this.buyerOrders.getOrder(buyerId, order.id);
    if (currentOrder.paymentUrl !== null) {
      return currentOrder;
    }
    await this.renewPaymentIfNeeded(order);
    return this.buyerOrders.getOrder(buyerId, order.id);
  }

  private async renewPaymentIfNeeded(order: OrderEntity): Promise<void> {
    if (order.status !== 'reserved') {
      return;
    }
    // The buyer may have paid since the last poll and must not be sent to pay again.
    await this.orderPayments.checkOrderPayments(order.id);
    const latest = await this.payments.findLatestPayment(order.id);
    const needsLink = !latest || (latest.status !== 'paid' && !isPayable(latest, this.clock.now()));
    if (needsLink && this.hasTimeToPay(order)) {
      await this.createPayment(order, (latest?.attemptNumber ?? 0) + 1);
    }
  }

  private hasTimeToPay(order: OrderEntity): boolean {
    return order.reservedUntil.getTime() - this.clock.now().getTime() >= MIN_TIME_TO_PAY_MS;
  }

  /** A gateway timeout keeps the reservation; any other gateway failure cancels it. */
  private async createPayment(
    order: OrderEntity,
    attemptNumber: number,
  ): Promise<PaymentEntity | undefined> {
    try {
      return await this.payments.createPayment(order.id, order.totalKzt, attemptNumber);
    } catch (error) {
      if (!(error instanceof PaymentGatewayError)) {
        throw error;
      }
      Logger.error(`Payment link request for order ${order.number} failed: ${error.message}`);
      if (error.kind === 'timeout') {
        return undefined;
      }
      if (await this.cancellations.cancelIfApplicable(order.id, 'payment_unavailable')) {
        throw new DomainError('PAYMENT_UNAVAILABLE');
      }
      return undefined;
    }
  }
}
