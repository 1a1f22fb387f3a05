import { Controller, Get, Query } from '@nestjs/common';
import type { Page } from '../../../shared/contract/common.ts';
import type { LocationDetail, LocationListItem } from '../../../shared/contract/locations.ts';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { IdParam } from '../common/request-params.ts';
import { LocationSearchQueryDto } from './dto/location-search-query.dto.ts';
import { LocationsService } from './locations.service.ts';

@Controller()
export class LocationsController {
  constructor(private readonly locations: LocationsService) {}

  @Get(API_PATHS.locations)
  searchLocations(@Query() query: LocationSearchQueryDto): Promise<Page<LocationListItem>> {
    return this.locations.searchLocations(query);
  }

  @Get(API_PATHS.location)
  async getLocation(@IdParam() id: string): Promise<LocationDetail> {
    return this.locations.buildDetail(await this.locations.getVisibleLocation(id));
  }
}
