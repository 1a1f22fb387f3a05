import { MoreThan, Not } from 'typeorm';
import { OfferEntity } from '../../server/src/offers/entities/offer.entity.ts';
import { toOfferInput } from '../../server/src/offers/offer.mapper.ts';
import type { OfferTemplate } from './content/types.ts';
import {
  buildSlotWindow,
  getMinPickupEnd,
  isWindowInSlot,
  PICKUP_SLOTS,
  type PickupSlot,
} from './pickup-slots.ts';
import { publishOffer } from './publish-offer.ts';
import type { SeedContext } from './seed-context.ts';
import type { DemoLocation } from './seed-locations.ts';

const MIN_OFFER_COUNT_PER_SLOT = 3;

interface Listing {
  location: DemoLocation;
  template: OfferTemplate;
  /** Published offers of `template` whose window has not ended. */
  currentOffers: OfferEntity[];
}

/**
 * Selects the listings without a current offer. Offers leave their slot as time passes, so a slot
 * that would still be too empty also gets a second window for some listings.
 */
function selectListingsToPublish(listings: Listing[], slot: PickupSlot, nowMs: number): Listing[] {
  const unpublished = listings.filter(listing => listing.currentOffers.length === 0);
  const outOfSlot = listings.filter(
    ({ currentOffers }) =>
      currentOffers.length > 0 &&
      currentOffers.every(
        offer => offer.status === 'live' && !isWindowInSlot(toOfferInput(offer), slot, nowMs),
      ),
  );
  const missingCount = MIN_OFFER_COUNT_PER_SLOT - (listings.length - outOfSlot.length);
  return [...unpublished, ...outOfSlot.slice(0, Math.max(0, missingCount))];
}

/** Gives each city offers for now, for later and for tomorrow. Existing offers are not changed. */
export async function seedCurrentOffers(
  context: SeedContext,
  locations: DemoLocation[],
): Promise<void> {
  const { manager, nowMs } = context;
  const offers = await manager.findBy(OfferEntity, {
    pickupEnd: MoreThan(getMinPickupEnd(nowMs)),
    status: Not('draft'),
  });
  const listings = locations
    .filter(location => !location.template.hasNoCurrentOffers)
    .flatMap(location =>
      location.template.offers.map(template => ({
        location,
        template,
        currentOffers: offers.filter(
          offer => offer.locationId === location.id && offer.title === template.title,
        ),
      })),
    );
  for (const cityId of new Set(locations.map(location => location.cityId))) {
    for (const slot of PICKUP_SLOTS) {
      const slotListings = listings.filter(
        ({ location, template }) => location.cityId === cityId && template.slot === slot,
      );
      await Promise.all(
        selectListingsToPublish(slotListings, slot, nowMs).map(async listing => {
          const window = buildSlotWindow(slot, nowMs, slotListings.indexOf(listing));
          if (window) {
            await publishOffer(context, listing.location, listing.template, window);
          }
        }),
      );
    }
  }
}
