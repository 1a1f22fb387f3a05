import { IsNull } from 'typeorm';
import type { Role } from '../../shared/contract/accounts.ts';
import { UserEntity } from '../../server/src/accounts/entities/user.entity.ts';
import { ALMATY } from '../geography/almaty.ts';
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

/** Returns the id of the buyer whose phone number ends in `buyerNumber` (at most 6 digits). */
export function ensureDemoBuyer(context: SeedContext, buyerNumber: number): Promise<string> {
  const phone = `+77009${String(buyerNumber).padStart(6, '0')}`;
  return ensureUser(context, phone, 'buyer', ALMATY.cityId);
}
