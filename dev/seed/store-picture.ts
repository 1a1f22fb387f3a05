import type { PhotoPurpose } from '../../shared/contract/photos.ts';
import { DAY_MS } from '../../shared/rules/time.ts';
import { PhotoEntity } from '../../server/src/photos/entities/photo.entity.ts';
import { buildPhotoUrl } from '../../server/src/photos/photo-url.ts';
import { loadPicture } from './pictures/load-picture.ts';
import type { SeedContext } from './seed-context.ts';

/** Returns the photo's URL. Bypasses `PhotosService`, whose serial encoding would delay start-up. */
export async function storePicture(
  { manager, ports, nowMs }: SeedContext,
  ownerUserId: string,
  scene: string,
  purpose: PhotoPurpose,
): Promise<string> {
  const { card, full } = await loadPicture(scene);
  const photo = manager.create(PhotoEntity, {
    ownerUserId,
    purpose,
    cardImage: card,
    fullImage: full,
    createdAt: ports.clock.now(),
    usageCheckAt: new Date(nowMs + DAY_MS),
  });
  await manager.insert(PhotoEntity, photo);
  return buildPhotoUrl(photo.id);
}
