import type { FastifyInstance } from 'fastify';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { DomainError } from '../common/domain-error.ts';

const MAX_JSON_BYTES = 32 * 1024;
const MAX_JSON_DEPTH = 8;

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return (
    remainingDepth === 0 ||
    Object.values(value).some(child => exceedsDepth(child, remainingDepth - 1))
  );
}

function isAcceptedBody(body: unknown): boolean {
  const isObject = typeof body === 'object' && body !== null && !Array.isArray(body);
  return isObject && !exceedsDepth(body, MAX_JSON_DEPTH);
}

function isJsonRoute(routeUrl = ''): boolean {
  return routeUrl.startsWith('/v1/') && routeUrl !== API_PATHS.photos;
}

/** Accepts JSON objects only. An empty body parses as `{}`, which action routes rely on. */
export function registerJsonBodyParser(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string', bodyLimit: MAX_JSON_BYTES },
    (request, text, done) => {
      void parseJson(request, text || '{}', (error, body: unknown) => {
        if (error || !isAcceptedBody(body)) {
          done(new DomainError('VALIDATION_FAILED', { fields: { body: { code: 'INVALID' } } }));
        } else {
          done(null, body);
        }
      });
    },
  );
}

/** The multipart plugin leaves `body` undefined, so a JSON route would silently ignore a form. */
export function rejectUnexpectedMultipart(fastify: FastifyInstance): void {
  fastify.addHook('preValidation', (request, _reply, done) => {
    if (request.isMultipart() && isJsonRoute(request.routeOptions.url)) {
      done(new DomainError('VALIDATION_FAILED', { fields: { request: { code: 'INVALID' } } }));
    } else {
      done();
    }
  });
}
