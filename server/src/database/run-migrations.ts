import { DataSource } from 'typeorm';
import { ConfigError } from '../config/parse-environment.ts';
import type { ServerConfig } from '../config/server-config.ts';
import { buildDataSourceOptions } from './data-source-options.ts';

function throwConnectionError({ message, code }: NodeJS.ErrnoException): never {
  throw new ConfigError([`DATABASE_URL must name a reachable database: ${message || code}`]);
}

/** An advisory lock serializes servers that start concurrently. Disconnecting releases it. */
export async function runMigrations(config: ServerConfig): Promise<void> {
  const dataSource = await new DataSource(buildDataSourceOptions(config, 0))
    .initialize()
    .catch(throwConnectionError);
  try {
    await dataSource.createQueryRunner().query(`SELECT pg_advisory_lock(hashtext('migrations'))`);
    await dataSource.runMigrations({ transaction: 'all' });
  } finally {
    await dataSource.destroy();
  }
}
