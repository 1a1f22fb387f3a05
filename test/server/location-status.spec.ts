import { describe, expect } from 'vitest';
import { fetchOrder, freezeClock, getRefundedKzt, test } from '../setup/order-fixtures.ts';

/** About 150 m. */
const LAT_STEP = 0.00135;

function setStatus(api, staff, status) {
  return api.backoffice.patch(`/v1/backoffice/locations/${staff.location.id}`, { status });
}

function movePin(staff, stepCount) {
  return staff.patch('/v1/staff/location', { lat: staff.location.lat + stepCount * LAT_STEP });
}

describe('pin corrections', () => {
  test('need approval once they add up to more than 200 m', async ({ staff }) => {
    await movePin(staff, 1);

    expect(await movePin(staff, 2)).toMatchObject({ status: 'pending' });
  });

  test('are measured from the latest approval', async ({ api, staff }) => {
    await movePin(staff, 10);
    await setStatus(api, staff, 'active');

    expect(await movePin(staff, 11)).toMatchObject({ status: 'active' });
  });

  test("leave the approved point in the owner's view", async ({ staff }) => {
    const { lat, lon } = staff.location;

    expect(await movePin(staff, 1)).toMatchObject({ approvedPoint: { lat, lon } });
  });
});

describe('a pickup that is missed while the jobs are down', () => {
  test('is refunded when the location was suspended at the deadline', async ({
    api,
    staff,
    buyer,
    paidOrder,
    ports,
  }) => {
    await setStatus(api, staff, 'suspended');
    freezeClock(ports, '20:40');

    await setStatus(api, staff, 'active');

    expect(await fetchOrder(buyer, paidOrder)).toMatchObject({ status: 'refunded' });
    expect(getRefundedKzt(ports, paidOrder)).toBe(1600);
  });

  test('is a no-show when the location was suspended after the deadline', async ({
    api,
    staff,
    buyer,
    paidOrder,
    ports,
  }) => {
    freezeClock(ports, '20:40');

    await setStatus(api, staff, 'suspended');

    expect(await fetchOrder(buyer, paidOrder)).toMatchObject({ status: 'no_show' });
  });
});
