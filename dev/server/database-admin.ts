import pg from 'pg';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(name)}`;
  return url.toString();
}

async function queryMaintenanceDatabase(
  databaseUrl: string,
  text: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Uses the `C` locale, which every platform has. Search does not depend on the locale. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
    );
  }
}

/** Returns the URL of the copy. The source database must have no open connections. */
export async function copyDatabase(sourceUrl: string, nameSuffix: string): Promise<string> {
  const sourceName = getDatabaseName(sourceUrl);
  const name = `${sourceName}_${nameSuffix}`;
  await queryMaintenanceDatabase(
    sourceUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(sourceName)}`,
  );
  return replaceDatabaseName(sourceUrl, name);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
