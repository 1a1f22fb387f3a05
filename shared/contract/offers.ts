import type { IsoDateTime, PickupWindow, ZonedPickupWindow } from './common.ts';

export const CONTENTS_CATEGORIES = ['bakery', 'desserts', 'meals', 'groceries', 'mixed'] as const;
export type ContentsCategory = (typeof CONTENTS_CATEGORIES)[number];

export const DIETS = ['halal', 'vegetarian', 'vegan'] as const;
export type Diet = (typeof DIETS)[number];

export type OfferStatus = 'draft' | 'live' | 'paused' | 'sold_out' | 'expired';

export interface OfferInput extends PickupWindow {
  title: string;
  description: string;
  contentsCategory: ContentsCategory;
  priceKzt: number;
  originalPriceKzt: number;
  stockTotal: number;
  terms: string;
  /** Photo URLs. The first is the cover. */
  photos: string[];
  diets?: Diet[];
  allergenNote?: string;
}

export interface Offer extends Required<OfferInput>, ZonedPickupWindow {
  id: string;
  locationId: string;
  stockRemaining: number;
  status: OfferStatus;
  updatedAt: IsoDateTime;
}
