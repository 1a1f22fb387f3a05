import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

function runDevApi(environment: Record<string, string>) {
  return promisify(execFile)(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', 'dev/server/main.ts'],
    {
      env: {
        ...process.env,
        SWC_NODE_PROJECT: 'server/tsconfig.json',
        NODE_NO_WARNINGS: '1',
        HOST: '127.0.0.1',
        ...environment,
      },
    },
  );
}

/** Listens on a free port and closes every connection. */
async function occupyPort() {
  const server = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}

test('names PORT in one sentence when the port is taken', async () => {
  const port = await occupyPort();

  await expect(runDevApi({ PORT: String(port) })).rejects.toMatchObject({
    code: 1,
    stderr: `Port ${port} is not available on 127.0.0.1: set PORT to a free port.\n`,
  });
});

test('names DATABASE_URL in one sentence when PostgreSQL is unreachable', async () => {
  const databaseUrl = `postgres://postgres@127.0.0.1:${await occupyPort()}/nesibe`;

  await expect(runDevApi({ PORT: '0', DATABASE_URL: databaseUrl })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot use PostgreSQL .* set DATABASE_URL .*\.\n$/),
  });
});
