import { Module } from '@nestjs/common';
import { CitiesModule } from '../cities/cities.module.ts';
import { LocationsModule } from '../locations/locations.module.ts';
import { OrderLifecycleModule } from '../orders/lifecycle/order-lifecycle.module.ts';
import { CatalogController } from './catalog.controller.ts';
import { CatalogService } from './catalog.service.ts';
import { OfferPagesService } from './offer-pages.service.ts';

@Module({
  imports: [CitiesModule, LocationsModule, OrderLifecycleModule],
  controllers: [CatalogController],
  providers: [CatalogService, OfferPagesService],
})
export class CatalogModule {}
