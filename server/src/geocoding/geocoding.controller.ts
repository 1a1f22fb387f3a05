import { Controller, Get, Query } from '@nestjs/common';
import type { Page } from '../../../shared/contract/common.ts';
import type { GeocodedAddress } from '../../../shared/contract/locations.ts';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { RateLimitPerMinute } from '../common/rate-limit.ts';
import { CurrentUserId } from '../common/request-params.ts';
import { GeocodeQueryDto } from './dto/geocode-query.dto.ts';
import { GeocodingService } from './geocoding.service.ts';

const LOOKUPS_PER_MINUTE = 60;

@Controller()
export class GeocodingController {
  constructor(private readonly geocoding: GeocodingService) {}

  @Get(API_PATHS.staffGeocode)
  @RateLimitPerMinute(LOOKUPS_PER_MINUTE)
  async findAddresses(
    @CurrentUserId() userId: string,
    @Query() query: GeocodeQueryDto,
  ): Promise<Page<GeocodedAddress>> {
    const addresses = await this.geocoding.findAddresses(userId, query);
    return { items: addresses.slice(0, query.limit), nextCursor: null };
  }
}
