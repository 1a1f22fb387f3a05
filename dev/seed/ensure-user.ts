import { IsNull } from 'typeorm';
import type { Role } from '../../shared/contract/accounts.ts';
import { UserEntity } from '../../server/src/accounts/entities/user.entity.ts';
import type { SeedContext } from './seed-context.ts';

/**
 * Returns the id of the account of `phone`, inserting it if needed. Signing in instead would start
 * the number's resend interval.
 */
export async function ensureUser(
  { manager, ports }: SeedContext,
  phone: string,
  role: Role,
  cityId: string,
): Promise<string> {
  const user =
    (await manager.findOneBy(UserEntity, { phone, deletionRequestedAt: IsNull() })) ??
    (await manager.save(
      manager.create(UserEntity, {
        phone,
        role,
        cityId,
        language: 'ru',
        createdAt: ports.clock.now(),
      }),
    ));
  return user.id;
}
