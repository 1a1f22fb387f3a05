import { applyDecorators } from '@nestjs/common';
import { Transform } from 'class-transformer';
import { IsBoolean, IsIn, IsNumber } from 'class-validator';

/** A repeated query parameter arrives as an array. */
interface RawParam {
  value: string | string[];
}

const BOOLEANS = new Map<unknown, boolean>([
  ['true', true],
  ['1', true],
  ['false', false],
  ['0', false],
]);

/** Rounding removes subnormal numbers, for which PostgreSQL's arithmetic raises an underflow. */
const MAX_DECIMAL_PLACES = 12;

/** A blank value counts as absent, where `Number` would return 0. */
function parseNumberParam({ value }: RawParam): number | undefined {
  const isBlank = String(value).trim() === '';
  return isBlank ? undefined : Number(Number(value).toFixed(MAX_DECIMAL_PLACES));
}

export function NumberParam(): PropertyDecorator {
  return applyDecorators(Transform(parseNumberParam), IsNumber());
}

export function BooleanParam(): PropertyDecorator {
  return applyDecorators(
    Transform(({ value }: RawParam) => BOOLEANS.get(value) ?? value),
    IsBoolean(),
  );
}

/** Accepts comma-separated or repeated values. An empty list counts as absent. */
export function ListParam(allowedValues: readonly string[]): PropertyDecorator {
  return applyDecorators(
    Transform(({ value }: RawParam) => String(value).match(/[^\s,]+/g) ?? undefined),
    IsIn(allowedValues, { each: true }),
  );
}
