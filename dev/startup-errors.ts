import { once } from 'node:events';
import { createServer } from 'node:net';
import { ConfigError } from '../server/src/config/parse-environment.ts';

/** A setup problem whose message tells the developer which variable to set. */
export class StartupError extends Error {}

export async function assertPortIsFree(
  host: string,
  port: number,
  variableName: string,
): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch {
    throw new StartupError(
      `Port ${port} is not available on ${host}: set ${variableName} to a free port.`,
    );
  }
  await once(server.close(), 'close');
}

export function exitWithError(error: unknown): never {
  const isExpected = error instanceof StartupError || error instanceof ConfigError;
  console.error(isExpected ? error.message : error);
  process.exit(1);
}
