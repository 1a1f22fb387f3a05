import type { Offer, OfferInput } from '../../../shared/contract/offers.ts';
import type { OfferEntity } from './entities/offer.entity.ts';
import { resolveOfferStatus } from './offer-status.ts';

export type OfferRow = Omit<OfferEntity, 'cityId' | 'createdAt'>;
type OfferInputColumns = Pick<OfferEntity, keyof OfferInput>;

export function toOfferColumns(input: OfferInput): OfferInputColumns {
  return {
    ...input,
    pickupStart: new Date(input.pickupStart),
    pickupEnd: new Date(input.pickupEnd),
    diets: input.diets ?? [],
    allergenNote: input.allergenNote ?? '',
  };
}

export function toOfferInput(offer: OfferInputColumns): Required<OfferInput> {
  return {
    title: offer.title,
    description: offer.description,
    contentsCategory: offer.contentsCategory,
    priceKzt: offer.priceKzt,
    originalPriceKzt: offer.originalPriceKzt,
    stockTotal: offer.stockTotal,
    pickupStart: offer.pickupStart.toISOString(),
    pickupEnd: offer.pickupEnd.toISOString(),
    terms: offer.terms,
    photos: offer.photos,
    diets: offer.diets,
    allergenNote: offer.allergenNote,
  };
}

export function toOffer(offer: OfferRow, now: Date, utcOffsetMinutes: number): Offer {
  return Object.assign(toOfferInput(offer), {
    id: offer.id,
    locationId: offer.locationId,
    stockRemaining: offer.stockRemaining,
    status: resolveOfferStatus(offer, now),
    utcOffsetMinutes,
    updatedAt: offer.updatedAt.toISOString(),
  });
}
