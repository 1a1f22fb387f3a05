import { IsBoolean, IsIn, IsOptional, MaxLength } from 'class-validator';
import { type Role, ROLES, type UserUpdate } from '../../../../shared/contract/accounts.ts';
import { type Language, LANGUAGES } from '../../../../shared/contract/common.ts';
import { CityIdField, OptionalField, SingleLineTextField } from '../../common/dto-fields.ts';

export class UserUpdateDto implements UserUpdate {
  @OptionalField()
  @CityIdField()
  cityId?: string;

  @OptionalField()
  @IsIn(LANGUAGES)
  language?: Language;

  @OptionalField()
  @IsIn(ROLES)
  role?: Role;

  @IsOptional()
  @SingleLineTextField()
  @MaxLength(512)
  pushToken?: string | null;

  @OptionalField()
  @IsBoolean()
  notifyOnPayment?: boolean;

  @OptionalField()
  @IsBoolean()
  notifyBeforePickup?: boolean;

  @OptionalField()
  @IsBoolean()
  notifyOnRefund?: boolean;

  @OptionalField()
  @IsBoolean()
  notifyOnStaffOrders?: boolean;
}
