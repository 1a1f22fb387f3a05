import { Body, Controller, Get, Patch, Query } from '@nestjs/common';
import type { Page } from '../../../shared/contract/common.ts';
import type { BackofficeLocation } from '../../../shared/contract/locations.ts';
import { Access } from '../common/access.ts';
import { IdParam } from '../common/request-params.ts';
import { BackofficeLocationsService } from './backoffice-locations.service.ts';
import { BackofficeLocationQueryDto, LocationStatusDto } from './dto/backoffice-location.dto.ts';

@Controller('/v1/backoffice/locations')
@Access('backoffice')
export class BackofficeLocationsController {
  constructor(private readonly locations: BackofficeLocationsService) {}

  @Get()
  listLocations(@Query() query: BackofficeLocationQueryDto): Promise<Page<BackofficeLocation>> {
    return this.locations.listLocations(query);
  }

  @Patch(':id')
  setStatus(@IdParam() id: string, @Body() body: LocationStatusDto): Promise<BackofficeLocation> {
    return this.locations.setStatus(id, body.status);
  }
}
