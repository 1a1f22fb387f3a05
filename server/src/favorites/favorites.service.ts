import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, type SelectQueryBuilder } from 'typeorm';
import type { Page } from '../../../shared/contract/common.ts';
import type { LocationListItem } from '../../../shared/contract/locations.ts';
import { MAX_FAVORITE_COUNT } from '../../../shared/rules/limits.ts';
import { lockActiveUser } from '../accounts/lock-active-user.ts';
import { VISIBLE_LOCATION_CONDITION } from '../catalog/visibility-sql.ts';
import { DomainError } from '../common/domain-error.ts';
import { fetchPageByTimestamp, type PageQueryDto } from '../common/pagination.ts';
import { LocationEntity } from '../locations/entities/location.entity.ts';
import { LocationsService } from '../locations/locations.service.ts';
import { Clock } from '../ports/clock.ts';
import { FavoriteEntity } from './entities/favorite.entity.ts';

interface JoinedFavorite extends FavoriteEntity {
  location: LocationEntity;
}

@Injectable()
export class FavoritesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly locations: LocationsService,
    private readonly clock: Clock,
  ) {}

  async listFavorites(userId: string, query: PageQueryDto): Promise<Page<LocationListItem>> {
    const builder = this.selectFavorites(this.dataSource.manager, userId);
    const { items, nextCursor } = await fetchPageByTimestamp(builder, 'createdAt', 'DESC', query);
    const locations = items.map(favorite => favorite.location);
    return { items: await this.locations.buildListItems(locations), nextCursor };
  }

  async addFavorite(userId: string, locationId: string): Promise<void> {
    await this.locations.getVisibleLocation(locationId);
    await this.dataSource.transaction(async manager => {
      // The lock keeps concurrent requests of one user within the limit.
      await lockActiveUser(manager, userId);
      if (await manager.existsBy(FavoriteEntity, { userId, locationId })) {
        return;
      }
      if ((await this.selectFavorites(manager, userId).getCount()) >= MAX_FAVORITE_COUNT) {
        throw new DomainError('FAVORITE_LIMIT_REACHED', { max: MAX_FAVORITE_COUNT });
      }
      await manager.insert(FavoriteEntity, { userId, locationId, createdAt: this.clock.now() });
    });
  }

  async removeFavorite(userId: string, locationId: string): Promise<void> {
    await this.dataSource.manager.delete(FavoriteEntity, { userId, locationId });
  }

  /** A hidden location is neither listed nor counted, because the user could not remove it. */
  private selectFavorites(
    manager: EntityManager,
    userId: string,
  ): SelectQueryBuilder<JoinedFavorite> {
    return manager
      .createQueryBuilder<JoinedFavorite>(FavoriteEntity, 'favorite')
      .innerJoinAndMapOne(
        'favorite.location',
        LocationEntity,
        'location',
        'location.id = favorite.locationId',
      )
      .where({ userId })
      .andWhere(VISIBLE_LOCATION_CONDITION);
  }
}
