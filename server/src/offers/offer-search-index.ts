import { type EntityManager, Not } from 'typeorm';
import { toSearchVector } from '../catalog/text-search.ts';
import type { LocationEntity } from '../locations/entities/location.entity.ts';
import { OfferEntity } from './entities/offer.entity.ts';

export function buildOfferSearchVector(title: string, location: LocationEntity): string {
  return toSearchVector(title, location.name);
}

/** Call when `location` is renamed, while holding its write lock. */
export async function reindexOffers(
  manager: EntityManager,
  location: LocationEntity,
): Promise<void> {
  const offers = await manager.find(OfferEntity, {
    select: { id: true, title: true },
    where: { locationId: location.id, status: Not('expired') },
    order: { id: 'ASC' },
    lock: { mode: 'pessimistic_write' },
  });
  for (const { id, title } of offers) {
    await manager.update(OfferEntity, id, {
      searchVector: buildOfferSearchVector(title, location),
    });
  }
}
