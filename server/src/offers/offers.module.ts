import { Module } from '@nestjs/common';
import { CitiesModule } from '../cities/cities.module.ts';
import { LocationsModule } from '../locations/locations.module.ts';
import { OrderLifecycleModule } from '../orders/lifecycle/order-lifecycle.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { OfferExpiryService } from './offer-expiry.service.ts';
import { OffersService } from './offers.service.ts';
import { StaffOffersController } from './staff-offers.controller.ts';

@Module({
  imports: [CitiesModule, LocationsModule, OrderLifecycleModule, PhotosModule],
  controllers: [StaffOffersController],
  providers: [OffersService, OfferExpiryService],
})
export class OffersModule {}
