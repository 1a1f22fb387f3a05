import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { DomainError } from '../common/domain-error.ts';
import { CityEntity } from './entities/city.entity.ts';
import { getUtcOffsetMinutes } from './utc-offset.ts';

@Injectable()
export class CitiesService {
  /** Time zones by city id. Only a migration changes them. */
  private readonly timezones = new Map<string, string>();

  constructor(@InjectRepository(CityEntity) private readonly cities: Repository<CityEntity>) {}

  async getActiveCity(cityId: string, manager = this.cities.manager): Promise<CityEntity> {
    const city = await manager.findOneBy(CityEntity, { id: cityId, active: true });
    if (!city) {
      throw new DomainError('CITY_UNAVAILABLE');
    }
    return city;
  }

  /** Accepts an inactive city. Throws `CITY_UNAVAILABLE` for an unknown `cityId`. */
  async getUtcOffsetMinutes(cityId: string, time: Date): Promise<number> {
    const timezone =
      this.timezones.get(cityId) ?? (await this.cities.findOneBy({ id: cityId }))?.timezone;
    if (timezone === undefined) {
      throw new DomainError('CITY_UNAVAILABLE');
    }
    this.timezones.set(cityId, timezone);
    return getUtcOffsetMinutes(timezone, time);
  }
}
