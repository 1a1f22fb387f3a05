import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, In, Repository } from 'typeorm';
import type { PhotoPurpose, UploadedPhoto } from '../../../shared/contract/photos.ts';
import { DAY_MS } from '../../../shared/rules/time.ts';
import { DomainError } from '../common/domain-error.ts';
import { Clock } from '../ports/clock.ts';
import { PhotoEntity } from './entities/photo.entity.ts';
import { buildPhotoUrl, parsePhotoUrl } from './photo-url.ts';
import { transcodePhoto } from './transcode-photo.ts';

/** Long enough for a draft that the app restores days later to keep its uploads. */
const UNUSED_PHOTO_TTL_MS = 7 * DAY_MS;

@Injectable()
export class PhotosService {
  constructor(
    @InjectRepository(PhotoEntity) private readonly photos: Repository<PhotoEntity>,
    private readonly clock: Clock,
  ) {}

  /** Stores `image`, an encoded JPEG, PNG or WebP file, as an upload of `userId`. */
  async storePhoto(userId: string, image: Buffer, purpose: PhotoPurpose): Promise<UploadedPhoto> {
    const { card, full } = await transcodePhoto(image);
    const photo = this.photos.create({
      ownerUserId: userId,
      purpose,
      cardImage: card,
      fullImage: full,
      createdAt: this.clock.now(),
      usageCheckAt: this.getNextUsageCheck(),
    });
    await this.photos.insert(photo);
    return { url: buildPhotoUrl(photo.id) };
  }

  /**
   * Throws `PHOTO_NOT_FOUND` unless `userId` uploaded every URL for `purpose`. Call it in the
   * transaction that stores the URLs: it also postpones their clean-up.
   */
  async assertOwnedPhotos(
    manager: EntityManager,
    userId: string,
    urls: readonly string[],
    purpose: PhotoPurpose,
  ): Promise<void> {
    if (urls.length === 0) {
      return;
    }
    const photoIds = urls.map(parsePhotoUrl).filter(photoId => photoId !== null);
    const { affected } = await manager.update(
      PhotoEntity,
      { id: In(photoIds), ownerUserId: userId, purpose },
      { usageCheckAt: this.getNextUsageCheck() },
    );
    if (affected !== new Set(urls).size) {
      throw new DomainError('PHOTO_NOT_FOUND');
    }
  }

  private getNextUsageCheck(): Date {
    return new Date(this.clock.now().getTime() + UNUSED_PHOTO_TTL_MS);
  }
}
