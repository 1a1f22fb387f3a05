import type { LocationCategory } from '../../../shared/contract/locations.ts';
import type { OfferInput } from '../../../shared/contract/offers.ts';
import type { CancellationCause } from '../../../shared/contract/orders.ts';
import type { ReviewInput } from '../../../shared/contract/reviews.ts';
import type { SupportThreadStatus } from '../../../shared/contract/support.ts';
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

export interface PastOrderTemplate {
  offer: OfferTemplate;
  qty: number;
  daysAgo: number;
  outcome: 'collected' | 'no_show' | 'payment_declined' | 'buyer_cancelled' | 'staff_cancelled';
  review?: ReviewInput;
}

export interface SupportThreadTemplate {
  /** Identifies the thread across runs. */
  idempotencyKey: string;
  /** Links the thread to the test buyer's order with this cause. */
  orderCancellationCause?: CancellationCause;
  hoursAgo: number;
  /** The user has read a closed thread, but not the last reply of an open one. */
  status: SupportThreadStatus;
  question: string;
  /** Alternate between the agent and the user, starting with the agent. */
  replies: string[];
}
