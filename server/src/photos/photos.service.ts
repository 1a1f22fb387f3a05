import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, In, Repository } from 'typeorm';
import type { PhotoPurpose, PhotoSize, UploadedPhoto } from '../../../shared/contract/photos.ts';
import { DAY_MS } from '../../../shared/rules/time.ts';
import { DomainError, requireFound } from '../common/domain-error.ts';
import { assertWithinQuotas } from '../common/row-quota.ts';
import { Clock } from '../ports/clock.ts';
import { PhotoEntity } from './entities/photo.entity.ts';
import { buildPhotoUrl, parsePhotoUrl } from './photo-url.ts';
import { type PhotoSource, transcodePhoto } from './transcode-photo.ts';

/** Long enough for a draft that the app restores days later to keep its uploads. */
const UNUSED_PHOTO_TTL_MS = 7 * DAY_MS;
const UPLOADS_PER_DAY = 200;

const IMAGE_COLUMNS = { card: 'cardImage', full: 'fullImage' } as const;

interface PhotoViewer {
  userId: string | undefined;
  isBackoffice: boolean;
}

@Injectable()
export class PhotosService {
  constructor(
    @InjectRepository(PhotoEntity) private readonly photos: Repository<PhotoEntity>,
    private readonly clock: Clock,
  ) {}

  async storePhoto(
    userId: string,
    source: PhotoSource,
    purpose: PhotoPurpose,
  ): Promise<UploadedPhoto> {
    await assertWithinQuotas(this.photos, this.clock.now(), [
      { where: { ownerUserId: userId }, maxCount: UPLOADS_PER_DAY, periodMs: DAY_MS },
    ]);
    const { card, full } = await transcodePhoto(source);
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

  async getImage(
    photoId: string,
    size: PhotoSize,
    viewer: PhotoViewer,
  ): Promise<{ image: Buffer; isPublic: boolean }> {
    const imageColumn = IMAGE_COLUMNS[size];
    const photo = requireFound(
      await this.photos.findOne({
        select: { id: true, ownerUserId: true, purpose: true, [imageColumn]: true },
        where: { id: photoId },
      }),
    );
    const isPublic = photo.purpose !== 'support';
    if (!isPublic && !viewer.isBackoffice && viewer.userId !== photo.ownerUserId) {
      throw new DomainError('NOT_FOUND');
    }
    return { image: photo[imageColumn], isPublic };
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
