import type { Type } from '@nestjs/common';
import { MetadataScanner, Reflector } from '@nestjs/core';
import { ApiBody, ApiHeader, ApiOperation, ApiParam, ApiQuery } from '@nestjs/swagger';
import { IDEMPOTENCY_KEY_HEADER } from '../../shared/contract/common.ts';
import { Access, type AccessLevel } from '../src/common/access.ts';
import { IDEMPOTENCY_KEY_FORMAT } from '../src/common/request-params.ts';
import { buildDtoSchema } from './dto-schema.ts';
import type { SourceTypes } from './source-types.ts';

/** Any one of the listed requirements grants access. */
const SECURITY_REQUIREMENTS: Record<AccessLevel, Record<string, string[]>[]> = {
  session: [{ session: [] }],
  'optional-session': [{}, { session: [] }, { backoffice: [] }],
  public: [],
  backoffice: [{ backoffice: [] }],
};

/** Converts `listOffers` to `List offers`. */
function formatSummary(methodName: string): string {
  const words = methodName.replace(/[A-Z]/g, ' $&').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function listParameters(
  dtoClass: Type<object>,
): { name: string; required: boolean; schema: object }[] {
  const { properties, required } = buildDtoSchema(dtoClass);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    required: required.includes(name),
    schema,
  }));
}

function describeParameter(
  decoratorName: string | undefined,
  type: Type<object>,
): MethodDecorator[] {
  switch (decoratorName) {
    case 'Body':
      // A handler without a DTO declares its own `ApiBody`.
      return type === Object ? [] : [ApiBody({ schema: buildDtoSchema(type) })];
    case 'Query':
      return listParameters(type).map(parameter => ApiQuery(parameter));
    case 'Param':
      return listParameters(type).map(parameter => ApiParam(parameter));
    case 'IdParam':
      return [ApiParam({ name: 'id', schema: { type: 'string', format: 'uuid' } })];
    case 'IdempotencyKey':
      return [
        ApiHeader({
          name: IDEMPOTENCY_KEY_HEADER,
          required: false,
          schema: { type: 'string', pattern: IDEMPOTENCY_KEY_FORMAT.source },
        }),
      ];
    default:
      return [];
  }
}

/** Applies the Swagger decorators that follow from each handler's parameters and access level. */
export function annotateController(controller: Type<object>, sourceTypes: SourceTypes): void {
  const prototype = controller.prototype as object;
  for (const methodName of new MetadataScanner().getAllMethodNames(prototype)) {
    const handler = Reflect.get(prototype, methodName) as () => unknown;
    const accessLevel = new Reflector().getAllAndOverride<AccessLevel | undefined>(Access, [
      handler,
      controller,
    ]);
    const { parameterDecorators } = sourceTypes.getHandlerSignature(controller.name, methodName);
    const parameterTypes = Reflect.getMetadata(
      'design:paramtypes',
      prototype,
      methodName,
    ) as Type<object>[];
    const decorators = [
      ApiOperation({
        summary: formatSummary(methodName),
        security: SECURITY_REQUIREMENTS[accessLevel ?? 'session'],
      }),
      ...parameterTypes.flatMap((type, index) =>
        describeParameter(parameterDecorators[index], type),
      ),
    ];
    for (const decorate of decorators) {
      decorate(prototype, methodName, { value: handler });
    }
  }
}
