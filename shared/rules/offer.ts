import type { PickupWindow } from '../contract/common.ts';
import type { FieldError, FieldErrors } from '../contract/errors.ts';
import type { Offer, OfferInput } from '../contract/offers.ts';
import {
  MAX_OFFER_LIFETIME_MS,
  MAX_OFFER_PHOTO_COUNT,
  MAX_QTY_PER_OFFER,
  OFFER_ALLERGEN_NOTE_LENGTH,
  OFFER_DESCRIPTION_LENGTH,
  OFFER_PRICE_KZT,
  OFFER_STOCK,
  OFFER_TERMS_LENGTH,
  OFFER_TITLE_LENGTH,
} from './limits.ts';
import { hasWindowEnded } from './pickup-window.ts';
import { normalizeLine } from './text.ts';
import { validateInteger, validateTextLength } from './validation.ts';

function validatePrice({ priceKzt, originalPriceKzt }: OfferInput): FieldError | undefined {
  const rangeError = validateInteger(priceKzt, OFFER_PRICE_KZT);
  if (rangeError) {
    return rangeError;
  }
  return priceKzt >= originalPriceKzt ? { code: 'PRICE_NOT_BELOW_ORIGINAL' } : undefined;
}

function validatePickupEnd(window: PickupWindow, nowMs: number): FieldError | undefined {
  const endMs = Date.parse(window.pickupEnd);
  if (endMs <= Date.parse(window.pickupStart)) {
    return { code: 'PICKUP_END_NOT_AFTER_START' };
  }
  if (hasWindowEnded(window, nowMs)) {
    return { code: 'PICKUP_END_IN_PAST' };
  }
  return endMs > nowMs + MAX_OFFER_LIFETIME_MS ? { code: 'PICKUP_END_TOO_FAR' } : undefined;
}

/**
 * Pass `savedStockTotal` when editing. An unchanged stock is not validated, because
 * staff cancellations can reduce it to 0.
 */
export function validateOffer(
  input: OfferInput,
  nowMs: number,
  savedStockTotal?: number,
): FieldErrors<OfferInput> {
  return {
    title: validateTextLength(normalizeLine(input.title), OFFER_TITLE_LENGTH),
    description: validateTextLength(input.description, OFFER_DESCRIPTION_LENGTH),
    priceKzt: validatePrice(input),
    originalPriceKzt: validateInteger(input.originalPriceKzt, OFFER_PRICE_KZT),
    stockTotal:
      input.stockTotal === savedStockTotal
        ? undefined
        : validateInteger(input.stockTotal, OFFER_STOCK),
    pickupEnd: validatePickupEnd(input, nowMs),
    terms: validateTextLength(input.terms, OFFER_TERMS_LENGTH),
    allergenNote: validateTextLength(input.allergenNote ?? '', OFFER_ALLERGEN_NOTE_LENGTH),
    photos:
      input.photos.length > MAX_OFFER_PHOTO_COUNT
        ? { code: 'TOO_MANY_ITEMS', max: MAX_OFFER_PHOTO_COUNT }
        : undefined,
  };
}

export function isOfferOrderable(offer: Offer, nowMs: number): boolean {
  return offer.status === 'live' && offer.stockRemaining > 0 && !hasWindowEnded(offer, nowMs);
}

export function getMaxOrderQty(offer: Pick<Offer, 'stockRemaining'>): number {
  return Math.min(offer.stockRemaining, MAX_QTY_PER_OFFER);
}
