import { type DynamicModule, Module } from '@nestjs/common';
import { ThrottlerModule } from '@nestjs/throttler';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MINUTE_MS } from '../../shared/rules/time.ts';
import { AccountsModule } from './accounts/accounts.module.ts';
import { CatalogModule } from './catalog/catalog.module.ts';
import { CitiesModule } from './cities/cities.module.ts';
import { ServerConfig } from './config/server-config.ts';
import { buildDataSourceOptions } from './database/data-source-options.ts';
import { DeletionModule } from './deletion/deletion.module.ts';
import { FavoritesModule } from './favorites/favorites.module.ts';
import { GeocodingModule } from './geocoding/geocoding.module.ts';
import { HealthController } from './health/health.controller.ts';
import { JobsModule } from './jobs/jobs.module.ts';
import { LocationsModule } from './locations/locations.module.ts';
import { OffersModule } from './offers/offers.module.ts';
import { OrdersModule } from './orders/orders.module.ts';
import { PaymentsModule } from './payments/payments.module.ts';
import { PhotosModule } from './photos/photos.module.ts';
import { Clock } from './ports/clock.ts';
import { Geocoder } from './ports/geocoder.ts';
import { IpLocator } from './ports/ip-locator.ts';
import { PaymentGateway } from './ports/payment-gateway.ts';
import type { ServerPorts } from './ports/server-ports.ts';
import { SmsSender } from './ports/sms-sender.ts';
import { ReviewsModule } from './reviews/reviews.module.ts';
import { SignInModule } from './sign-in/sign-in.module.ts';
import { SupportModule } from './support/support.module.ts';

const STATEMENT_TIMEOUT_MS = 15_000;

@Module({
  imports: [
    // Applies only to routes with `RateLimitPerMinute`, which overrides the limit.
    ThrottlerModule.forRoot([{ ttl: MINUTE_MS, limit: 60 }]),
    JobsModule,
    SignInModule,
    AccountsModule,
    CitiesModule,
    PhotosModule,
    LocationsModule,
    GeocodingModule,
    OffersModule,
    CatalogModule,
    FavoritesModule,
    OrdersModule,
    PaymentsModule,
    ReviewsModule,
    SupportModule,
    DeletionModule,
  ],
  controllers: [HealthController],
})
export class AppModule {
  static register(
    config: ServerConfig,
    ports: ServerPorts,
    extraModules: DynamicModule[],
  ): DynamicModule {
    const providers = [
      { provide: ServerConfig, useValue: config },
      { provide: Clock, useValue: ports.clock },
      { provide: SmsSender, useValue: ports.smsSender },
      { provide: PaymentGateway, useValue: ports.paymentGateway },
      { provide: IpLocator, useValue: ports.ipLocator },
      { provide: Geocoder, useValue: ports.geocoder },
    ];
    return {
      module: AppModule,
      global: true,
      imports: [
        TypeOrmModule.forRoot(buildDataSourceOptions(config, STATEMENT_TIMEOUT_MS)),
        ...extraModules,
      ],
      providers,
      exports: providers,
    };
  }
}
