import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import type { LocationDetail } from '../../../shared/contract/locations.ts';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { CurrentUserId } from '../common/request-params.ts';
import { LocationInputDto, LocationUpdateDto } from './dto/location-input.dto.ts';
import { StaffLocationService } from './staff-location.service.ts';

@Controller()
export class StaffLocationController {
  constructor(private readonly staffLocation: StaffLocationService) {}

  @Get(API_PATHS.staffLocation)
  getLocation(@CurrentUserId() userId: string): Promise<LocationDetail> {
    return this.staffLocation.getLocation(userId);
  }

  @Post(API_PATHS.staffLocation)
  createLocation(
    @CurrentUserId() userId: string,
    @Body() body: LocationInputDto,
  ): Promise<LocationDetail> {
    return this.staffLocation.createLocation(userId, body);
  }

  @Patch(API_PATHS.staffLocation)
  updateLocation(
    @CurrentUserId() userId: string,
    @Body() body: LocationUpdateDto,
  ): Promise<LocationDetail> {
    return this.staffLocation.updateLocation(userId, body);
  }
}
