import { PickType } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import type { GeocodeQuery } from '../../../../shared/contract/locations.ts';
import {
  CityIdField,
  LatitudeField,
  LongitudeField,
  OptionalField,
  SingleLineTextField,
} from '../../common/dto-fields.ts';
import { PageQueryDto } from '../../common/pagination.ts';

/** The geocoder returns only its best matches, so there is no `cursor`. */
export class GeocodeQueryDto extends PickType(PageQueryDto, ['limit']) implements GeocodeQuery {
  @CityIdField()
  cityId!: string;

  @OptionalField()
  @SingleLineTextField()
  q?: string;

  @OptionalField()
  @Type(() => Number)
  @LatitudeField()
  lat?: number;

  @OptionalField()
  @Type(() => Number)
  @LongitudeField()
  lon?: number;
}
