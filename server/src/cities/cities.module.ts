import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CitiesService } from './cities.service.ts';
import { CityEntity } from './entities/city.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([CityEntity])],
  providers: [CitiesService],
  exports: [CitiesService],
})
export class CitiesModule {}
