import type { User } from '../../../shared/contract/accounts.ts';
import type { UserEntity } from './entities/user.entity.ts';

export function toUser(user: UserEntity): User {
  return {
    id: user.id,
    phone: user.phone,
    role: user.role,
    language: user.language,
    cityId: user.cityId,
    notifyOnPayment: user.notifyOnPayment,
    notifyBeforePickup: user.notifyBeforePickup,
    notifyOnRefund: user.notifyOnRefund,
    notifyOnStaffOrders: user.notifyOnStaffOrders,
    createdAt: user.createdAt.toISOString(),
  };
}
