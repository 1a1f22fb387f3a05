import { Module } from '@nestjs/common';
import { LocationsModule } from '../locations/locations.module.ts';
import { FavoritesController } from './favorites.controller.ts';
import { FavoritesService } from './favorites.service.ts';

@Module({
  imports: [LocationsModule],
  controllers: [FavoritesController],
  providers: [FavoritesService],
})
export class FavoritesModule {}
