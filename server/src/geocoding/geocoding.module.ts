import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { CitiesModule } from '../cities/cities.module.ts';
import { GeocodingController } from './geocoding.controller.ts';
import { GeocodingService } from './geocoding.service.ts';

@Module({
  imports: [AccountsModule, CitiesModule],
  controllers: [GeocodingController],
  providers: [GeocodingService],
})
export class GeocodingModule {}
