import { Body, Controller, Param, Patch } from '@nestjs/common';
import type { City } from '../../../shared/contract/cities.ts';
import { Access } from '../common/access.ts';
import { CityDirectoryService } from './city-directory.service.ts';
import { CityParamsDto, CityUpdateDto } from './dto/city-update.dto.ts';

@Controller('/v1/backoffice/cities')
@Access('backoffice')
export class BackofficeCitiesController {
  constructor(private readonly directory: CityDirectoryService) {}

  @Patch(':id')
  updateCity(@Param() params: CityParamsDto, @Body() body: CityUpdateDto): Promise<City> {
    return this.directory.setCityActive(params.id, body.active);
  }
}
