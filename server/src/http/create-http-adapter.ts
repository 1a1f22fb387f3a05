import multipart from '@fastify/multipart';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply } from 'fastify';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { SERVER_TIME_HEADER } from '../../../shared/contract/common.ts';
import { sendErrorResponse } from '../common/error-response.filter.ts';
import type { ServerConfig } from '../config/server-config.ts';
import type { Clock } from '../ports/clock.ts';
import { registerJsonBodyParser, rejectUnexpectedMultipart } from './json-body.ts';

/** Long enough to receive a maximum-size photo over a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 120_000;

/** Fastify rejects a malformed URL before any hook, including Helmet's, runs. */
const MALFORMED_URL_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

export function createHttpAdapter(
  config: ServerConfig,
  clock: Clock,
  logger: Logger,
): FastifyAdapter {
  const adapter = new FastifyAdapter({
    trustProxy: (_address: string, hopIndex: number) => hopIndex < config.TRUST_PROXY,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // During shutdown, a request on an open connection is served with `Connection: close`.
    return503OnClosing: false,
    frameworkErrors: (error: Error, _request: unknown, reply: unknown) => {
      sendErrorResponse((reply as FastifyReply).headers(MALFORMED_URL_HEADERS), error);
    },
  });
  const fastify = adapter.getInstance<FastifyInstance>();
  registerJsonBodyParser(fastify);
  // @fastify/helmet would rebuild this middleware for every request.
  const setSecurityHeaders = helmet();
  fastify.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  void fastify.register(multipart);
  rejectUnexpectedMultipart(fastify);
  fastify.decorateRequest('userId');
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    // Routes opt in to caching; a cached response must not carry a stale server time.
    if (!reply.hasHeader('cache-control')) {
      reply
        .header('cache-control', 'no-store')
        .header(SERVER_TIME_HEADER, clock.now().toISOString());
    }
    done();
  });
  fastify.addHook('onResponse', (request, reply, done) => {
    // Logs the route template: the URL can contain coordinates and search text.
    logger.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });
  return adapter;
}
