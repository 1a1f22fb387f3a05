import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, vi } from 'vitest';
import { createHttpApiClient } from '../../services/adapters/http/createHttpApiClient.ts';
import { HttpTransport } from '../../services/adapters/http/HttpTransport.ts';
import { test } from '../setup/test-server.ts';

function createClient(baseUrl: string, token: string | null = null) {
  const crashReporter = { recordFailedRequest: vi.fn() };
  const client = createHttpApiClient({ baseUrl, crashReporter });
  const events = [];
  client.subscribe(event => events.push(event.type));
  client.setSessionToken(token);
  return { client, events, crashReporter };
}

async function startHttpServer(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

test('serializes array filters and Cyrillic search text as the server expects', async ({ api }) => {
  const offer = await api.publishOffer(await api.createStaff());
  const { client } = createClient(api.baseUrl, (await api.signIn()).token);

  const page = await client.listOffers({
    cityId: 'almaty',
    q: 'тәтті & бокс',
    category: ['meals', 'bakery'],
    diet: [],
    day: undefined,
    cursor: null,
  });

  expect(page.items.map(item => item.id)).toEqual([offer.id]);
});

test('rejects with the error body of the server', async ({ api }) => {
  const { client } = createClient(api.baseUrl);

  await expect(client.requestSignInCode({ phone: '1', language: 'en' })).rejects.toMatchObject({
    kind: 'response',
    body: { code: 'PHONE_INVALID' },
  });
});

test('emits unauthenticated on a 401 response', async ({ api }) => {
  const { client, events } = createClient(api.baseUrl, 'revoked-token');

  await expect(client.getUser()).rejects.toThrow();

  expect(events).toEqual(['serverTime', 'unauthenticated']);
});

test('ignores a 401 response to a request of an earlier session', async ({ api }) => {
  const { client, events } = createClient(api.baseUrl, 'revoked-token');

  const request = client.getUser();
  client.setSessionToken('new-token');
  await expect(request).rejects.toThrow();

  expect(events).toEqual(['serverTime']);
});

test('records a failed request by its route template only', async ({ api }) => {
  const { client, crashReporter } = createClient(api.baseUrl, (await api.signIn()).token);

  await expect(client.getOrder('order-1')).rejects.toThrow();

  expect(crashReporter.recordFailedRequest).toHaveBeenCalledWith({
    method: 'GET',
    route: '/v1/orders/:id',
    status: 404,
    reason: 'NOT_FOUND',
  });
});

test("treats a proxy's 401 page as unreachable instead of signing out", async () => {
  const baseUrl = await startHttpServer((_request, response) =>
    response.writeHead(401).end('<h1>Unauthorized</h1>'),
  );
  const { client, events } = createClient(baseUrl, 'token');

  await expect(client.getUser()).rejects.toMatchObject({ kind: 'unreachable' });

  expect(events).toEqual(['unreachable']);
});

test('rejects with a timeout when the server does not respond', async () => {
  const transport = new HttpTransport(await startHttpServer(() => {}), {
    recordFailedRequest: vi.fn(),
  });

  await expect(transport.sendRequest('GET', '/v1/me', { timeout: 20 })).rejects.toMatchObject({
    kind: 'timeout',
  });
});
