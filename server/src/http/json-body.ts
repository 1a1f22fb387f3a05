import type { FastifyInstance } from 'fastify';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { createInvalidFieldError } from '../common/domain-error.ts';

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

/**
 * Accepts JSON objects only. An empty body of any type parses as `{}`, which action routes rely
 * on: axios and curl label a POST without data as a form.
 */
export function registerJsonBodyParser(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  const options = { parseAs: 'string', bodyLimit: MAX_JSON_BYTES } as const;
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser<string>('*', options, (_request, text, done) => {
    done(text === '' ? null : createInvalidFieldError('request'), {});
  });
  fastify.addContentTypeParser<string>('application/json', options, (request, text, done) => {
    void parseJson(request, text || '{}', (error, body: unknown) => {
      if (error || !isAcceptedBody(body)) {
        done(createInvalidFieldError('body'));
      } else {
        done(null, body);
      }
    });
  });
}

/** The multipart plugin leaves `body` undefined, so a JSON route would silently ignore a form. */
export function rejectUnexpectedMultipart(fastify: FastifyInstance): void {
  fastify.addHook('preValidation', (request, _reply, done) => {
    if (request.isMultipart() && isJsonRoute(request.routeOptions.url)) {
      done(createInvalidFieldError('request'));
    } else {
      done();
    }
  });
}
