import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CitiesModule } from '../cities/cities.module.ts';
import { OrderLifecycleModule } from '../orders/lifecycle/order-lifecycle.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { BackofficeLocationsController } from './backoffice-locations.controller.ts';
import { BackofficeLocationsService } from './backoffice-locations.service.ts';
import { LocationEntity } from './entities/location.entity.ts';
import { LocationsController } from './locations.controller.ts';
import { LocationsService } from './locations.service.ts';
import { StaffLocationController } from './staff-location.controller.ts';
import { StaffLocationService } from './staff-location.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([LocationEntity]),
    CitiesModule,
    OrderLifecycleModule,
    PhotosModule,
  ],
  controllers: [LocationsController, StaffLocationController, BackofficeLocationsController],
  providers: [LocationsService, StaffLocationService, BackofficeLocationsService],
  exports: [LocationsService],
})
export class LocationsModule {}
