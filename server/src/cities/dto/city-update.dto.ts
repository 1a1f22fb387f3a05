import { IsBoolean } from 'class-validator';
import { CityIdField } from '../../common/dto-fields.ts';

export class CityParamsDto {
  @CityIdField()
  id!: string;
}

export class CityUpdateDto {
  @IsBoolean()
  active!: boolean;
}
