import { Controller, Get, Ip } from '@nestjs/common';
import type { City, CitySuggestion } from '../../../shared/contract/cities.ts';
import type { Page } from '../../../shared/contract/common.ts';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { Access } from '../common/access.ts';
import { CityDirectoryService } from './city-directory.service.ts';

@Controller()
@Access('public')
export class CitiesController {
  constructor(private readonly directory: CityDirectoryService) {}

  @Get(API_PATHS.cities)
  listCities(): Promise<Page<City>> {
    return this.directory.listCities();
  }

  @Get(API_PATHS.citySuggestion)
  suggestCity(@Ip() ipAddress: string): Promise<CitySuggestion> {
    return this.directory.suggestCity(ipAddress);
  }
}
