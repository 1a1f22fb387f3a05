import { OfferEntity } from '../../server/src/offers/entities/offer.entity.ts';
import { buildReviews } from './content/review-texts.ts';
import { TEST_BUYER_ORDERS } from './content/test-buyer.ts';
import { TEST_BAKERY, YESTERDAY_OFFER } from './content/test-locations.ts';
import type { PastOrderTemplate } from './content/types.ts';
import { ensureDemoBuyer } from './ensure-user.ts';
import { getCyclicItem } from './get-cyclic-item.ts';
import { buildPastWindow } from './pickup-slots.ts';
import type { SeedContext } from './seed-context.ts';
import { type DemoLocation, findAlmatySeller } from './seed-locations.ts';

const REVIEW_PERIOD_DAYS = 20;
const MAX_REVIEWS_PER_LOCATION = 100;
const NEWEST_REVIEW_DAYS_AGO = [2, 3, 4, 5, 6];

export interface PastOrder extends PastOrderTemplate {
  location: DemoLocation;
  buyerId: string;
}

/**
 * Each review has its own buyer, which identifies it across runs and keeps concurrent orders below
 * the limit on unpaid orders per buyer.
 */
function getReviewerNumber({ template }: DemoLocation, reviewIndex: number): number {
  return Number(template.ownerPhone.slice(-4)) * MAX_REVIEWS_PER_LOCATION + reviewIndex;
}

export function planReviewedOrders(
  context: SeedContext,
  locations: DemoLocation[],
): Promise<PastOrder[]> {
  const pastOrders = locations.flatMap((location, locationIndex) => {
    const { offers, reviewStars } = location.template;
    const intervalDays = Math.ceil(REVIEW_PERIOD_DAYS / reviewStars.length);
    return buildReviews(reviewStars, locationIndex * 3).map(
      async (review, index): Promise<PastOrder> => ({
        location,
        buyerId: await ensureDemoBuyer(context, getReviewerNumber(location, index)),
        offer: getCyclicItem(offers, index),
        qty: 1,
        daysAgo: getCyclicItem(NEWEST_REVIEW_DAYS_AGO, locationIndex) + index * intervalDays,
        outcome: 'collected',
        review,
      }),
    );
  });
  return Promise.all(pastOrders);
}

export function planTestBuyerOrders(locations: DemoLocation[], buyerId: string): PastOrder[] {
  return TEST_BUYER_ORDERS.flatMap(template => {
    const location = findAlmatySeller(locations, template.offer);
    return location ? { ...template, location, buyerId } : [];
  });
}

/** Plans nothing when the test bakery already has an offer from yesterday evening. */
export async function planYesterdayOrders(
  context: SeedContext,
  locations: DemoLocation[],
): Promise<PastOrder[]> {
  const location = locations.find(({ template }) => template === TEST_BAKERY);
  const pickupEnd = new Date(buildPastWindow(context.nowMs, 1).pickupEnd);
  if (
    !location ||
    (await context.manager.existsBy(OfferEntity, { locationId: location.id, pickupEnd }))
  ) {
    return [];
  }
  const buyerId = await ensureDemoBuyer(context, 0);
  return [{ location, buyerId, offer: YESTERDAY_OFFER, qty: 3, daysAgo: 1, outcome: 'collected' }];
}
