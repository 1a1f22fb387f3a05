import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { BackofficeCitiesController } from './backoffice-cities.controller.ts';
import { CitiesController } from './cities.controller.ts';
import { CitiesService } from './cities.service.ts';
import { CityDirectoryService } from './city-directory.service.ts';
import { CityEntity } from './entities/city.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([CityEntity])],
  controllers: [CitiesController, BackofficeCitiesController],
  providers: [CitiesService, CityDirectoryService],
  exports: [CitiesService],
})
export class CitiesModule {}
