import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { isDatabaseUnavailableError } from '../database/database-errors.ts';
import { createInvalidFieldError, DomainError } from './domain-error.ts';

function getHttpStatus(error: unknown): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  const hasStatusCode = error instanceof Error && 'statusCode' in error;
  return hasStatusCode ? Number(error.statusCode) : 500;
}

function toDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) {
    return error as DomainError;
  }
  if (isDatabaseUnavailableError(error)) {
    return new DomainError('SERVICE_UNAVAILABLE');
  }
  const status = getHttpStatus(error);
  if (status === 404) {
    return new DomainError('NOT_FOUND');
  }
  if (status === 413) {
    return new DomainError('PAYLOAD_TOO_LARGE');
  }
  if (status >= 400 && status < 500) {
    return createInvalidFieldError('request');
  }
  return new DomainError('INTERNAL_ERROR');
}

export function sendErrorResponse(reply: FastifyReply, error: unknown): void {
  const { status, code, message, details } = toDomainError(error);
  if (status >= 500 && !(error instanceof DomainError)) {
    Logger.error(error);
  }
  if (details && 'retryAfterSeconds' in details) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  reply.status(status).type('application/json').send({ code, message, details });
}

@Catch()
export class ErrorResponseFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    // The callback acknowledges any request, and a body parser fails before route filters apply.
    const isCallback = reply.request.routeOptions.url === API_PATHS.kaspiCallback;
    if (isCallback && toDomainError(error).status < 500) {
      reply.status(204).send();
    } else {
      sendErrorResponse(reply, error);
    }
  }
}
