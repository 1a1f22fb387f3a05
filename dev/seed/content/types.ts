import type { LocationCategory } from '../../../shared/contract/locations.ts';
import type { OfferInput } from '../../../shared/contract/offers.ts';
import type { PickupSlot } from '../pickup-slots.ts';
import type { OfferSceneStyle } from '../pictures/offer-scenes.ts';
import type { StorefrontStyle } from '../pictures/storefront-scenes.ts';

export interface OfferTemplate extends Omit<OfferInput, 'pickupStart' | 'pickupEnd' | 'photos'> {
  slot: PickupSlot;
  /** Noto Emoji icon names, the most prominent first. */
  foods: string[];
  /** One photo is drawn per style. */
  photoStyles: OfferSceneStyle[];
}

export interface LocationTemplate {
  /** Identifies the location across runs. */
  ownerPhone: string;
  name: string;
  category: LocationCategory;
  /** Street and house number, resolved by the schematic's address search. */
  address: string;
  pickupNote: string;
  /** Without a style the location has no photo. */
  photoStyle?: StorefrontStyle;
  offers: [OfferTemplate, ...OfferTemplate[]];
  /** The location has past offers only. */
  hasNoCurrentOffers?: boolean;
  /** One review is written per value, newest first. */
  reviewStars: number[];
}
