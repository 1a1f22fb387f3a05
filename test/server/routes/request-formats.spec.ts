import { expect } from 'vitest';
import { buildOfferInput, toAlmatyTime } from '../../setup/api-driver.ts';
import { test } from './route-fixtures.ts';

test.for(['2030-01-07 19:00:00+05:00', '2030-01-07T19:00:00+0500', ' 2030-01-07t14:00z '])(
  'reads the timestamp "%s"',
  async (pickupStart, { scenario }) => {
    const offer = await scenario.staff.post('/v1/staff/offers', buildOfferInput({ pickupStart }));

    expect(offer.pickupStart).toBe(toAlmatyTime('19:00'));
  },
);

test.for([
  ['application/json', '{"phone":"1",}', 'not a well-formed JSON object'],
  ['application/x-www-form-urlencoded', '{}', 'Content-Type is not application/json'],
])('names the cause when it rejects %s %s', async ([contentType, body, cause], { server }) => {
  const response = await fetch(`${server.api.baseUrl}/v1/auth/code`, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });

  expect((await response.json()).message).toContain(cause);
});
