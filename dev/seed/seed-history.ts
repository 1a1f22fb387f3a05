import type { PickupWindow } from '../../shared/contract/common.ts';
import { HOUR_MS, MINUTE_MS } from '../../shared/rules/time.ts';
import { BuyerOrdersService } from '../../server/src/orders/buyer-orders.service.ts';
import { OrderEntity } from '../../server/src/orders/entities/order.entity.ts';
import { StaffOrdersService } from '../../server/src/orders/staff/staff-orders.service.ts';
import { ReviewEntity } from '../../server/src/reviews/entities/review.entity.ts';
import { ReviewsService } from '../../server/src/reviews/reviews.service.ts';
import { STAFF_CANCELLATION_REASON } from './content/test-buyer.ts';
import {
  collectOrder,
  isAtUnpaidOrderLimit,
  type PlacedOrder,
  placeOrder,
} from './order-actions.ts';
import { buildPastWindow } from './pickup-slots.ts';
import {
  type PastOrder,
  planReviewedOrders,
  planTestBuyerOrders,
  planYesterdayOrders,
} from './plan-past-orders.ts';
import { publishOffer } from './publish-offer.ts';
import { runAtTime, type SeedContext } from './seed-context.ts';
import type { DemoLocation } from './seed-locations.ts';

/** Offsets from the start of the pickup window. The order is early enough to be cancelled. */
const ORDER_OFFSET_MS = -3 * HOUR_MS;
const PICKUP_OFFSET_MS = 20 * MINUTE_MS;
const REVIEW_OFFSET_MS = 2 * HOUR_MS;

function listSavedOrders({ manager }: SeedContext): Promise<OrderEntity[]> {
  return manager.find(OrderEntity, { order: { number: 'ASC' } });
}

function findSavedOrder(
  orders: OrderEntity[],
  { buyerId, location, outcome }: PastOrder,
): OrderEntity | undefined {
  return orders.find(
    order =>
      order.buyerId === buyerId &&
      order.locationId === location.id &&
      (outcome !== 'collected' || order.collectedAt !== null),
  );
}

/** Returns the orders of each day with that day's window, oldest day first. */
function groupByWindow(pastOrders: PastOrder[], nowMs: number): [PickupWindow, PastOrder[]][] {
  const days = new Set(pastOrders.map(order => order.daysAgo).sort((left, right) => right - left));
  return Array.from(days, daysAgo => [
    buildPastWindow(nowMs, daysAgo),
    pastOrders.filter(order => order.daysAgo === daysAgo),
  ]);
}

async function placePastOrder(
  context: SeedContext,
  { location, buyerId, offer: template, qty, outcome }: PastOrder,
  window: PickupWindow,
): Promise<PlacedOrder> {
  const { app } = context;
  const offer = await publishOffer(context, location, { ...template, stockTotal: qty + 1 }, window);
  const paymentOutcome = outcome === 'payment_declined' ? 'decline' : 'success';
  const order = await placeOrder(context, buyerId, offer, qty, paymentOutcome);
  if (outcome === 'buyer_cancelled') {
    await app.get(BuyerOrdersService).cancelOrder(buyerId, order.id);
  } else if (outcome === 'staff_cancelled') {
    await app
      .get(StaffOrdersService)
      .cancelOrder(location.ownerId, order.id, STAFF_CANCELLATION_REASON);
  }
  return order;
}

/** The clock stays in the past until pickup; otherwise a background job could record a no-show. */
function replayDay(
  context: SeedContext,
  pastOrders: PastOrder[],
  window: PickupWindow,
): Promise<void> {
  const startMs = Date.parse(window.pickupStart);
  return runAtTime(context, startMs + ORDER_OFFSET_MS, async () => {
    const ordersToCollect = await Promise.all(
      pastOrders.map(async pastOrder => {
        const order = await placePastOrder(context, pastOrder, window);
        return pastOrder.outcome === 'collected' ? [order] : [];
      }),
    );
    context.ports.clock.setTime(new Date(startMs + PICKUP_OFFSET_MS));
    await Promise.all(ordersToCollect.flat().map(order => collectOrder(context, order)));
  });
}

async function seedReviews(context: SeedContext, pastOrders: PastOrder[]): Promise<void> {
  const savedOrders = await listSavedOrders(context);
  const savedReviews = await context.manager.find(ReviewEntity);
  const ensureReview = async (pastOrder: PastOrder): Promise<void> => {
    const { buyerId, review } = pastOrder;
    const order = findSavedOrder(savedOrders, pastOrder);
    if (!review || order?.status !== 'collected') {
      return;
    }
    // The reviews of a deleted test account remain, so its replacement must not repeat them.
    const isDuplicate = savedReviews.some(
      saved =>
        saved.orderId === order.id ||
        (saved.buyerId === null &&
          saved.locationId === order.locationId &&
          saved.text === review.text),
    );
    if (!isDuplicate) {
      await context.app.get(ReviewsService).createReview(buyerId, order.id, review);
    }
  };
  for (const [window, dayOrders] of groupByWindow(pastOrders, context.nowMs)) {
    const timeMs = Date.parse(window.pickupStart) + REVIEW_OFFSET_MS;
    await runAtTime(context, timeMs, () => Promise.all(dayOrders.map(ensureReview)));
  }
}

/** Adds the missing past offers, orders and reviews. */
export async function seedHistory(
  context: SeedContext,
  locations: DemoLocation[],
  testBuyerId: string,
): Promise<void> {
  const canTestBuyerOrder = !(await isAtUnpaidOrderLimit(context, testBuyerId));
  const pastOrders = [
    ...(await planReviewedOrders(context, locations)),
    ...(canTestBuyerOrder ? planTestBuyerOrders(locations, testBuyerId) : []),
  ];
  const savedOrders = await listSavedOrders(context);
  const missingOrders = [
    ...pastOrders.filter(pastOrder => !findSavedOrder(savedOrders, pastOrder)),
    ...(await planYesterdayOrders(context, locations)),
  ];
  for (const [window, dayOrders] of groupByWindow(missingOrders, context.nowMs)) {
    await replayDay(context, dayOrders, window);
  }
  await seedReviews(context, pastOrders);
}
