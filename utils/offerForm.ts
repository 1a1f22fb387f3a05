import type { PickupWindow } from '../shared/contract/common';
import type { FieldErrors } from '../shared/contract/errors';
import type { LocationCategory, LocationDetail } from '../shared/contract/locations';
import type { ContentsCategory, Diet, Offer, OfferInput } from '../shared/contract/offers';
import { OFFER_STOCK } from '../shared/rules/limits';
import { validateOffer } from '../shared/rules/offer';
import { hasWindowEnded } from '../shared/rules/pickup-window';
import { normalizeLine, normalizeText } from '../shared/rules/text';
import { validateInteger } from '../shared/rules/validation';
import { parseAmount } from './parseAmount';
import { buildPhotoSelection, type PhotoSelection, validatePhotoSelection } from './photoSelection';
import { getSoldCount, getStockRange } from './staffOffers';
import { buildDefaultWindow, getNextWindow } from './windowSelection';

const DEFAULT_CONTENTS_CATEGORIES: Record<LocationCategory, ContentsCategory> = {
  bakery: 'bakery',
  cafe: 'meals',
  store: 'groceries',
};

/** Numbers are kept as typed. */
export interface OfferFormValues {
  photos: PhotoSelection;
  title: string;
  contentsCategory: ContentsCategory;
  priceKzt: string;
  originalPriceKzt: string;
  stockTotal: string;
  window: PickupWindow;
  description: string;
  diets: Diet[];
  allergenNote: string;
  terms: string;
}

export function buildEmptyOfferValues(location: LocationDetail, nowMs: number): OfferFormValues {
  return {
    photos: buildPhotoSelection(),
    title: '',
    contentsCategory: DEFAULT_CONTENTS_CATEGORIES[location.category],
    priceKzt: '',
    originalPriceKzt: '',
    stockTotal: String(OFFER_STOCK.min),
    window: buildDefaultWindow(nowMs, location.utcOffsetMinutes),
    description: '',
    diets: [],
    allergenNote: '',
    terms: '',
  };
}

export function toOfferValues(offer: Offer): OfferFormValues {
  return {
    photos: buildPhotoSelection(offer.photos),
    title: offer.title,
    contentsCategory: offer.contentsCategory,
    priceKzt: String(offer.priceKzt),
    originalPriceKzt: String(offer.originalPriceKzt),
    stockTotal: String(offer.stockTotal),
    window: { pickupStart: offer.pickupStart, pickupEnd: offer.pickupEnd },
    description: offer.description,
    diets: offer.diets,
    allergenNote: offer.allergenNote,
    terms: offer.terms,
  };
}

/** Staff cancellations can leave the source's stock at 0, which a new offer cannot have. */
export function copyOfferValues(source: Offer): OfferFormValues {
  return toOfferValues({ ...source, stockTotal: Math.max(source.stockTotal, OFFER_STOCK.min) });
}

/** Replaces a window that has ended. A published offer must not move to another day by itself. */
export function renewEndedWindow(
  values: OfferFormValues,
  nowMs: number,
  savedOffer: Offer | null,
): OfferFormValues {
  if (!hasWindowEnded(values.window, nowMs)) {
    return values;
  }
  const isPublished = savedOffer !== null && savedOffer.status !== 'draft';
  const window = isPublished
    ? toOfferValues(savedOffer).window
    : getNextWindow(values.window, nowMs);
  return { ...values, window };
}

/** A copy whose window extends that of `source` sells the same food, so only its unsold boxes. */
export function excludeSoldStock(values: OfferFormValues, source: Offer): OfferFormValues {
  const extendsSource = Date.parse(values.window.pickupStart) < Date.parse(source.pickupEnd);
  return extendsSource && getSoldCount(source) > 0
    ? { ...values, stockTotal: String(source.stockRemaining) }
    : values;
}

/** Returns NaN unless `text` is a whole number. */
export function parseStock(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

/** A number that cannot be parsed becomes NaN, which `validateOfferValues` rejects. */
export function toOfferInput(values: OfferFormValues): Required<OfferInput> {
  return {
    photos: values.photos.urls,
    title: normalizeLine(values.title),
    contentsCategory: values.contentsCategory,
    priceKzt: parseAmount(values.priceKzt).amountKzt ?? NaN,
    originalPriceKzt: parseAmount(values.originalPriceKzt).amountKzt ?? NaN,
    stockTotal: parseStock(values.stockTotal),
    ...values.window,
    description: normalizeText(values.description),
    diets: values.diets,
    allergenNote: normalizeText(values.allergenNote),
    terms: normalizeText(values.terms),
  };
}

export function validateOfferValues(
  values: OfferFormValues,
  nowMs: number,
  savedOffer: Offer | null = null,
): FieldErrors<OfferInput> {
  const input = toOfferInput(values);
  const errors = validateOffer(input, nowMs, savedOffer?.stockTotal);
  const soldCount = savedOffer ? getSoldCount(savedOffer) : 0;
  return {
    ...errors,
    photos: validatePhotoSelection(values.photos) ?? errors.photos,
    priceKzt: parseAmount(values.priceKzt).error ?? errors.priceKzt,
    originalPriceKzt: parseAmount(values.originalPriceKzt).error ?? errors.originalPriceKzt,
    stockTotal:
      soldCount > 0
        ? validateInteger(input.stockTotal, getStockRange(soldCount))
        : errors.stockTotal,
  };
}
