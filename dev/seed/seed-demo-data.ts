import type { INestApplicationContext } from '@nestjs/common';
import type { DevPorts } from '../server/dev-ports.ts';

export function seedDemoData(_app: INestApplicationContext, _ports: DevPorts): Promise<void> {
  return Promise.resolve();
}
