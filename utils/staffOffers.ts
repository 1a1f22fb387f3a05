import type { Offer } from '../shared/contract/offers';
import { OFFER_STOCK, type Range } from '../shared/rules/limits';
import { hasWindowEnded } from '../shared/rules/pickup-window';
import { getMinuteOfDay } from './windowSelection';

/** Night, morning, afternoon and evening. */
const DAY_PART_MINUTES = 6 * 60;

interface StaffOfferGroups {
  /** Ordered by pickup start, with drafts last. */
  currentOffers: Offer[];
  /** The latest expired offer for each title and part of the day that has no upcoming offer. */
  repeatableOffers: Offer[];
}

/** Reads the clock as well as `status`, which can be cached. A draft never expires. */
export function isOfferExpired(offer: Offer, nowMs: number): boolean {
  return offer.status === 'expired' || (offer.status !== 'draft' && hasWindowEnded(offer, nowMs));
}

export function getSoldCount(offer: Offer): number {
  return offer.stockTotal - offer.stockRemaining;
}

/** Returns the values that `stockTotal` can take once `soldCount` boxes are sold. */
export function getStockRange(soldCount: number): Range {
  return { min: Math.max(OFFER_STOCK.min, soldCount), max: OFFER_STOCK.max };
}

function getRepeatKey(offer: Offer): string {
  const startMinute = getMinuteOfDay(offer.pickupStart, offer.utcOffsetMinutes);
  return `${Math.floor(startMinute / DAY_PART_MINUTES)} ${offer.title}`;
}

function compareCurrentOffers(left: Offer, right: Offer): number {
  return (
    Number(left.status === 'draft') - Number(right.status === 'draft') ||
    Date.parse(left.pickupStart) - Date.parse(right.pickupStart)
  );
}

/** `offers` must be ordered latest first, as the API returns them. */
export function groupStaffOffers(offers: Offer[], nowMs: number): StaffOfferGroups {
  const currentOffers = offers
    .filter(offer => !isOfferExpired(offer, nowMs))
    .sort(compareCurrentOffers);
  const upcomingOffers = currentOffers.filter(offer => !hasWindowEnded(offer, nowMs));
  const seenKeys = new Set(upcomingOffers.map(getRepeatKey));
  const repeatableOffers: Offer[] = [];
  for (const offer of offers) {
    if (isOfferExpired(offer, nowMs) && !seenKeys.has(getRepeatKey(offer))) {
      seenKeys.add(getRepeatKey(offer));
      repeatableOffers.push(offer);
    }
  }
  return { currentOffers, repeatableOffers };
}
