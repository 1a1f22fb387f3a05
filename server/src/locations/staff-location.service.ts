import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { LocationDetail, LocationInput } from '../../../shared/contract/locations.ts';
import { requiresReapproval, validateLocation } from '../../../shared/rules/location.ts';
import { lockActiveUser } from '../accounts/lock-active-user.ts';
import { toSearchVector } from '../catalog/text-search.ts';
import { CityEntity } from '../cities/entities/city.entity.ts';
import { CitiesService } from '../cities/cities.service.ts';
import { assertNoFieldErrors, DomainError } from '../common/domain-error.ts';
import { reindexOffers } from '../offers/offer-search-index.ts';
import { OrderDeadlinesService } from '../orders/lifecycle/order-deadlines.service.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { Clock } from '../ports/clock.ts';
import { hasActiveOrders } from './active-orders.ts';
import { LocationEntity } from './entities/location.entity.ts';
import { LocationsService } from './locations.service.ts';
import { lockOwnLocation } from './lock-own-location.ts';

@Injectable()
export class StaffLocationService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly locations: LocationsService,
    private readonly cities: CitiesService,
    private readonly photos: PhotosService,
    private readonly orderDeadlines: OrderDeadlinesService,
    private readonly clock: Clock,
  ) {}

  async getLocation(userId: string): Promise<LocationDetail> {
    const location = await this.locations.getOwnLocation(userId);
    const detail = await this.locations.buildDetail(location);
    return { ...detail, approvedPoint: location.approvedPoint };
  }

  async createLocation(userId: string, input: LocationInput): Promise<LocationDetail> {
    await this.dataSource.transaction(async manager => {
      // The lock serializes concurrent requests of one user.
      await lockActiveUser(manager, userId);
      if (await manager.existsBy(LocationEntity, { ownerUserId: userId })) {
        throw new DomainError('LOCATION_ALREADY_EXISTS');
      }
      await this.assertValidInput(manager, userId, input);
      await manager.insert(LocationEntity, {
        ...input,
        ownerUserId: userId,
        status: 'pending',
        searchVector: toSearchVector(input.name),
        createdAt: this.clock.now(),
      });
    });
    return this.getLocation(userId);
  }

  async updateLocation(userId: string, update: Partial<LocationInput>): Promise<LocationDetail> {
    const { id: locationId } = await this.locations.getOwnLocation(userId);
    await this.orderDeadlines.applyDeadlines({ locationId });
    await this.dataSource.transaction(async manager => {
      const saved = await lockOwnLocation(manager, userId, 'pessimistic_write');
      const edited = { ...saved, ...update };
      await this.assertValidInput(manager, userId, edited, saved);
      const isIdentityChanged = requiresReapproval(saved, edited);
      if (isIdentityChanged && (await hasActiveOrders(manager, saved.id))) {
        throw new DomainError('LOCATION_HAS_ACTIVE_ORDERS');
      }
      if (edited.name !== saved.name) {
        await reindexOffers(manager, edited);
      }
      await manager.update(LocationEntity, saved.id, {
        ...update,
        status: isIdentityChanged && saved.status === 'active' ? 'pending' : saved.status,
        searchVector: toSearchVector(edited.name),
      });
    });
    return this.getLocation(userId);
  }

  /** A location stays editable in a deactivated city, but cannot move to one. */
  private async assertValidInput(
    manager: EntityManager,
    userId: string,
    input: LocationInput,
    saved?: LocationEntity,
  ): Promise<void> {
    const city =
      input.cityId === saved?.cityId
        ? await manager.findOneByOrFail(CityEntity, { id: input.cityId })
        : await this.cities.getActiveCity(input.cityId, manager);
    assertNoFieldErrors(validateLocation(input, city));
    if (typeof input.photoUrl === 'string' && input.photoUrl !== saved?.photoUrl) {
      await this.photos.assertOwnedPhotos(manager, userId, [input.photoUrl], 'location');
    }
  }
}
