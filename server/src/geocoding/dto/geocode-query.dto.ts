import { Type } from 'class-transformer';
import type { GeocodeQuery } from '../../../../shared/contract/locations.ts';
import {
  CityIdField,
  LatitudeField,
  LongitudeField,
  OptionalField,
  SingleLineTextField,
} from '../../common/dto-fields.ts';

export class GeocodeQueryDto implements GeocodeQuery {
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
