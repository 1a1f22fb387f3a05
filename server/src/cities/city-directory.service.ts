import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import type { City, CitySuggestion } from '../../../shared/contract/cities.ts';
import type { Page } from '../../../shared/contract/common.ts';
import { findNearestCity } from '../../../shared/rules/geo.ts';
import { buildLiveOfferCondition, VISIBLE_LOCATION_CONDITION } from '../catalog/visibility-sql.ts';
import { requireFound } from '../common/domain-error.ts';
import { Clock } from '../ports/clock.ts';
import { IpLocator } from '../ports/ip-locator.ts';
import { CityEntity } from './entities/city.entity.ts';
import { getUtcOffsetMinutes } from './utc-offset.ts';

const LIVE_OFFER_COUNTS_SQL = `
  SELECT location.city_id AS id, count(*)::integer
  FROM offers offer JOIN locations location ON location.id = offer.location_id
  WHERE location.city_id = ANY($1) AND ${VISIBLE_LOCATION_CONDITION}
    AND ${buildLiveOfferCondition('$2')}
  GROUP BY location.city_id`;

@Injectable()
export class CityDirectoryService {
  constructor(
    @InjectRepository(CityEntity) private readonly cities: Repository<CityEntity>,
    private readonly ipLocator: IpLocator,
    private readonly clock: Clock,
  ) {}

  async listCities(): Promise<Page<City>> {
    const cities = await this.findActiveCities();
    const counts = await this.countLiveOffers(cities);
    return { items: cities.map(city => this.toCity(city, counts)), nextCursor: null };
  }

  async suggestCity(ipAddress: string): Promise<CitySuggestion> {
    const point = this.ipLocator.locateAddress(ipAddress);
    const city = point && findNearestCity(point, await this.findActiveCities());
    return { city: city && this.toCity(city, await this.countLiveOffers([city])) };
  }

  async setCityActive(id: string, active: boolean): Promise<City> {
    await this.cities.update({ id }, { active });
    const city = requireFound(await this.cities.findOneBy({ id }));
    return this.toCity(city, await this.countLiveOffers([city]));
  }

  private findActiveCities(): Promise<CityEntity[]> {
    return this.cities.find({ where: { active: true }, order: { sortOrder: 'ASC' } });
  }

  private async countLiveOffers(cities: CityEntity[]): Promise<Map<string, number>> {
    const rows = await this.cities.query<{ id: string; count: number }[]>(LIVE_OFFER_COUNTS_SQL, [
      cities.map(city => city.id),
      this.clock.now(),
    ]);
    return new Map(rows.map(row => [row.id, row.count]));
  }

  private toCity({ sortOrder, ...city }: CityEntity, liveOfferCounts: Map<string, number>): City {
    return {
      ...city,
      utcOffsetMinutes: getUtcOffsetMinutes(city.timezone, this.clock.now()),
      liveOfferCount: liveOfferCounts.get(city.id) ?? 0,
    };
  }
}
