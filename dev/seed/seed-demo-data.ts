import type { INestApplicationContext } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { JobScheduler } from '../../server/src/jobs/job-scheduler.ts';
import { ALMATY } from '../geography/almaty.ts';
import type { DevPorts } from '../server/dev-ports.ts';
import { TEST_BUYER } from '../test-logins.ts';
import { ensureUser } from './ensure-user.ts';
import { seedCurrentOffers } from './seed-current-offers.ts';
import { seedCurrentOrders } from './seed-current-orders.ts';
import { seedFavorites } from './seed-favorites.ts';
import { seedHistory } from './seed-history.ts';
import { seedLocations } from './seed-locations.ts';
import { seedSupportThreads } from './seed-support-threads.ts';

/** Adds the demo data that is missing at the clock's current time. Safe to run on every start. */
export async function seedDemoData(app: INestApplicationContext, ports: DevPorts): Promise<void> {
  const { manager } = app.get(DataSource);
  const context = { app, ports, manager, nowMs: ports.clock.now().getTime() };
  const jobScheduler = app.get(JobScheduler);

  // Applies the deadlines that passed while the server was stopped.
  await jobScheduler.runAllJobs();
  const locations = await seedLocations(context);
  const testBuyerId = await ensureUser(context, TEST_BUYER.phone, TEST_BUYER.role, ALMATY.cityId);
  await seedCurrentOffers(context, locations);
  await seedHistory(context, locations, testBuyerId);
  await seedCurrentOrders(context, locations, testBuyerId);
  await seedFavorites(context, locations, testBuyerId);
  await seedSupportThreads(context, testBuyerId);
  // Expires the past offers and records the missed pickup.
  await jobScheduler.runAllJobs();
}
