import type { Offer } from '../../shared/contract/offers.ts';
import type { Order } from '../../shared/contract/orders.ts';
import { MAX_UNPAID_ORDER_COUNT } from '../../shared/rules/limits.ts';
import { calculateOrderTotals } from '../../shared/rules/pricing.ts';
import { requireFound } from '../../server/src/common/domain-error.ts';
import { BuyerOrdersService } from '../../server/src/orders/buyer-orders.service.ts';
import { CheckoutService } from '../../server/src/orders/checkout/checkout.service.ts';
import { OrderEntity } from '../../server/src/orders/entities/order.entity.ts';
import { CodeChecksService } from '../../server/src/orders/staff/code-checks.service.ts';
import { type BuyerOutcome, DevPaymentsService } from '../server/payments/dev-payments.service.ts';
import type { SeedContext } from './seed-context.ts';

export type PlacedOrder = Pick<Order, 'id' | 'buyerId' | 'locationId'>;

export async function placeOrder(
  { app }: SeedContext,
  buyerId: string,
  offer: Pick<Offer, 'id' | 'priceKzt'>,
  qty: number,
  paymentOutcome: BuyerOutcome,
): Promise<PlacedOrder> {
  const order = await app.get(CheckoutService).placeOrder(buyerId, {
    items: [{ offerId: offer.id, qty }],
    expectedTotalKzt: calculateOrderTotals([{ unitPriceKzt: offer.priceKzt, qty }]).totalKzt,
  });
  await app.get(DevPaymentsService).simulateOrderOutcome(order.id, paymentOutcome);
  return order;
}

export async function collectOrder({ app }: SeedContext, order: PlacedOrder): Promise<void> {
  const { pickupCode } = await app.get(BuyerOrdersService).getOrder(order.buyerId, order.id);
  await app.get(CodeChecksService).collectOrder(order.locationId, requireFound(pickupCode));
}

/** A developer's own reservations can make the server reject further orders of a test login. */
export async function isAtUnpaidOrderLimit(
  { manager }: SeedContext,
  buyerId: string,
): Promise<boolean> {
  const unpaidCount = await manager.countBy(OrderEntity, { buyerId, status: 'reserved' });
  return unpaidCount >= MAX_UNPAID_ORDER_COUNT;
}
