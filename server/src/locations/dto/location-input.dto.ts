import { PartialType } from '@nestjs/swagger';
import { IsIn, IsOptional } from 'class-validator';
import {
  LOCATION_CATEGORIES,
  type LocationCategory,
  type LocationInput,
} from '../../../../shared/contract/locations.ts';
import {
  CityIdField,
  LatitudeField,
  LongitudeField,
  MultilineTextField,
  SingleLineTextField,
} from '../../common/dto-fields.ts';

export class LocationInputDto implements LocationInput {
  @CityIdField()
  cityId!: string;

  @SingleLineTextField()
  name!: string;

  @IsIn(LOCATION_CATEGORIES)
  category!: LocationCategory;

  @SingleLineTextField()
  address!: string;

  @LatitudeField()
  lat!: number;

  @LongitudeField()
  lon!: number;

  @MultilineTextField()
  pickupNote!: string;

  @IsOptional()
  @SingleLineTextField()
  photoUrl?: string | null;
}

export class LocationUpdateDto extends PartialType(LocationInputDto, {
  skipNullProperties: false,
}) {}
