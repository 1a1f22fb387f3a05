import { IntersectionType } from '@nestjs/swagger';
import { IsIn, IsInt, Max, MaxLength, Min, ValidateIf } from 'class-validator';
import {
  type CatalogQuery,
  OFFER_SORTS,
  type OfferListQuery,
  type OfferSort,
  PICKUP_DAYS,
  type PickupDay,
  SORT_DIRECTIONS,
  type SortDirection,
} from '../../../../shared/contract/catalog.ts';
import type { Coordinates } from '../../../../shared/contract/common.ts';
import {
  LOCATION_CATEGORIES,
  type LocationCategory,
} from '../../../../shared/contract/locations.ts';
import {
  CONTENTS_CATEGORIES,
  type ContentsCategory,
  type Diet,
  DIETS,
} from '../../../../shared/contract/offers.ts';
import { REVIEW_STARS, SEARCH_QUERY_MAX_LENGTH } from '../../../../shared/rules/limits.ts';
import {
  CityIdField,
  LatitudeField,
  LongitudeField,
  OptionalField,
  SingleLineTextField,
} from '../../common/dto-fields.ts';
import { PageQueryDto } from '../../common/pagination.ts';
import { BooleanParam, ListParam, NumberParam } from './query-params.ts';

function requiresPosition({ lat, lon, maxDistanceKm, sort }: Partial<OfferListQuery>): boolean {
  return sort === 'distance' || [lat, lon, maxDistanceKm].some(value => value !== undefined);
}

export class PositionQueryDto implements Partial<Coordinates> {
  @ValidateIf(requiresPosition)
  @NumberParam()
  @LatitudeField()
  lat?: number;

  @ValidateIf(requiresPosition)
  @NumberParam()
  @LongitudeField()
  lon?: number;
}

class CatalogQueryDto extends PositionQueryDto implements CatalogQuery {
  @CityIdField()
  cityId!: string;

  @OptionalField()
  @SingleLineTextField()
  @MaxLength(SEARCH_QUERY_MAX_LENGTH)
  q?: string;

  @OptionalField()
  @ListParam(CONTENTS_CATEGORIES)
  category?: ContentsCategory[];

  @OptionalField()
  @ListParam(LOCATION_CATEGORIES)
  locationCategory?: LocationCategory[];

  @OptionalField()
  @ListParam(DIETS)
  diet?: Diet[];

  @OptionalField()
  @IsInt()
  @NumberParam()
  @Min(0)
  @Max(Number.MAX_SAFE_INTEGER)
  minPrice?: number;

  @OptionalField()
  @IsInt()
  @NumberParam()
  @Min(0)
  @Max(Number.MAX_SAFE_INTEGER)
  maxPrice?: number;

  @OptionalField()
  @BooleanParam()
  availableNow?: boolean;

  @OptionalField()
  @IsIn(PICKUP_DAYS)
  day?: PickupDay;

  @OptionalField()
  @NumberParam()
  @Min(0)
  @Max(REVIEW_STARS.max)
  minRating?: number;

  @OptionalField()
  @BooleanParam()
  favorites?: boolean;

  @OptionalField()
  @NumberParam()
  @Min(0)
  maxDistanceKm?: number;
}

export class OfferListQueryDto
  extends IntersectionType(CatalogQueryDto, PageQueryDto)
  implements OfferListQuery
{
  @IsIn(OFFER_SORTS)
  sort: OfferSort = 'pickupStart';

  @IsIn(SORT_DIRECTIONS)
  direction: SortDirection = 'asc';
}

export class LocationOffersQueryDto extends IntersectionType(PositionQueryDto, PageQueryDto) {}
