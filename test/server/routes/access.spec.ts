import { expect, onTestFinished } from 'vitest';
import { ServerConfig } from '../../../server/src/config/server-config.ts';
import { createServer } from '../../../server/src/create-server.ts';
import { sendRequest, test } from './route-fixtures.ts';
import { ROUTE_CASES } from './route-table.ts';

/** Returns the concatenated bodies of every GET route, as `client` receives them. */
async function readAllRoutes(client, scenario) {
  const bodies = [];
  for (const [name, route] of Object.entries(ROUTE_CASES)) {
    if (name.startsWith('GET')) {
      bodies.push((await sendRequest(client, name, await route.createRequest(scenario))).body);
    }
  }
  return JSON.stringify(bodies);
}

function listBuyerSecrets({ buyer, order, thread }) {
  return [buyer.user.id, buyer.user.phone, order.pickupCode, order.paymentRef, thread.id];
}

function findValues(json: string, values: string[]) {
  return values.filter(value => json.includes(`"${value}"`));
}

test('the route table lists exactly the routes of the server', async ({ server }) => {
  const app = await createServer(server.app.get(ServerConfig), server.ports);
  onTestFinished(() => app.close());
  const routeNames = [];
  const fastify = app.getHttpAdapter().getInstance();
  fastify.addHook('onRoute', ({ method, url }) => void routeNames.push(`${method} ${url}`));

  await app.init();

  // Fastify adds a HEAD route for each GET route.
  expect(routeNames.filter(name => !name.startsWith('HEAD')).sort()).toEqual(
    Object.keys(ROUTE_CASES).sort(),
  );
});

test.for(Object.entries(ROUTE_CASES))(
  '%s responds to each actor with the expected status',
  async ([name, route], { scenario }) => {
    // Rejected actors go first, so that the later success proves that they changed nothing.
    const actors = Object.keys(route.statuses).sort(
      (first, second) => route.statuses[second] - route.statuses[first],
    );
    const statuses = {};
    let request;

    for (const actor of actors) {
      request ??= await route.createRequest(scenario);
      statuses[actor] = (await sendRequest(scenario[actor], name, request)).status;
      if (statuses[actor] < 300) {
        request = undefined;
      }
    }

    expect(statuses).toEqual(route.statuses);
  },
);

test('a buyer can read their own private values', async ({ scenario }) => {
  const secrets = listBuyerSecrets(scenario);

  expect(findValues(await readAllRoutes(scenario.buyer, scenario), secrets)).toEqual(secrets);
});

test('staff cannot read the private values of their buyer', async ({ scenario }) => {
  const json = await readAllRoutes(scenario.staff, scenario);

  expect(findValues(json, listBuyerSecrets(scenario))).toEqual([]);
});

test.for(['anonymous', 'otherBuyer', 'otherStaff'])(
  '%s cannot read the private values of other accounts',
  async (actor, { scenario }) => {
    const { order, staff } = scenario;
    const secrets = [...listBuyerSecrets(scenario), order.id, staff.user.id, staff.user.phone];

    expect(findValues(await readAllRoutes(scenario[actor], scenario), secrets)).toEqual([]);
  },
);
