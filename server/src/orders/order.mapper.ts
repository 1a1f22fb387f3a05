import type { ZonedPickupWindow } from '../../../shared/contract/common.ts';
import type { Order, OrderBase } from '../../../shared/contract/orders.ts';
import type { PaymentEntity } from '../payments/entities/payment.entity.ts';
import type { ReviewEntity } from '../reviews/entities/review.entity.ts';
import { toOwnReview } from '../reviews/review.mapper.ts';
import type { OrderEntity } from './entities/order.entity.ts';

export type BackofficeOrder = OrderBase & Pick<Order, 'location' | 'paymentRef'>;

export function toPickupWindow(order: OrderEntity): ZonedPickupWindow {
  return {
    pickupStart: order.pickupStart.toISOString(),
    pickupEnd: order.pickupEnd.toISOString(),
    utcOffsetMinutes: order.utcOffsetMinutes,
  };
}

export function toOrderBase(order: OrderEntity): OrderBase {
  return {
    id: order.id,
    number: order.number,
    locationId: order.locationId,
    items: order.items,
    subtotalKzt: order.subtotalKzt,
    feeKzt: order.feeKzt,
    totalKzt: order.totalKzt,
    status: order.status,
    refundPending: order.refundPending,
    cancellationCause: order.cancellationCause,
    cancellationReason: order.cancellationReason,
    reservedUntil: order.reservedUntil.toISOString(),
    createdAt: order.createdAt.toISOString(),
    paidAt: order.paidAt?.toISOString() ?? null,
    collectedAt: order.collectedAt?.toISOString() ?? null,
    cancelledAt: order.cancelledAt?.toISOString() ?? null,
    refundedAt: order.refundedAt?.toISOString() ?? null,
    ...toPickupWindow(order),
  };
}

export function toBuyerOrder(
  order: OrderEntity,
  buyerId: string,
  { payablePayment, review }: { payablePayment?: PaymentEntity; review?: ReviewEntity },
): Order {
  return {
    ...toOrderBase(order),
    buyerId,
    location: order.locationSnapshot,
    pickupCode: order.status === 'paid' ? order.pickupCode : null,
    paymentRef: payablePayment?.id ?? order.paymentRef,
    paymentUrl: payablePayment?.url ?? null,
    review: review ? toOwnReview(review) : null,
  };
}

export function toBackofficeOrder(order: OrderEntity): BackofficeOrder {
  return { ...toOrderBase(order), location: order.locationSnapshot, paymentRef: order.paymentRef };
}
