import { config as loadDotenv } from 'dotenv';
import type { ServerConfig } from '../../server/src/config/server-config.ts';
import { seedDemoData } from '../seed/seed-demo-data.ts';
import { assertPortIsFree, StartupError } from '../startup-errors.ts';
import { TEST_LOGINS } from '../test-logins.ts';
import { createDatabaseIfMissing } from './database-admin.ts';
import { parseDevConfig } from './dev-config.ts';
import { DevPorts } from './dev-ports.ts';
import { createDevServer } from './start-dev-server.ts';

export interface RunningDevApi {
  config: ServerConfig;
  url: string;
  /** The API address and the test logins, for the console. */
  summary: string;
}

async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot use PostgreSQL (${message || code}): start the server or set DATABASE_URL to postgres://user:password@host:port/database.`,
    );
  }
}

/** Creates and migrates the database, seeds it unless `SEED=none`, and starts the API. */
export async function runDevApi(): Promise<RunningDevApi> {
  loadDotenv({ quiet: true });
  const config = parseDevConfig(process.env);
  await assertPortIsFree(config.HOST, config.PORT, 'PORT');
  await prepareDatabase(config.DATABASE_URL);

  const ports = new DevPorts();
  if (process.env.START_TIME) {
    ports.clock.setTime(new Date(process.env.START_TIME));
  }
  const hasDemoData = process.env.SEED !== 'none';
  const app = await createDevServer(config, ports);
  if (hasDemoData) {
    // Before `listen`, so that no request is served while the seed moves the clock.
    await seedDemoData(await app.init(), ports);
  }
  await app.listen(config.PORT, config.HOST);

  const url = await app.getUrl();
  const loginLines = [
    'Test logins:',
    ...TEST_LOGINS.map(({ phone, label }) => `  ${phone}  ${label}`),
  ];
  const summary = [
    `API: ${url}`,
    ...(hasDemoData ? loginLines : []),
    `Sign-in codes are random. Read them in the dev panel or at ${url}/dev/sms`,
  ].join('\n');
  return { config, url, summary };
}
