import { test as baseTest } from 'vitest';
import { dropDatabase } from '../../../dev/server/database-admin.ts';
import { DevPorts } from '../../../dev/server/dev-ports.ts';
import { TEST_START_TIME } from '../../setup/api-driver.ts';
import { createTestDatabase } from '../../setup/test-database.ts';
import { startTestServer } from '../../setup/test-server.ts';

export function publishOpenOffer({ api, staff }) {
  return api.publishOffer(staff, { pickupStart: TEST_START_TIME, diets: ['halal'] });
}

/** `buyer` owns `order` and `thread`; `staff` owns `offer` and the location of `order`. */
export async function createScenario(api) {
  const [buyer, otherBuyer, staff, otherStaff] = await Promise.all([
    api.signIn(),
    api.signIn(),
    api.createStaff(),
    api.createStaff(),
  ]);
  const offer = await publishOpenOffer({ api, staff });
  const order = await api.createPaidOrder(buyer, offer);
  const thread = await buyer.post('/v1/support/threads', { text: 'Help', orderId: order.id });
  await buyer.put(`/v1/favorites/${staff.location.id}`);
  const { anonymous, backoffice } = api;
  return { api, anonymous, backoffice, buyer, otherBuyer, staff, otherStaff, offer, order, thread };
}

/** The tests of a file share one server, and each test has its own accounts in `scenario`. */
export const test = baseTest.extend({
  server: [
    async ({}, use) => {
      const databaseUrl = await createTestDatabase();
      const ports = new DevPorts();
      ports.clock.setTime(new Date(TEST_START_TIME));
      const { app, api } = await startTestServer(databaseUrl, ports);
      await use({ app, api, ports });
      await app.close();
      await dropDatabase(databaseUrl);
    },
    { scope: 'file' },
  ],
  scenario: async ({ server }, use) => use(await createScenario(server.api)),
});

/** `routeName` is a key of `ROUTE_CASES`, such as `GET /v1/orders/:id`. */
export function buildTarget(routeName: string, { id = '', query = {} }) {
  const [method, template] = routeName.split(' ');
  const path = template.replace(':id', encodeURIComponent(String(id).toWellFormed()));
  const parameters = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map(value => [name, typeof value === 'object' ? JSON.stringify(value) : value]),
  );
  return { method, path: `${path}?${new URLSearchParams(parameters)}` };
}

export function sendRequest(client, routeName: string, request) {
  const { method, path } = buildTarget(routeName, request);
  return client.request(method, path, request);
}

/** Returns the client of the first actor that the route accepts. */
export function getAuthorizedClient(scenario, route) {
  return scenario[Object.keys(route.statuses).find(actor => route.statuses[actor] < 300)];
}
