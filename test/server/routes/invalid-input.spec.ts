import { ThrottlerStorage } from '@nestjs/throttler';
import fc from 'fast-check';
import { expect, vi } from 'vitest';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { buildTarget, getAuthorizedClient, sendRequest, test } from './route-fixtures.ts';
import { ROUTE_CASES } from './route-table.ts';

const SEED = 20300107;
const UNKNOWN_ID = '3f2b8c1e-7a4d-4e9b-8c2a-5d6e7f801234';
const CONFLICT_STATUSES = [409, 429];

const INVALID_VALUES = [
  ...[
    undefined,
    null,
    true,
    [],
    [null],
    [['a']],
    ['a\0', 'b'],
    {},
    { toString: 1, constructor: 1 },
  ],
  ...[0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, 5e-324, 'NaN', 'Infinity'],
  ...['', 'nul\0byte', 'lone\ud800', `'"\\%_:*&|!()<>`, '__proto__', 'ә'.repeat(2100)],
  ...['2030-02-30T10:00:00Z', '2030-01-07T19:00:00+99:99', '2999-12-31T23:59:60Z', UNKNOWN_ID],
  ...fc.sample(fc.jsonValue({ maxDepth: 3 }), { seed: SEED, numRuns: 2 }),
  ...fc.sample(fc.string({ unit: 'binary', minLength: 5 }), { seed: SEED, numRuns: 2 }),
];

const INVALID_CURSORS = [
  '',
  'NaN',
  '-1',
  '0.5',
  '5e-324',
  '2147483648',
  '253370764800000',
  '-253370764800000',
  '1e308',
]
  .flatMap(sortKey => [`${sortKey}:${UNKNOWN_ID}`, `${sortKey}:\0`])
  .map(cursor => Buffer.from(cursor).toString('base64url'));

const INVALID_HEADER_VALUES = ['', 'a b', 'ÿ', `'"\\%`, 'a'.repeat(5000)];

const MALFORMED_BODIES = [
  ...[
    '{"a":',
    '[]',
    'null',
    '"text"',
    '{"__proto__":{"a":1}}',
    '{"a":"\0"}',
    `{"a":${'['.repeat(10_000)}${']'.repeat(10_000)}}`,
    `{"a":"${'a'.repeat(40_000)}"}`,
  ].map(body => ['application/json', body]),
  ['text/plain', 'text'],
  ['application/x-www-form-urlencoded', 'a=1'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=a', '--a\r\ntruncated'],
  [';', '{}'],
];

/** Returns the path of every value inside `value`, such as `['body', 'items', '0', 'qty']`. */
function listPaths(value, path) {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [[...path, key], ...listPaths(child, [...path, key])]);
}

function replaceValue(container, [key, ...remainingPath], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = remainingPath.length > 0 ? replaceValue(container[key], remainingPath, value) : value;
  return copy;
}

/** A mutation replaces one value of a valid request. */
function listMutations({ id, query, body, headers }) {
  const groups = [
    [id ? [['id']] : [], INVALID_VALUES.filter(value => typeof value === 'string')],
    [[...listPaths(query, ['query']), ...listPaths(body, ['body'])], INVALID_VALUES],
    [query?.limit ? [['query', 'cursor']] : [], INVALID_CURSORS],
    [listPaths(headers, ['headers']), INVALID_HEADER_VALUES],
    [[['headers', 'authorization']], INVALID_HEADER_VALUES.map(value => `Bearer ${value}`)],
  ];
  return groups.flatMap(([paths, values]) =>
    paths.flatMap(path => values.map(value => ({ path, value }))),
  );
}

test.beforeEach(({ server }) => {
  // A rate limit would keep most requests from reaching the handler.
  vi.spyOn(server.app.get(ThrottlerStorage), 'increment').mockResolvedValue({
    totalHits: 1,
    timeToExpire: 1,
    isBlocked: false,
    timeToBlockExpire: 0,
  });
});

test.for(Object.entries(ROUTE_CASES))(
  'no invalid value causes a server error on %s',
  { timeout: 180_000 },
  async ([name, route], { scenario }) => {
    let request = await route.createRequest(scenario);
    const sendMutation = ({ path, value }) =>
      sendRequest(getAuthorizedClient(scenario, route), name, replaceValue(request, path, value));
    const failures = [];
    let hasChangedState = false;

    for (const mutation of listMutations(request)) {
      let { status } = await sendMutation(mutation);
      // An accepted mutation can consume the request or a quota of the buyer.
      if (hasChangedState && CONFLICT_STATUSES.includes(status)) {
        hasChangedState = false;
        request = await route.createRequest(scenario);
        ({ status } = await sendMutation(mutation));
        if (CONFLICT_STATUSES.includes(status)) {
          scenario.buyer = await scenario.api.signIn();
          request = await route.createRequest(scenario);
          ({ status } = await sendMutation(mutation));
        }
      }
      hasChangedState ||= status < 300;
      if (status >= 500) {
        failures.push({ ...mutation, status });
      }
    }

    expect(failures).toEqual([]);
  },
);

test.for(['price', 'pickupStart'])(
  'no invalid cursor causes a server error in the catalog sorted by %s',
  async (sort, { scenario }) => {
    for (const cursor of INVALID_CURSORS) {
      const query = { cityId: 'almaty', sort, cursor };

      const { status } = await sendRequest(scenario.buyer, 'GET /v1/offers', { query });

      expect(status, cursor).toBeLessThan(500);
    }
  },
);

test.for(
  Object.entries(ROUTE_CASES).filter(
    ([name]) => !name.startsWith('GET') && name !== `POST ${API_PATHS.kaspiCallback}`,
  ),
)('%s rejects every malformed body', async ([name, route], { scenario }) => {
  const client = getAuthorizedClient(scenario, route);
  const { method, path } = buildTarget(name, await route.createRequest(scenario));

  for (const [contentType, body] of MALFORMED_BODIES) {
    const headers = { authorization: `Bearer ${client.token}`, 'content-type': contentType };

    const response = await fetch(client.baseUrl + path, { method, headers, body });

    expect(await response.text(), `${contentType} ${body.slice(0, 20)}`).toMatch(
      /"code":"(VALIDATION_FAILED|PAYLOAD_TOO_LARGE)"/,
    );
  }
});

test('the payment callback acknowledges every malformed body', async ({ server }) => {
  for (const [contentType, body] of MALFORMED_BODIES) {
    const response = await fetch(server.api.baseUrl + API_PATHS.kaspiCallback, {
      method: 'POST',
      headers: { 'content-type': contentType },
      body,
    });

    expect(response.status, `${contentType} ${body.slice(0, 20)}`).toBe(204);
  }
});
