import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { DomainError } from '../common/domain-error.ts';
import { CityEntity } from './entities/city.entity.ts';

@Injectable()
export class CitiesService {
  constructor(@InjectRepository(CityEntity) private readonly cities: Repository<CityEntity>) {}

  async getActiveCity(cityId: string): Promise<CityEntity> {
    const city = await this.cities.findOneBy({ id: cityId, active: true });
    if (!city) {
      throw new DomainError('CITY_UNAVAILABLE');
    }
    return city;
  }
}
