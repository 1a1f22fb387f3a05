import { Validator } from '@cfworker/json-schema';
import { beforeAll, expect } from 'vitest';
import { buildOpenApiDocument } from '../../../server/openapi/build-document.ts';
import { buildOrderInput } from '../../setup/api-driver.ts';
import { getAuthorizedClient, sendRequest, test } from './route-fixtures.ts';
import { ROUTE_CASES } from './route-table.ts';

let document;

beforeAll(async () => {
  document = JSON.parse(JSON.stringify(await buildOpenApiDocument()));
});

function getOperation(routeName: string) {
  const [method, template] = routeName.split(' ');
  return document.paths[template.replace(':id', '{id}')][method.toLowerCase()];
}

function findSchemaErrors(schema, value) {
  const rootSchema = structuredClone({ ...schema, components: document.components });
  return new Validator(rootSchema, { defaultDraft: '2020-12' }).validate(value).errors;
}

function findResponseErrors(routeName: string, { status, headers, body }) {
  const { content } = getOperation(routeName).responses[status < 300 ? status : 'default'];
  const mediaType = headers.get('content-type')?.split(';')[0];
  if (mediaType !== Object.keys(content ?? {})[0]) {
    return [`Undocumented media type: ${mediaType}`];
  }
  return mediaType === 'application/json' ? findSchemaErrors(content[mediaType].schema, body) : [];
}

/** Describes a request that sets every parameter except `cursor`, and every body field. */
function buildFullRequestSchema({ parameters, requestBody }) {
  const properties = Object.fromEntries(
    parameters
      .filter(({ name }) => name !== 'cursor')
      .map(({ name, schema }) => [name, schema.items ?? schema]),
  );
  if (requestBody) {
    const [{ schema }] = Object.values(requestBody.content);
    properties.body = { ...schema, required: Object.keys(schema.properties) };
  }
  return { properties, required: Object.keys(properties), additionalProperties: false };
}

function flattenRequest({ query, headers, body, ...pathParameters }) {
  const fields = body instanceof FormData ? { ...Object.fromEntries(body), file: '' } : body;
  return { ...pathParameters, ...query, ...headers, ...(fields && { body: fields }) };
}

test('documents exactly the routes of the route table', () => {
  const routeNames = Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path.replace('{id}', ':id')}`),
  );

  expect(routeNames.sort()).toEqual(Object.keys(ROUTE_CASES).sort());
});

test.for(Object.entries(ROUTE_CASES))(
  'a real exchange on %s matches its schemas',
  async ([name, route], { scenario }) => {
    const request = await route.createRequest(scenario);

    const response = await sendRequest(getAuthorizedClient(scenario, route), name, request);

    const requestSchema = buildFullRequestSchema(getOperation(name));
    expect(findSchemaErrors(requestSchema, flattenRequest(request))).toEqual([]);
    expect(response.status).toBeLessThan(300);
    // An empty page would match any item schema.
    expect(response.body.items).not.toEqual([]);
    expect(findResponseErrors(name, response)).toEqual([]);
  },
);

test.for(Object.entries(ROUTE_CASES))(
  '%s declares the credentials that it accepts',
  ([name, route]) => {
    const schemes = getOperation(name).security.map(requirement => Object.keys(requirement)[0]);
    const isOpen = schemes.length === 0 || schemes.includes(undefined);

    expect(isOpen).toBe(route.statuses.anonymous !== 401);
    expect(isOpen || schemes.includes('session')).toBe(route.statuses.buyer !== 401);
    expect(isOpen || schemes.includes('backoffice')).toBe(route.statuses.backoffice !== 401);
  },
);

test.for([
  ['UNAUTHENTICATED', 'anonymous', 1],
  ['VALIDATION_FAILED', 'buyer', 6],
  ['NOT_ENOUGH_STOCK', 'buyer', 5],
])('a %s response matches the error schema', async ([code, actor, qty], { scenario }) => {
  const body = buildOrderInput([scenario.offer], qty);

  const response = await sendRequest(scenario[actor], 'POST /v1/orders', { body });

  expect(response.body.code).toBe(code);
  expect(findResponseErrors('POST /v1/orders', response)).toEqual([]);
});

test('a request schema has the limits of its nested DTO', ({ scenario }) => {
  const { schema } = getOperation('POST /v1/orders').requestBody.content['application/json'];

  expect(findSchemaErrors(schema, buildOrderInput([scenario.offer], 6))).toContainEqual(
    expect.objectContaining({ keyword: 'maximum', instanceLocation: '#/items/0/qty' }),
  );
});

test('the staff schema of an order rejects the buyer view', ({ scenario }) => {
  const errors = findSchemaErrors({ $ref: '#/components/schemas/StaffOrder' }, scenario.order);

  expect(errors).toContainEqual(expect.objectContaining({ instanceLocation: '#/pickupCode' }));
});

test('a parameter with a default value is optional', () => {
  expect(getOperation('GET /v1/orders').parameters).toContainEqual({
    name: 'limit',
    in: 'query',
    required: false,
    schema: { type: 'integer', minimum: 1, maximum: 100, default: 20 },
  });
});
