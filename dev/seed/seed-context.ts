import type { INestApplicationContext } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { DevPorts } from '../server/dev-ports.ts';

export interface SeedContext {
  app: INestApplicationContext;
  ports: DevPorts;
  manager: EntityManager;
  /** The clock's time when seeding started. */
  nowMs: number;
}

/** Runs `action` with the server clock set to `timeMs`. Calls must not overlap. */
export async function runAtTime<Result>(
  { ports: { clock } }: SeedContext,
  timeMs: number,
  action: () => Promise<Result>,
): Promise<Result> {
  const offsetMs = clock.now().getTime() - Date.now();
  clock.setTime(new Date(timeMs));
  try {
    return await action();
  } finally {
    clock.setTime(new Date(Date.now() + offsetMs));
  }
}
