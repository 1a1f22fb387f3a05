import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager, LessThanOrEqual } from 'typeorm';
import { DAY_MS, HOUR_MS } from '../../../shared/rules/time.ts';
import { UserEntity } from '../accounts/entities/user.entity.ts';
import { FavoriteEntity } from '../favorites/entities/favorite.entity.ts';
import { JobScheduler } from '../jobs/job-scheduler.ts';
import { LocationEntity } from '../locations/entities/location.entity.ts';
import { OfferEntity } from '../offers/entities/offer.entity.ts';
import { OrderEntity } from '../orders/entities/order.entity.ts';
import { Clock } from '../ports/clock.ts';

/** Sign-in codes hold the phone number for as long, to enforce the daily SMS limit. */
const ERASURE_DELAY_MS = DAY_MS;

const ITEMS_WITHOUT_OWNER_CONTENT = `(
  SELECT jsonb_agg(item || '{"photoUrl": null, "terms": ""}') FROM jsonb_array_elements(items) item
)`;

/**
 * A location with orders keeps its name and address for the accounts. Its free text is cleared,
 * in the order snapshots too, because owners put contact details there.
 */
async function eraseLocation(manager: EntityManager, locationId: string): Promise<void> {
  await manager.delete(OfferEntity, { locationId });
  await manager.delete(FavoriteEntity, { locationId });
  const { affected: orderCount } = await manager.update(
    OrderEntity,
    { locationId },
    {
      items: () => ITEMS_WITHOUT_OWNER_CONTENT,
      locationSnapshot: () => `location_snapshot || '{"pickupNote": ""}'`,
    },
  );
  if (orderCount === 0) {
    await manager.delete(LocationEntity, locationId);
  } else {
    await manager.update(LocationEntity, locationId, { photoUrl: null, pickupNote: '' });
  }
}

async function eraseAccount(manager: EntityManager, userId: string): Promise<void> {
  const location = await manager.findOneBy(LocationEntity, { ownerUserId: userId });
  // Foreign keys delete the photos, threads and favourites, and detach orders and the location.
  const { affected } = await manager.delete(UserEntity, userId);
  if (affected && location) {
    await eraseLocation(manager, location.id);
  }
}

@Injectable()
export class AccountErasureService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobScheduler: JobScheduler,
  ) {}

  onModuleInit(): void {
    this.jobScheduler.registerJob({
      name: 'erase-deleted-accounts',
      intervalMs: HOUR_MS,
      run: () => this.eraseDueAccounts(),
    });
  }

  private async eraseDueAccounts(): Promise<void> {
    const cutoff = new Date(this.clock.now().getTime() - ERASURE_DELAY_MS);
    const users = await this.dataSource.manager.find(UserEntity, {
      select: { id: true },
      where: { deletionRequestedAt: LessThanOrEqual(cutoff) },
    });
    for (const { id } of users) {
      // A failed account is retried by the next run and does not block the others.
      await this.dataSource
        .transaction(manager => eraseAccount(manager, id))
        .catch((error: unknown) => Logger.error(error));
    }
  }
}
