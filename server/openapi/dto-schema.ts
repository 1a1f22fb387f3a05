import type { Type } from '@nestjs/common';
import { plainToInstance } from 'class-transformer';
import { IS_ISO8601, IS_OPTIONAL, MAX, MIN, ValidationTypes } from 'class-validator';
import { targetConstructorToSchema } from 'class-validator-jsonschema';

interface PropertySchema {
  type?: string;
  nullable?: boolean;
}

type DtoSchema = {
  type: 'object';
  properties: Record<string, { default: unknown }>;
  required: string[];
  additionalProperties: false;
};

/** Returns the class that `@Type` assigns to a property, which only a transformation reveals. */
function getNestedClass(dtoClass: Type<object>, propertyName: string): Type<object> {
  const dto = plainToInstance(dtoClass, { [propertyName]: {} });
  return (Reflect.get(dto, propertyName) as object).constructor as Type<object>;
}

/** OpenAPI 3.1 expresses `nullable` as a union type. */
function convertNullable({ nullable, ...schema }: PropertySchema): object {
  return nullable ? { ...schema, type: [schema.type, 'null'] } : schema;
}

/** Derives a JSON Schema from the validation decorators and default values of a DTO. */
export function buildDtoSchema(dtoClass: Type<object>): DtoSchema {
  const { properties = {}, required = [] } = targetConstructorToSchema(dtoClass, {
    additionalConverters: {
      // The default converters of these two would replace the type `integer` with `number`.
      [MIN]: ({ constraints }) => ({ minimum: Number(constraints[0]) }),
      [MAX]: ({ constraints }) => ({ maximum: Number(constraints[0]) }),
      [IS_ISO8601]: { description: 'ISO 8601' },
      [ValidationTypes.CONDITIONAL_VALIDATION]: ({ name }) =>
        name === IS_OPTIONAL ? { nullable: true } : {},
      [ValidationTypes.NESTED_VALIDATION]: ({ propertyName }) =>
        buildDtoSchema(getNestedClass(dtoClass, propertyName)),
    },
  });
  const defaults: Record<string, unknown> = { ...new dtoClass() };
  return {
    type: 'object',
    properties: Object.fromEntries(
      Object.entries(properties).map(([name, schema]) => [
        name,
        { ...convertNullable(schema as PropertySchema), default: defaults[name] },
      ]),
    ),
    required: required.filter(name => defaults[name] === undefined),
    additionalProperties: false,
  };
}
