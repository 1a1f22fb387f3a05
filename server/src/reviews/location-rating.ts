import type { EntityManager } from 'typeorm';
import { LocationEntity } from '../locations/entities/location.entity.ts';

/** Adds `stars` to the location's rating and, for an edited review, removes `previousStars`. */
export async function updateLocationRating(
  manager: EntityManager,
  locationId: string,
  stars: number,
  previousStars?: number,
): Promise<void> {
  // FOR UPDATE would deadlock with the key-share lock of a concurrent review insert.
  const location = await manager.findOneOrFail(LocationEntity, {
    where: { id: locationId },
    lock: { mode: 'for_no_key_update' },
  });
  const ratingHistogram = location.ratingHistogram.map(
    (count, index) => count + Number(index + 1 === stars) - Number(index + 1 === previousStars),
  ) as LocationEntity['ratingHistogram'];
  const ratingCount = ratingHistogram.reduce((sum, count) => sum + count, 0);
  const starTotal = ratingHistogram.reduce((sum, count, index) => sum + count * (index + 1), 0);
  await manager.update(LocationEntity, locationId, {
    ratingHistogram,
    ratingCount,
    ratingAvg: starTotal / ratingCount,
  });
}
