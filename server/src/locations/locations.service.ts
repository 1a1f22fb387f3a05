import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository, type SelectQueryBuilder } from 'typeorm';
import type { Page } from '../../../shared/contract/common.ts';
import type { LocationDetail, LocationListItem } from '../../../shared/contract/locations.ts';
import { toSearchQuery } from '../catalog/text-search.ts';
import { buildLiveOfferCondition, VISIBLE_LOCATION_CONDITION } from '../catalog/visibility-sql.ts';
import { CitiesService } from '../cities/cities.service.ts';
import { requireFound } from '../common/domain-error.ts';
import { fetchPageByTimestamp } from '../common/pagination.ts';
import { OfferEntity } from '../offers/entities/offer.entity.ts';
import { Clock } from '../ports/clock.ts';
import type { LocationSearchQueryDto } from './dto/location-search-query.dto.ts';
import { LocationEntity } from './entities/location.entity.ts';
import { toLocationDetail, toLocationSummary } from './location.mapper.ts';

@Injectable()
export class LocationsService {
  constructor(
    @InjectRepository(LocationEntity) private readonly locations: Repository<LocationEntity>,
    private readonly cities: CitiesService,
    private readonly clock: Clock,
  ) {}

  /** Returns the location that `userId` owns, in any status, or throws `NOT_FOUND`. */
  async getOwnLocation(userId: string): Promise<LocationEntity> {
    return requireFound(await this.locations.findOneBy({ ownerUserId: userId }));
  }

  /** Throws `NOT_FOUND` unless buyers can see the location. */
  async getVisibleLocation(id: string): Promise<LocationEntity> {
    return requireFound(await this.selectVisibleLocations().andWhere({ id }).getOne());
  }

  async searchLocations(query: LocationSearchQueryDto): Promise<Page<LocationListItem>> {
    const builder = this.selectVisibleLocations().andWhere({ cityId: query.cityId });
    const searchQuery = toSearchQuery(query.q);
    if (searchQuery !== undefined) {
      // Without the sub-select, the planner overestimates prefix matches and skips the index.
      builder.andWhere('location.search_vector @@ (SELECT CAST(:searchQuery AS tsquery))', {
        searchQuery,
      });
    }
    const { items, nextCursor } = await fetchPageByTimestamp(builder, 'createdAt', 'ASC', query);
    return { items: await this.buildListItems(items), nextCursor };
  }

  async buildListItems(locations: LocationEntity[]): Promise<LocationListItem[]> {
    const counts = await this.countLiveOffers(locations.map(location => location.id));
    return locations.map(location => ({
      ...toLocationSummary(location),
      liveOfferCount: counts.get(location.id) ?? 0,
    }));
  }

  async buildDetail(location: LocationEntity): Promise<LocationDetail> {
    const counts = await this.countLiveOffers([location.id]);
    const offsetMinutes = await this.cities.getUtcOffsetMinutes(location.cityId, this.clock.now());
    return toLocationDetail(location, counts.get(location.id) ?? 0, offsetMinutes);
  }

  private selectVisibleLocations(): SelectQueryBuilder<LocationEntity> {
    return this.locations.createQueryBuilder('location').where(VISIBLE_LOCATION_CONDITION);
  }

  private async countLiveOffers(ids: string[]): Promise<Map<string, number>> {
    const rows = await this.selectVisibleLocations()
      .innerJoin(OfferEntity, 'offer', 'offer.location_id = location.id')
      .andWhere('location.id = ANY(:ids)', { ids })
      .andWhere(buildLiveOfferCondition(':now'), { now: this.clock.now() })
      .select('location.id', 'id')
      .addSelect('count(*)::integer', 'count')
      .groupBy('location.id')
      .getRawMany<{ id: string; count: number }>();
    return new Map(rows.map(row => [row.id, row.count]));
  }
}
