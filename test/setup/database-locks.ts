import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Opens a connection outside the server's pool, until the end of the current test. */
export async function connectToDatabase(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  // Dropping the test database terminates the connection, which emits an error.
  client.on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Returns the process ids of the sessions that wait for a lock that `client` holds. */
async function listBlockedSessions(client: pg.Client) {
  const { rows } = await client.query(
    'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
  );
  return rows.map(row => row.pid);
}

export async function waitForBlockedSessions(client: pg.Client, sessionCount: number) {
  await expect
    .poll(() => listBlockedSessions(client), { timeout: 45_000 })
    .toHaveLength(sessionCount);
  return listBlockedSessions(client);
}
