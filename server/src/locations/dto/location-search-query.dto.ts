import { MaxLength } from 'class-validator';
import type { LocationSearchQuery } from '../../../../shared/contract/locations.ts';
import { SEARCH_QUERY_MAX_LENGTH } from '../../../../shared/rules/limits.ts';
import { CityIdField, SingleLineTextField } from '../../common/dto-fields.ts';
import { PageQueryDto } from '../../common/pagination.ts';

export class LocationSearchQueryDto extends PageQueryDto implements LocationSearchQuery {
  @CityIdField()
  cityId!: string;

  @SingleLineTextField()
  @MaxLength(SEARCH_QUERY_MAX_LENGTH)
  q: string = '';
}
