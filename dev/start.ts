import { fileURLToPath } from 'node:url';
import { config as loadDotenv } from 'dotenv';
import { createServer } from 'vite';
import { buildApiProxy } from './api-proxy.ts';
import { DEFAULT_WEB_PORT } from './defaults.ts';
import { runDevApi } from './server/run-dev-api.ts';
import { assertPortIsFree, exitWithError } from './startup-errors.ts';

const WEB_HOST = '127.0.0.1';

/** Runs the API and the browser preview in one process, so Ctrl-C stops both. */
async function startDevEnvironment(): Promise<void> {
  loadDotenv({ quiet: true });
  const webPort = Number(process.env.WEB_PORT || DEFAULT_WEB_PORT);
  await assertPortIsFree(WEB_HOST, webPort, 'WEB_PORT');
  const api = await runDevApi();
  const webServer = await createServer({
    configFile: fileURLToPath(new URL('web/vite.config.mjs', import.meta.url)),
    configLoader: 'native',
    define: { 'import.meta.env.BACKOFFICE_TOKEN': JSON.stringify(api.config.BACKOFFICE_TOKEN) },
    server: { host: WEB_HOST, port: webPort, strictPort: true, proxy: buildApiProxy(api.url) },
  });
  await webServer.listen();
  console.log(`\nNesibe: http://${WEB_HOST}:${webPort}\n${api.summary}\n`);
}

await startDevEnvironment().catch(exitWithError);
