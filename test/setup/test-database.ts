import { randomBytes } from 'node:crypto';
import { config as loadDotenv } from 'dotenv';
import { DEFAULT_DATABASE_URL } from '../../dev/defaults.ts';
import { createDatabaseIfMissing, replaceDatabaseName } from '../../dev/server/database-admin.ts';

/** Creates an empty database on the server of `DATABASE_URL` and returns its URL. */
export async function createTestDatabase() {
  loadDotenv({ quiet: true });
  const name = `nesibe_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
