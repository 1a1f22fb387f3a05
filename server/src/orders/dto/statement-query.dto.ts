import { applyDecorators } from '@nestjs/common';
import { IsIn, IsISO8601, IsUUID, Matches } from 'class-validator';
import { OptionalField } from '../../common/dto-fields.ts';

/** Excel expects semicolons under the Russian and Kazakh regional formats. */
export const CSV_DELIMITERS = { comma: ',', semicolon: ';' };

function DateOrTimestampField(): PropertyDecorator {
  return applyDecorators(
    Matches(/^2\d{3}-\d\d-\d\d(T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d))?$/),
    IsISO8601({ strict: true }),
  );
}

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
