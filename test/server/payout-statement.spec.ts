import { expect } from 'vitest';
import { toAlmatyTime } from '../setup/api-driver.ts';
import { freezeClock, test } from '../setup/order-fixtures.ts';

const FIRST_DAY = 'from=2030-01-07&to=2030-01-07';

function requestStatement(api, query) {
  return api.backoffice.request('GET', `/v1/backoffice/statement.csv?${query}`);
}

/** Returns the data lines without the leading `locationId` column. */
async function fetchLines(api, query) {
  const { body } = await requestStatement(api, query);
  const lines = body.toString().split('\r\n').slice(1, -1);
  return lines.map(line => line.replace(/^[\da-f-]+[,;]/, ''));
}

test.beforeEach(({ ports }) => freezeClock(ports, '19:00'));

test('starts with a UTF-8 byte order mark and a header', async ({ api }) => {
  const { headers, body } = await requestStatement(api, FIRST_DAY);

  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(body.toString()).toBe(
    '\uFEFFlocationId,locationName,date,type,orderNumber,amountKzt,payoutKzt\r\n',
  );
});

test('a location earns the subtotals of collected and no-show orders', async ({
  api,
  buyer,
  staff,
  offer,
  ports,
}) => {
  await api.createCollectedOrder(buyer, staff, offer);
  await api.createPaidOrder(buyer, offer);
  const cancelledOrder = await api.createPaidOrder(buyer, offer);
  await staff.post(`/v1/staff/orders/${cancelledOrder.id}/cancel`, { reason: 'Закрыто' });
  freezeClock(ports, '09:00', 1);

  expect(await fetchLines(api, FIRST_DAY)).toEqual([
    'Тәтті нан,2030-01-07,collected,1001,1500,',
    'Тәтті нан,2030-01-07,no_show,1002,1500,',
    'Тәтті нан,,total,,,3000',
  ]);
});

test('a later refund is a negative line on its own local date', async ({
  api,
  buyer,
  staff,
  offer,
  ports,
}) => {
  const order = await api.createCollectedOrder(buyer, staff, offer);
  const linesBeforeRefund = await fetchLines(api, FIRST_DAY);
  freezeClock(ports, '00:00', 1);

  await api.backoffice.post(`/v1/backoffice/orders/${order.id}/refund`);

  expect(await fetchLines(api, FIRST_DAY)).toEqual(linesBeforeRefund);
  expect(await fetchLines(api, 'from=2030-01-08&to=2030-01-08')).toEqual([
    'Тәтті нан,2030-01-08,refund,1001,-1500,',
    'Тәтті нан,,total,,,-1500',
  ]);
});

test.for([
  ['=1+1', "'=1+1"],
  ['@Кафе', "'@Кафе"],
  ['Кафе;=1+1', "Кафе;'=1+1"],
  ['Нан, "Шай"', '"Нан, ""Шай"""'],
])('writes the name %s as %s', async ([name, expectedCell], { api, buyer }) => {
  const staff = await api.createStaff({ name });
  await api.createCollectedOrder(buyer, staff, await api.publishOffer(staff));

  expect(await fetchLines(api, FIRST_DAY)).toContain(`${expectedCell},,total,,,1500`);
});

test('filters by location', async ({ api, buyer, staff, offer }) => {
  const otherStaff = await api.createStaff({ name: 'Другое кафе' });
  await api.createCollectedOrder(buyer, otherStaff, await api.publishOffer(otherStaff));
  await api.createCollectedOrder(buyer, staff, offer);

  expect(await fetchLines(api, `${FIRST_DAY}&locationId=${staff.location.id}`)).toEqual([
    'Тәтті нан,2030-01-07,collected,1002,1500,',
    'Тәтті нан,,total,,,1500',
  ]);
});

test.for([
  [`${FIRST_DAY}&delimiter=semicolon`, 'Тәтті нан;;total;;;1500'],
  [`from=${toAlmatyTime('19:00')}&to=${toAlmatyTime('19:01')}`, 'Тәтті нан,,total,,,1500'],
])('accepts %s', async ([query, expectedLine], { api, buyer, staff, offer }) => {
  await api.createCollectedOrder(buyer, staff, offer);

  expect(await fetchLines(api, query)).toContain(expectedLine);
});

test.for([
  ['from=2030-01-07', { to: { code: 'REQUIRED' } }],
  ['from=2030-01-08&to=2030-01-07', { to: { code: 'INVALID' } }],
  ['from=07.01.2030&to=2030-02-30', { from: { code: 'INVALID' }, to: { code: 'INVALID' } }],
])('rejects %s', async ([query, expectedFields], { api }) => {
  expect((await requestStatement(api, query)).body.details.fields).toEqual(expectedFields);
});
