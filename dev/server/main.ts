import { config as loadDotenv } from 'dotenv';
import { createDatabaseIfMissing } from './database-admin.ts';
import { parseDevConfig } from './dev-config.ts';
import { DevPorts } from './dev-ports.ts';
import { startDevServer } from './start-dev-server.ts';

loadDotenv({ quiet: true });
const config = parseDevConfig(process.env);
await createDatabaseIfMissing(config.DATABASE_URL);
const app = await startDevServer(config, new DevPorts());
app.enableShutdownHooks();
console.log(`API: ${await app.getUrl()}`);
