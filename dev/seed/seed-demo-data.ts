import type { INestApplicationContext } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { DevPorts } from '../server/dev-ports.ts';
import { seedCurrentOffers } from './seed-current-offers.ts';
import { seedLocations } from './seed-locations.ts';

/** Adds the demo data that is missing at the clock's current time. Safe to run on every start. */
export async function seedDemoData(app: INestApplicationContext, ports: DevPorts): Promise<void> {
  const context = {
    app,
    ports,
    manager: app.get(DataSource).manager,
    nowMs: ports.clock.now().getTime(),
  };
  const locations = await seedLocations(context);
  await seedCurrentOffers(context, locations);
}
