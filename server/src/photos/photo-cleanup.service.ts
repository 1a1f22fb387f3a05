import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, In, LessThanOrEqual } from 'typeorm';
import { DAY_MS, HOUR_MS } from '../../../shared/rules/time.ts';
import { JobScheduler } from '../jobs/job-scheduler.ts';
import { Clock } from '../ports/clock.ts';
import { PhotoEntity } from './entities/photo.entity.ts';
import { PHOTO_URL_PREFIX } from './photo-url.ts';

const BATCH_SIZE = 100;
const USAGE_RECHECK_INTERVAL_MS = 30 * DAY_MS;

/**
 * Only the uploader can reference a photo, so each branch reads one user's rows through an index.
 * `OFFSET 0` keeps the planner from turning the subquery into a join over whole tables.
 */
const DELETE_UNREFERENCED_PHOTOS = `
  DELETE FROM photos photo
  WHERE photo.id = ANY($1) AND NOT EXISTS (
    SELECT FROM locations
    WHERE owner_user_id = photo.owner_user_id AND photo_url = $2 || photo.id
    UNION ALL
    SELECT FROM support_threads thread JOIN support_messages ON thread_id = thread.id
    WHERE thread.user_id = photo.owner_user_id AND photo_url = $2 || photo.id
    UNION ALL
    SELECT FROM locations JOIN offers ON location_id = locations.id
    WHERE owner_user_id = photo.owner_user_id AND $2 || photo.id = ANY(offers.photos)
    UNION ALL
    SELECT FROM locations JOIN orders ON location_id = locations.id
    WHERE owner_user_id = photo.owner_user_id
      AND (paid_at IS NOT NULL OR orders.status = 'reserved')
      AND items @> jsonb_build_array(jsonb_build_object('photoUrl', $2 || photo.id))
    OFFSET 0
  )`;

@Injectable()
export class PhotoCleanupService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobScheduler: JobScheduler,
  ) {}

  onModuleInit(): void {
    this.jobScheduler.registerJob({
      name: 'delete-unused-photos',
      intervalMs: HOUR_MS,
      run: () => this.deleteUnusedPhotos(),
    });
  }

  private async deleteUnusedPhotos(): Promise<void> {
    let checkedCount: number;
    do {
      checkedCount = await this.checkNextBatch();
    } while (checkedCount === BATCH_SIZE);
  }

  private checkNextBatch(): Promise<number> {
    const now = this.clock.now();
    return this.dataSource.transaction(async manager => {
      // A locked row is being attached, or is in another server's batch.
      const duePhotos = await manager.find(PhotoEntity, {
        select: { id: true },
        where: { usageCheckAt: LessThanOrEqual(now) },
        take: BATCH_SIZE,
        lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
      });
      const photoIds = duePhotos.map(photo => photo.id);
      await manager.query(DELETE_UNREFERENCED_PHOTOS, [photoIds, PHOTO_URL_PREFIX]);
      await manager.update(
        PhotoEntity,
        { id: In(photoIds) },
        { usageCheckAt: new Date(now.getTime() + USAGE_RECHECK_INTERVAL_MS) },
      );
      return photoIds.length;
    });
  }
}
