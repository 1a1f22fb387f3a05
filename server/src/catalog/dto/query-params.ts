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

/** A blank value counts as absent, where `Number` would return 0. */
export function NumberParam(): PropertyDecorator {
  return applyDecorators(
    Transform(({ value }: RawParam) => (String(value).trim() === '' ? undefined : Number(value))),
    IsNumber(),
  );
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
