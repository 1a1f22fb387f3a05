import { IsIn, IsUUID } from 'class-validator';
import { DateOrTimestampField, OptionalField } from '../../common/dto-fields.ts';

/** Excel expects semicolons under the Russian and Kazakh regional formats. */
export const CSV_DELIMITERS = { comma: ',', semicolon: ';' };

export class StatementQueryDto {
  @DateOrTimestampField()
  from!: string;

  @DateOrTimestampField()
  to!: string;

  @OptionalField()
  @IsUUID()
  locationId?: string;

  @IsIn(Object.keys(CSV_DELIMITERS))
  delimiter: keyof typeof CSV_DELIMITERS = 'comma';
}
