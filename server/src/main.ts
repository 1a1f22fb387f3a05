import { Logger } from '@nestjs/common';
import { config as loadDotenv } from 'dotenv';
import { ConfigError } from './config/parse-environment.ts';
import { createServer } from './create-server.ts';
import { configureRelease } from './release/configure-release.ts';
import { OpenApiModule } from './release/openapi.module.ts';

async function startServer(): Promise<void> {
  loadDotenv({ quiet: true });
  const { config, ports } = configureRelease(process.env);
  const app = await createServer(config, ports, [{ module: OpenApiModule }]);
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(config.PORT, config.HOST);
  Logger.log(`Listening on ${await app.getUrl()}`);
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
