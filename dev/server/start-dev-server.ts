import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { ServerConfig } from '../../server/src/config/server-config.ts';
import { createServer } from '../../server/src/create-server.ts';
import type { DevPorts } from './dev-ports.ts';
import { DevModule } from './dev.module.ts';

/** Builds the production application with fake ports and the `/dev` routes. */
export function createDevServer(
  config: ServerConfig,
  ports: DevPorts,
): Promise<NestFastifyApplication> {
  return createServer(config, ports, [DevModule.register(ports)]);
}

export async function startDevServer(
  config: ServerConfig,
  ports: DevPorts,
): Promise<NestFastifyApplication> {
  const app = await createDevServer(config, ports);
  await app.listen(config.PORT, config.HOST);
  return app;
}
