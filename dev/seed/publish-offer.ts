import type { PickupWindow } from '../../shared/contract/common.ts';
import type { Offer } from '../../shared/contract/offers.ts';
import { OfferEntity } from '../../server/src/offers/entities/offer.entity.ts';
import { OffersService } from '../../server/src/offers/offers.service.ts';
import type { OfferTemplate } from './content/types.ts';
import { drawOfferScene } from './pictures/offer-scenes.ts';
import type { SeedContext } from './seed-context.ts';
import type { DemoLocation } from './seed-locations.ts';
import { storePicture } from './store-picture.ts';

/** Reuses the photos of the location's earliest offer with the same title. */
async function ensureOfferPhotos(
  context: SeedContext,
  location: DemoLocation,
  { title, foods, photoStyles }: OfferTemplate,
): Promise<string[]> {
  const earliestOffer = await context.manager.findOne(OfferEntity, {
    where: { locationId: location.id, title },
    order: { createdAt: 'ASC' },
  });
  if (earliestOffer) {
    return earliestOffer.photos;
  }
  const scenes = photoStyles.map(style => drawOfferScene(foods, style));
  return Promise.all(scenes.map(scene => storePicture(context, location.ownerId, scene, 'offer')));
}

export async function publishOffer(
  context: SeedContext,
  location: DemoLocation,
  template: OfferTemplate,
  window: PickupWindow,
): Promise<Offer> {
  const offers = context.app.get(OffersService);
  const { slot, foods, photoStyles, ...fields } = template;
  const photos = await ensureOfferPhotos(context, location, template);
  const { id } = await offers.createOffer(location.ownerId, { ...fields, ...window, photos });
  return offers.publishOffer(location.ownerId, id);
}
