import { FavoriteEntity } from '../../server/src/favorites/entities/favorite.entity.ts';
import { FavoritesService } from '../../server/src/favorites/favorites.service.ts';
import { FAVORITE_OFFERS } from './content/test-buyer.ts';
import type { SeedContext } from './seed-context.ts';
import { type DemoLocation, findAlmatySeller } from './seed-locations.ts';

/** Does nothing when `userId` already has a favorite. */
export async function seedFavorites(
  { app, manager }: SeedContext,
  locations: DemoLocation[],
  userId: string,
): Promise<void> {
  if (await manager.existsBy(FavoriteEntity, { userId })) {
    return;
  }
  for (const location of FAVORITE_OFFERS.flatMap(
    offer => findAlmatySeller(locations, offer) ?? [],
  )) {
    await app.get(FavoritesService).addFavorite(userId, location.id);
  }
}
