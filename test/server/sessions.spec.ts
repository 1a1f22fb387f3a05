import { expect } from 'vitest';
import { JobScheduler } from '../../server/src/jobs/job-scheduler.ts';
import { SessionEntity } from '../../server/src/sign-in/entities/session.entity.ts';
import { toAlmatyTime } from '../setup/api-driver.ts';
import { freezeClock, test } from '../setup/order-fixtures.ts';

test('a session expires after 180 days without a request', async ({ buyer, ports }) => {
  freezeClock(ports, '13:00', 180);

  await expect(buyer.get('/v1/me')).rejects.toThrow('UNAUTHENTICATED');
});

test('a request renews its session', async ({ buyer, ports }) => {
  freezeClock(ports, '11:00', 180);
  await buyer.get('/v1/me');
  freezeClock(ports, '10:00', 360);

  expect(await buyer.get('/v1/me')).toEqual(buyer.user);
});

test('the clean-up job deletes only expired sessions', async ({
  api,
  server,
  dataSource,
  ports,
}) => {
  await api.signIn();
  freezeClock(ports, '12:00', 1);
  const { user } = await api.signIn();
  freezeClock(ports, '13:00', 180);

  await server.app.get(JobScheduler).runAllJobs();

  expect(await dataSource.manager.find(SessionEntity)).toMatchObject([{ userId: user.id }]);
});

test('moving the dev clock signs nobody out', async ({ api, buyer }) => {
  await api.setClock(toAlmatyTime('12:00', 1000));

  expect(await buyer.get('/v1/me')).toEqual(buyer.user);
});
