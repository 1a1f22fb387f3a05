import type { EntityManager } from 'typeorm';
import { requireFound } from '../common/domain-error.ts';
import { LocationEntity } from './entities/location.entity.ts';

/** Throws `NOT_FOUND` when `userId` owns no location. Lock the location before its offers. */
export async function lockOwnLocation(
  manager: EntityManager,
  userId: string,
  mode: 'pessimistic_read' | 'pessimistic_write',
): Promise<LocationEntity> {
  return requireFound(
    await manager.findOne(LocationEntity, { where: { ownerUserId: userId }, lock: { mode } }),
  );
}
