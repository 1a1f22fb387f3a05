import { OfferEntity } from '../../server/src/offers/entities/offer.entity.ts';
import { getReviewText } from './content/review-texts.ts';
import { TEST_BUYER_ORDERS } from './content/test-buyer.ts';
import { TEST_BAKERY, YESTERDAY_OFFER } from './content/test-locations.ts';
import type { PastOrderTemplate } from './content/types.ts';
import { ensureDemoBuyer } from './ensure-user.ts';
import { getCyclicItem } from './get-cyclic-item.ts';
import { buildPastWindow } from './pickup-slots.ts';
import type { SeedContext } from './seed-context.ts';
import { type DemoLocation, findAlmatySeller } from './seed-locations.ts';

const REVIEW_PERIOD_DAYS = 20;

export interface PastOrder extends PastOrderTemplate {
  location: DemoLocation;
  buyerId: string;
}

/** The review at index N of every location belongs to demo buyer N. */
export async function planReviewedOrders(
  context: SeedContext,
  locations: DemoLocation[],
): Promise<PastOrder[]> {
  const buyerCount = Math.max(0, ...locations.map(({ template }) => template.reviewStars.length));
  const buyerIds = await Promise.all(
    Array.from({ length: buyerCount }, (_, index) => ensureDemoBuyer(context, index)),
  );
  return locations.flatMap((location, locationIndex) => {
    const { offers, reviewStars } = location.template;
    const intervalDays = Math.ceil(REVIEW_PERIOD_DAYS / reviewStars.length);
    return reviewStars.map((stars, index) => {
      const sameStarsCount = reviewStars.slice(0, index).filter(value => value === stars).length;
      return {
        location,
        buyerId: getCyclicItem(buyerIds, index),
        offer: getCyclicItem(offers, index),
        qty: 1,
        daysAgo: 2 + (locationIndex % 5) + index * intervalDays,
        outcome: 'collected',
        review: { stars, text: getReviewText(stars, locationIndex * 3 + sameStarsCount) },
      };
    });
  });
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
