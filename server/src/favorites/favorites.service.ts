import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, type SelectQueryBuilder } from 'typeorm';
import type { Page } from '../../../shared/contract/common.ts';
import type { LocationListItem } from '../../../shared/contract/locations.ts';
import { MAX_FAVORITE_COUNT } from '../../../shared/rules/limits.ts';
import { lockActiveUser } from '../accounts/lock-active-user.ts';
import { DomainError } from '../common/domain-error.ts';
import type { LocationEntity } from '../locations/entities/location.entity.ts';
import { LocationsService } from '../locations/locations.service.ts';
import { Clock } from '../ports/clock.ts';
import { FavoriteEntity } from './entities/favorite.entity.ts';

@Injectable()
export class FavoritesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly locations: LocationsService,
    private readonly clock: Clock,
  ) {}

  /** Returns one page, newest first: the app needs the whole set to mark its cards. */
  async listFavorites(userId: string): Promise<Page<LocationListItem>> {
    const locations = await this.selectFavoriteLocations(this.dataSource.manager, userId)
      .orderBy('favorite.createdAt', 'DESC')
      .getMany();
    return { items: await this.locations.buildListItems(locations), nextCursor: null };
  }

  async addFavorite(userId: string, locationId: string): Promise<void> {
    await this.locations.getVisibleLocation(locationId);
    await this.dataSource.transaction(async manager => {
      // The lock keeps concurrent requests of one user within the limit.
      await lockActiveUser(manager, userId);
      if (await manager.existsBy(FavoriteEntity, { userId, locationId })) {
        return;
      }
      if ((await this.selectFavoriteLocations(manager, userId).getCount()) >= MAX_FAVORITE_COUNT) {
        throw new DomainError('FAVORITE_LIMIT_REACHED', { max: MAX_FAVORITE_COUNT });
      }
      await manager.insert(FavoriteEntity, { userId, locationId, createdAt: this.clock.now() });
    });
  }

  async removeFavorite(userId: string, locationId: string): Promise<void> {
    await this.dataSource.manager.delete(FavoriteEntity, { userId, locationId });
  }

  /** A hidden location is neither listed nor counted, because the user could not remove it. */
  private selectFavoriteLocations(
    manager: EntityManager,
    userId: string,
  ): SelectQueryBuilder<LocationEntity> {
    return this.locations
      .selectVisibleLocations(manager)
      .innerJoin(FavoriteEntity, 'favorite', 'favorite.locationId = location.id')
      .andWhere('favorite.userId = :userId', { userId });
  }
}
