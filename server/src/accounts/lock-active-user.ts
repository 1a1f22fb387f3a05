import { type EntityManager, IsNull } from 'typeorm';
import { DomainError } from '../common/domain-error.ts';
import { UserEntity } from './entities/user.entity.ts';

/**
 * Serializes the transactions of one user. Throws `UNAUTHENTICATED` when the user requested
 * deletion after the current request was authenticated.
 */
export async function lockActiveUser(manager: EntityManager, userId: string): Promise<void> {
  const user = await manager.findOne(UserEntity, {
    select: { id: true },
    where: { id: userId, deletionRequestedAt: IsNull() },
    lock: { mode: 'for_no_key_update' },
  });
  if (!user) {
    throw new DomainError('UNAUTHENTICATED');
  }
}
