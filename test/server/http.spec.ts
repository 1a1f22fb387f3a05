import { expect } from 'vitest';
import { TEST_START_TIME } from '../setup/api-driver.ts';
import { test } from '../setup/test-server.ts';

async function postRawBody(api, body) {
  const response = await fetch(`${api.baseUrl}/v1/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  return { status: response.status, code: (await response.json()).code };
}

test('health check succeeds on a migrated database', async ({ api }) => {
  expect(await api.anonymous.get('/health')).toEqual({ status: 'ok' });
});

test('responses carry the time of the injected clock', async ({ api }) => {
  const { headers } = await api.anonymous.request('GET', '/health');

  expect(headers.get('x-server-time').slice(0, 13)).toBe(TEST_START_TIME.slice(0, 13));
});

test('routes require a session by default', async ({ api }) => {
  expect(await api.anonymous.request('GET', '/v1/me')).toMatchObject({
    status: 401,
    body: { code: 'UNAUTHENTICATED' },
  });
});

test('an unknown route uses the error format', async ({ api }) => {
  expect(await api.anonymous.request('GET', '/v1/unknown')).toMatchObject({
    status: 404,
    body: { code: 'NOT_FOUND', message: 'Not found' },
  });
});

test('a validation error names each invalid field', async ({ api }) => {
  const buyer = await api.signIn();

  const { body } = await buyer.request('PATCH', '/v1/me', { body: { language: null, phone: '1' } });

  expect(body.details.fields).toEqual({
    language: { code: 'INVALID' },
    phone: { code: 'INVALID' },
  });
});

test.for([
  ['malformed JSON', '{"phone":'],
  ['an array', '[]'],
  ['null', 'null'],
  ['deep nesting', `{"phone":${'['.repeat(10_000)}${']'.repeat(10_000)}}`],
])('rejects a body with %s', async ([, body], { api }) => {
  expect(await postRawBody(api, body)).toEqual({ status: 400, code: 'VALIDATION_FAILED' });
});

test('rejects a body above the size limit', async ({ api }) => {
  const body = JSON.stringify({ phone: '7'.repeat(40_000) });

  expect(await postRawBody(api, body)).toEqual({ status: 413, code: 'PAYLOAD_TOO_LARGE' });
});
