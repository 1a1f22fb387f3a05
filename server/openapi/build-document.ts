import 'reflect-metadata';
import type { Type } from '@nestjs/common';
import { DiscoveryService, ModulesContainer, NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.ts';
import { ServerConfig } from '../src/config/server-config.ts';
import type { ServerPorts } from '../src/ports/server-ports.ts';
import { annotateController } from './annotate-controller.ts';
import { SourceTypes } from './source-types.ts';

interface Operation {
  /** `<controller class>_<method>`. */
  operationId: string;
  responses: Record<string, { description: string; content?: object }>;
}

const BASE_DOCUMENT = new DocumentBuilder()
  .setOpenAPIVersion('3.1.0')
  .setTitle('Nesibe API')
  .setDescription('Times are ISO 8601 and amounts are whole tenge.')
  .setVersion('1')
  .addSecurity('session', {
    type: 'http',
    scheme: 'bearer',
    description: 'The token from `POST /v1/auth/verify`.',
  })
  .addSecurity('backoffice', {
    type: 'http',
    scheme: 'bearer',
    description: 'The value of `BACKOFFICE_TOKEN`.',
  })
  .build();

function toJsonContent(schema: object): object {
  return { 'application/json': { schema } };
}

function addResponseSchemas({ operationId, responses }: Operation, sourceTypes: SourceTypes): void {
  const [className = '', methodName = ''] = operationId.split('_');
  const { resultType } = sourceTypes.getHandlerSignature(className, methodName);
  for (const [status, response] of Object.entries(responses)) {
    response.description ||= 'Success';
    if (status !== '204') {
      response.content ??= toJsonContent(sourceTypes.buildSchema(resultType));
    }
  }
  responses.default = {
    description: 'Error',
    content: toJsonContent(sourceTypes.buildSchema(sourceTypes.getTypeAlias('ErrorBody'))),
  };
}

/**
 * Derives requests from the DTOs and responses from the handlers' return types. It decorates the
 * controller classes, so call it once per process, from the project directory.
 */
export async function buildOpenApiDocument(): Promise<OpenAPIObject> {
  // Preview mode instantiates no provider, so it needs neither a database nor ports.
  const app = await NestFactory.create(
    AppModule.register(new ServerConfig(), {} as ServerPorts, []),
    new FastifyAdapter(),
    { preview: true, logger: ['error'], abortOnError: false },
  );
  const sourceTypes = new SourceTypes();
  for (const { metatype } of new DiscoveryService(app.get(ModulesContainer)).getControllers()) {
    annotateController(metatype as Type<object>, sourceTypes);
  }
  const document = SwaggerModule.createDocument(app, BASE_DOCUMENT);
  for (const pathItem of Object.values(document.paths)) {
    for (const operation of Object.values(pathItem)) {
      addResponseSchemas(operation as Operation, sourceTypes);
    }
  }
  return {
    ...document,
    components: { ...document.components, schemas: sourceTypes.componentSchemas },
  };
}
