import { IsIn } from 'class-validator';
import { LOCATION_STATUSES, type LocationStatus } from '../../../../shared/contract/locations.ts';
import { OptionalField } from '../../common/dto-fields.ts';
import { PageQueryDto } from '../../common/pagination.ts';

export class BackofficeLocationQueryDto extends PageQueryDto {
  @OptionalField()
  @IsIn(LOCATION_STATUSES)
  status?: LocationStatus;
}

export class LocationStatusDto {
  @IsIn(LOCATION_STATUSES)
  status!: LocationStatus;
}
