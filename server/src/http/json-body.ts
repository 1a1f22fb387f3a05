import type { FastifyInstance } from 'fastify';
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
