import { Socket } from 'node:net';
import pg from 'pg';

/**
 * A connection can fail after it leaves the pool and before TypeORM adds its `error` listener.
 * Without a listener, that event would crash the process; the next query reports the failure.
 */
class ErrorTolerantClient extends pg.Client {
  constructor(config?: pg.ClientConfig) {
    super(config);
    this.on('error', () => undefined);
  }
}

function createSocket(inactivityTimeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(inactivityTimeoutMs, () => socket.destroy());
}

/** A `statementTimeoutMs` of 0 disables every timeout. */
export function buildPoolOptions(statementTimeoutMs: number): pg.PoolConfig {
  // When the network drops packets silently, each side must time out on its own: the client to
  // free the pool slot, and PostgreSQL to release the locks of the transaction.
  const inactivityTimeoutMs = 2 * statementTimeoutMs;
  return {
    Client: ErrorTolerantClient,
    stream: () => createSocket(inactivityTimeoutMs),
    statement_timeout: statementTimeoutMs,
    idle_in_transaction_session_timeout: inactivityTimeoutMs,
  };
}
