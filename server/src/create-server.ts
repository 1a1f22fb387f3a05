import 'reflect-metadata';
import type { DynamicModule } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { destination, pino } from 'pino';
import { AppModule } from './app.module.ts';
import { ErrorResponseFilter } from './common/error-response.filter.ts';
import { PinoLoggerService } from './common/pino-logger.service.ts';
import { createValidationPipe } from './common/validation-pipe.ts';
import type { ServerConfig } from './config/server-config.ts';
import { runMigrations } from './database/run-migrations.ts';
import { createHttpAdapter } from './http/create-http-adapter.ts';
import type { ServerPorts } from './ports/server-ports.ts';

/** Buffered, which saves a system call per request. Pino flushes it when the process exits. */
const logDestination = destination({ sync: false, minLength: 4096, periodicFlush: 100 });

/** Migrates the database and builds the application. The caller starts it with `listen`. */
export async function createServer(
  config: ServerConfig,
  ports: ServerPorts,
  extraModules: DynamicModule[] = [],
): Promise<NestFastifyApplication> {
  await runMigrations(config);
  const logger = pino({ level: config.LOG_LEVEL }, logDestination);
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(config, ports, extraModules),
    createHttpAdapter(config, ports.clock, logger),
    { logger: new PinoLoggerService(logger), bodyParser: false, abortOnError: false },
  );
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ErrorResponseFilter());
  return app;
}
