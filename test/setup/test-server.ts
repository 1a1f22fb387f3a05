import { DataSource } from 'typeorm';
import { test as baseTest } from 'vitest';
import { dropDatabase } from '../../dev/server/database-admin.ts';
import { parseDevConfig } from '../../dev/server/dev-config.ts';
import { DevPorts } from '../../dev/server/dev-ports.ts';
import { startDevServer } from '../../dev/server/start-dev-server.ts';
import { ApiDriver, TEST_START_TIME } from './api-driver.ts';
import { createTestDatabase } from './test-database.ts';

/** Background jobs run only when a test calls `api.setClock`, unless `environment` enables them. */
export async function startTestServer(databaseUrl: string, ports: DevPorts, environment = {}) {
  const config = parseDevConfig({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    BACKGROUND_JOBS: 'off',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...environment,
  });
  const app = await startDevServer(config, ports);
  return { app, api: new ApiDriver(await app.getUrl()) };
}

interface ServerFixtures {
  environment: Record<string, string>;
  databaseUrl: string;
  ports: DevPorts;
  server: Awaited<ReturnType<typeof startTestServer>>;
  api: ApiDriver;
  dataSource: DataSource;
}

/** Gives each test its own migrated database and server, with the clock at `TEST_START_TIME`. */
export const test = baseTest.extend<ServerFixtures>({
  environment: {},
  databaseUrl: async ({}, use) => {
    const databaseUrl = await createTestDatabase();
    await use(databaseUrl);
    await dropDatabase(databaseUrl);
  },
  ports: async ({}, use) => {
    const ports = new DevPorts();
    ports.clock.setTime(new Date(TEST_START_TIME));
    await use(ports);
  },
  server: async ({ databaseUrl, ports, environment }, use) => {
    const server = await startTestServer(databaseUrl, ports, environment);
    await use(server);
    await server.app.close();
  },
  api: ({ server }, use) => use(server.api),
  dataSource: ({ server }, use) => use(server.app.get(DataSource)),
});
