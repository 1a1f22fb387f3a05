import { IsIn, IsString, Matches, MaxLength } from 'class-validator';
import {
  type Role,
  ROLES,
  type SignInCodeRequest,
  type SignInRequest,
} from '../../../../shared/contract/accounts.ts';
import { type Language, LANGUAGES } from '../../../../shared/contract/common.ts';
import { SIGN_IN_CODE_LENGTH } from '../../../../shared/rules/limits.ts';
import { normalizeDigitCode } from '../../../../shared/rules/text.ts';
import { NormalizedStringField } from '../../common/dto-fields.ts';

export class SignInCodeRequestDto implements SignInCodeRequest {
  @IsString()
  @MaxLength(64)
  phone!: string;

  @IsIn(LANGUAGES)
  language!: Language;
}

export class SignInRequestDto extends SignInCodeRequestDto implements SignInRequest {
  @NormalizedStringField(normalizeDigitCode)
  @Matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`))
  code!: string;

  @IsIn(ROLES)
  role!: Role;
}
