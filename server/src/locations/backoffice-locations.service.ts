import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In, IsNull } from 'typeorm';
import type { Page } from '../../../shared/contract/common.ts';
import type { BackofficeLocation, LocationStatus } from '../../../shared/contract/locations.ts';
import { UserEntity } from '../accounts/entities/user.entity.ts';
import { createInvalidFieldError, requireFound } from '../common/domain-error.ts';
import { fetchPageByTimestamp, mapPage } from '../common/pagination.ts';
import { OrderDeadlinesService } from '../orders/lifecycle/order-deadlines.service.ts';
import type { BackofficeLocationQueryDto } from './dto/backoffice-location.dto.ts';
import { LocationEntity } from './entities/location.entity.ts';
import { toBackofficeLocation } from './location.mapper.ts';

/** Returns phone numbers by user id, without the owners who requested deletion. */
async function findOwnerPhones(
  manager: EntityManager,
  locations: LocationEntity[],
): Promise<Map<string | null, string>> {
  const owners = await manager.findBy(UserEntity, {
    id: In(locations.flatMap(location => location.ownerUserId ?? [])),
    deletionRequestedAt: IsNull(),
  });
  return new Map(owners.map(owner => [owner.id, owner.phone]));
}

@Injectable()
export class BackofficeLocationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly orderDeadlines: OrderDeadlinesService,
  ) {}

  async listLocations(query: BackofficeLocationQueryDto): Promise<Page<BackofficeLocation>> {
    const builder = this.dataSource.createQueryBuilder(LocationEntity, 'location');
    if (query.status !== undefined) {
      builder.where({ status: query.status });
    }
    const page = await fetchPageByTimestamp(builder, 'createdAt', 'DESC', query);
    const phones = await findOwnerPhones(this.dataSource.manager, page.items);
    return mapPage(page, location =>
      toBackofficeLocation(location, phones.get(location.ownerUserId) ?? null),
    );
  }

  async setStatus(id: string, status: LocationStatus): Promise<BackofficeLocation> {
    // Whether a missed pickup is refunded depends on the status at its deadline, not the new one.
    await this.orderDeadlines.closeMissedPickups({ locationId: id });
    return this.dataSource.transaction(async manager => {
      // Account deletion updates this row too, so the owner is read after the lock is held.
      const location = requireFound(
        await manager.findOne(LocationEntity, {
          where: { id },
          lock: { mode: 'pessimistic_write' },
        }),
      );
      const ownerPhone = (await findOwnerPhones(manager, [location])).get(location.ownerUserId);
      if (ownerPhone === undefined && status !== 'suspended') {
        throw createInvalidFieldError('status');
      }
      const { lat, lon } = location;
      const approvedPoint = status === 'active' ? { lat, lon } : location.approvedPoint;
      await manager.update(LocationEntity, id, { status, approvedPoint });
      return toBackofficeLocation({ ...location, status }, ownerPhone ?? null);
    });
  }
}
