import { applyDecorators } from '@nestjs/common';
import { Transform } from 'class-transformer';
import { IsISO8601, IsNumber, IsString, Matches, Max, Min, ValidateIf } from 'class-validator';
import { normalizeLine, normalizeText } from '../../../shared/rules/text.ts';

/** Requires an explicit offset: a local time would depend on the server's time zone. */
const ZONED_TIMESTAMP = /^2\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

const DATE_OR_TIMESTAMP = new RegExp(`^2\\d{3}-\\d\\d-\\d\\d$|${ZONED_TIMESTAMP.source}`);

/** Allows an absent field. Unlike `IsOptional`, it still rejects null. */
export function OptionalField(): PropertyDecorator {
  return ValidateIf((_object, value) => value !== undefined);
}

export function NormalizedStringField(normalize: (value: string) => string): PropertyDecorator {
  return applyDecorators(
    Transform(({ value }: { value: unknown }) =>
      typeof value === 'string' ? normalize(value) : value,
    ),
    IsString(),
  );
}

export function MultilineTextField(): PropertyDecorator {
  return NormalizedStringField(normalizeText);
}

export function SingleLineTextField(): PropertyDecorator {
  return NormalizedStringField(normalizeLine);
}

export function CityIdField(): PropertyDecorator {
  return NormalizedStringField(value => normalizeLine(value).toLowerCase());
}

/** Converts other standard spellings, such as `2030-01-07 19:00+0500`, to the one `Date` defines. */
function normalizeTimestamp(text: string): string {
  return text
    .trim()
    .toUpperCase()
    .replace(/^([\d-]{10}) /, '$1T')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

function Iso8601Field(format: RegExp): PropertyDecorator {
  return applyDecorators(
    NormalizedStringField(normalizeTimestamp),
    Matches(format),
    IsISO8601({ strict: true }),
  );
}

export function TimestampField(): PropertyDecorator {
  return Iso8601Field(ZONED_TIMESTAMP);
}

export function DateOrTimestampField(): PropertyDecorator {
  return Iso8601Field(DATE_OR_TIMESTAMP);
}

export function LatitudeField(): PropertyDecorator {
  return applyDecorators(IsNumber(), Min(-90), Max(90));
}

export function LongitudeField(): PropertyDecorator {
  return applyDecorators(IsNumber(), Min(-180), Max(180));
}
