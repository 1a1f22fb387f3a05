import type { EntityManager } from 'typeorm';
import { DomainError } from '../common/domain-error.ts';
import { queryPrepared } from '../common/query-prepared.ts';

/**
 * Serializes the transactions of one user. Throws `UNAUTHENTICATED` when the user requested
 * deletion after the current request was authenticated.
 */
export async function lockActiveUser(manager: EntityManager, userId: string): Promise<void> {
  const [user] = await queryPrepared(
    manager,
    'SELECT id FROM users WHERE id = $1 AND deletion_requested_at IS NULL FOR NO KEY UPDATE',
    [userId],
  );
  if (!user) {
    throw new DomainError('UNAUTHENTICATED');
  }
}
