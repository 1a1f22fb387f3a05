import { spawn } from 'node:child_process';
import { once } from 'node:events';
import pg from 'pg';
import { preview } from 'vite';
import { buildApiProxy } from '../../../dev/api-proxy.ts';
import { DEFAULT_BACKOFFICE_TOKEN } from '../../../dev/defaults.ts';
import { dropDatabase } from '../../../dev/server/database-admin.ts';
import { TEST_START_TIME } from '../../setup/api-driver.ts';
import { createTestDatabase } from '../../setup/test-database.ts';

/** Resolves to the URL that the process prints after `label`. */
export function readPrintedUrl(childProcess, label: string) {
  return new Promise<string>((resolve, reject) => {
    childProcess.stdout.on('data', chunk => {
      const url = new RegExp(`${label}: (\\S+)`).exec(chunk)?.[1];
      if (url) {
        resolve(url);
      } else {
        process.stdout.write(chunk);
      }
    });
    childProcess.on('exit', code => reject(new Error(`The process exited with code ${code}`)));
  });
}

/** Starts the dev API on a new database and serves the built preview in front of it. */
export async function startPreviewStack(seed: 'demo' | 'none') {
  const databaseUrl = await createTestDatabase();
  const apiProcess = spawn(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', 'dev/server/main.ts'],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        SWC_NODE_PROJECT: 'server/tsconfig.json',
        DATABASE_URL: databaseUrl,
        HOST: '127.0.0.1',
        PORT: '0',
        SEED: seed,
        START_TIME: TEST_START_TIME,
        BACKOFFICE_TOKEN: DEFAULT_BACKOFFICE_TOKEN,
        BACKGROUND_JOBS: 'off',
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      },
    },
  );
  const apiUrl = await readPrintedUrl(apiProcess, 'API');
  const webServer = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: 'build/web' },
    preview: { host: '127.0.0.1', port: 0, proxy: buildApiProxy(apiUrl) },
  });

  return {
    apiUrl,
    webUrl: webServer.resolvedUrls.local[0],
    async resetDatabase() {
      const client = new pg.Client(databaseUrl);
      await client.connect();
      await client.query(
        'TRUNCATE users, sign_in_codes RESTART IDENTITY CASCADE; UPDATE cities SET active = true',
      );
      await client.end();
    },
    async stop() {
      await webServer.close();
      apiProcess.kill();
      await once(apiProcess, 'exit');
      await dropDatabase(databaseUrl);
    },
  };
}
