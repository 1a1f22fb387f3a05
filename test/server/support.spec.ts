import { describe, expect } from 'vitest';
import { buildIdempotencyHeader, toAlmatyTime } from '../setup/api-driver.ts';
import { uploadPhoto } from '../setup/test-photos.ts';
import { test as serverTest } from '../setup/test-server.ts';

const THREADS = '/v1/support/threads';
const BACKOFFICE_THREADS = '/v1/backoffice/threads';

const test = serverTest.extend({
  buyer: async ({ api }, use) => use(await api.signIn({ language: 'kk' })),
  thread: async ({ buyer }, use) => use(await buyer.post(THREADS, { text: 'Question' })),
});

function sendAgentMessage(api, thread, text = 'Answer') {
  return api.backoffice.post(`${BACKOFFICE_THREADS}/${thread.id}/messages`, { text });
}

async function listMessageTexts(client, thread) {
  const { items } = await client.get(`${THREADS}/${thread.id}/messages`);
  return items.map(message => message.text);
}

test('a new thread is open and holds its first message', async ({ buyer }) => {
  const thread = await buyer.post(THREADS, { text: ' Есік жабық\r\n<b>болды</b> ' });

  expect(thread).toEqual({
    id: expect.any(String),
    orderId: null,
    orderNumber: null,
    status: 'open',
    updatedAt: thread.lastMessage.sentAt,
    unreadCount: 0,
    lastMessage: {
      id: expect.any(String),
      threadId: thread.id,
      from: 'user',
      text: 'Есік жабық\n<b>болды</b>',
      photoUrl: null,
      idempotencyKey: null,
      sentAt: expect.stringMatching(/^2030-01-07T07:/),
    },
  });
});

test('a rejected first message leaves no thread', async ({ buyer, dataSource }) => {
  const { body } = await buyer.request('POST', THREADS, { body: { text: ' \n ' } });

  expect(body.details.fields).toEqual({ text: { code: 'REQUIRED' } });
  expect(await dataSource.query('SELECT id FROM support_threads')).toEqual([]);
});

test('threads are paged by their newest message', async ({ api, buyer, thread }) => {
  const laterThread = await buyer.post(THREADS, { text: 'Another question' });
  await api.setClock(toAlmatyTime('13:00'));
  await sendAgentMessage(api, thread);

  const firstPage = await buyer.get(`${THREADS}?limit=1`);
  const secondPage = await buyer.get(`${THREADS}?limit=1&cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toMatchObject([{ id: thread.id, lastMessage: { from: 'agent' } }]);
  expect(secondPage).toEqual({ items: [laterThread], nextCursor: null });
});

test('a new message does not shift the next page', async ({ api, buyer, thread }) => {
  const path = `${THREADS}/${thread.id}/messages?limit=1`;
  await sendAgentMessage(api, thread);
  const { nextCursor } = await buyer.get(path);
  await sendAgentMessage(api, thread);

  expect(await buyer.get(`${path}&cursor=${nextCursor}`)).toEqual({
    items: [thread.lastMessage],
    nextCursor: null,
  });
});

test('messages stay newest first when the clock moves back', async ({ api, buyer, thread }) => {
  await api.setClock(toAlmatyTime('11:00'));
  await sendAgentMessage(api, thread);

  expect(await listMessageTexts(buyer, thread)).toEqual(['Answer', 'Question']);
});

test('simultaneous messages are all stored', async ({ api, buyer, thread }) => {
  const texts = ['1', '2', '3', '4', '5'];

  await Promise.all(texts.map(text => sendAgentMessage(api, thread, text)));

  expect((await listMessageTexts(buyer, thread)).sort()).toEqual([...texts, 'Question']);
});

test('a read receipt leaves later answers unread', async ({ api, buyer, thread }) => {
  const readAnswer = await sendAgentMessage(api, thread);
  await sendAgentMessage(api, thread);

  await buyer.post(`${THREADS}/${thread.id}/read`, { messageId: readAnswer.id });

  expect(await buyer.get(`${THREADS}/${thread.id}`)).toMatchObject({ unreadCount: 1 });
});

test('a delayed read receipt does not mark answers unread', async ({ api, buyer, thread }) => {
  const answer = await sendAgentMessage(api, thread);

  await buyer.post(`${THREADS}/${thread.id}/read`, { messageId: answer.id });
  await buyer.post(`${THREADS}/${thread.id}/read`, { messageId: thread.lastMessage.id });

  expect(await buyer.get(`${THREADS}/${thread.id}`)).toMatchObject({ unreadCount: 0 });
});

test('a read receipt affects only its thread', async ({ api, buyer, thread }) => {
  await buyer.post(`${THREADS}/${thread.id}/read`, { messageId: thread.lastMessage.id });
  await sendAgentMessage(api, thread);
  const other = await buyer.post(THREADS, { text: 'Another question' });

  await buyer.post(`${THREADS}/${other.id}/read`, { messageId: other.lastMessage.id });

  expect(await buyer.get(`${THREADS}/${thread.id}`)).toMatchObject({ unreadCount: 1 });
});

test("a user's message reopens a closed thread", async ({ api, buyer, thread }) => {
  await api.backoffice.patch(`${BACKOFFICE_THREADS}/${thread.id}`, { status: 'closed' });

  await buyer.post(`${THREADS}/${thread.id}/messages`, { text: 'Still a problem' });

  expect(await buyer.get(`${THREADS}/${thread.id}`)).toMatchObject({ status: 'open' });
});

test("an agent's message leaves a closed thread closed", async ({ api, buyer, thread }) => {
  await api.backoffice.patch(`${BACKOFFICE_THREADS}/${thread.id}`, { status: 'closed' });

  await sendAgentMessage(api, thread);

  expect(await buyer.get(`${THREADS}/${thread.id}`)).toMatchObject({ status: 'closed' });
});

test('simultaneous retries create one thread', async ({ buyer }) => {
  const headers = buildIdempotencyHeader();

  const threads = await Promise.all(
    [1, 2, 3].map(() => buyer.post(THREADS, { text: 'Question' }, headers)),
  );

  const { items } = await buyer.get(THREADS);
  expect(threads).toEqual([...items, ...items, ...items]);
});

test('simultaneous retries send one message', async ({ buyer, thread }) => {
  const path = `${THREADS}/${thread.id}/messages`;
  const headers = buildIdempotencyHeader();

  await Promise.all([1, 2, 3].map(() => buyer.post(path, { text: 'Retried' }, headers)));

  expect(await listMessageTexts(buyer, thread)).toEqual(['Retried', 'Question']);
});

test('an idempotency key cannot be reused with another text', async ({ buyer }) => {
  const headers = buildIdempotencyHeader();
  await buyer.post(THREADS, { text: 'First' }, headers);

  await expect(buyer.post(THREADS, { text: 'Second' }, headers)).rejects.toThrow(
    'IDEMPOTENCY_KEY_REUSED',
  );
});

test('idempotency keys are scoped to the user', async ({ api, buyer }) => {
  const otherBuyer = await api.signIn();
  const headers = buildIdempotencyHeader();

  const thread = await buyer.post(THREADS, { text: 'Question' }, headers);
  const otherThread = await otherBuyer.post(THREADS, { text: 'Question' }, headers);

  expect(otherThread.id).not.toBe(thread.id);
});

test('the back office receives an attached photo', async ({ api, buyer }) => {
  const photoUrl = await uploadPhoto(buyer, 'support');
  const thread = await buyer.post(THREADS, { text: 'Spoiled', photoUrl });

  const { items } = await api.backoffice.get(`${BACKOFFICE_THREADS}/${thread.id}/messages`);

  expect(items).toMatchObject([{ text: 'Spoiled', photoUrl }]);
});

test("a message cannot attach another user's photo", async ({ api, buyer }) => {
  const photoUrl = await uploadPhoto(await api.signIn(), 'support');

  await expect(buyer.post(THREADS, { text: 'Spoiled', photoUrl })).rejects.toThrow(
    'PHOTO_NOT_FOUND',
  );
});

test("only an order's buyer and its location's owner can link it", async ({ api, buyer }) => {
  const staff = await api.createStaff();
  const order = await api.createReservedOrder(buyer, await api.publishOffer(staff));
  const clients = [buyer, staff, await api.createStaff()];
  const body = { text: 'Problem', orderId: order.id };

  const responses = await Promise.all(
    clients.map(client => client.request('POST', THREADS, { body })),
  );

  const linked = { status: 201, body: { orderId: order.id, orderNumber: order.number } };
  expect(responses).toMatchObject([linked, linked, { status: 404 }]);
});

test("another user's thread is not found on any route", async ({ api, thread }) => {
  const otherBuyer = await api.signIn();
  const path = `${THREADS}/${thread.id}`;

  const responses = await Promise.all([
    otherBuyer.request('GET', path),
    otherBuyer.request('GET', `${path}/messages`),
    otherBuyer.request('POST', `${path}/messages`, { body: { text: 'Hello' } }),
    otherBuyer.request('POST', `${path}/read`, { body: { messageId: thread.lastMessage.id } }),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(await otherBuyer.get(THREADS)).toEqual({ items: [], nextCursor: null });
});

test("the back office sees a thread's author", async ({ api, buyer, thread }) => {
  const { items } = await api.backoffice.get(BACKOFFICE_THREADS);

  expect(items).toEqual([
    {
      ...thread,
      userId: buyer.user.id,
      user: { phone: buyer.user.phone, role: 'buyer', language: 'kk' },
    },
  ]);
});

test('the back office filters threads by status', async ({ api, buyer, thread }) => {
  const openThread = await buyer.post(THREADS, { text: 'Another question' });
  await api.backoffice.patch(`${BACKOFFICE_THREADS}/${thread.id}`, { status: 'closed' });

  const { items } = await api.backoffice.get(`${BACKOFFICE_THREADS}?status=open`);

  expect(items).toMatchObject([{ id: openThread.id }]);
});

test('a session token does not open the back-office routes', async ({ buyer }) => {
  expect(await buyer.request('GET', BACKOFFICE_THREADS)).toMatchObject({ status: 401 });
});

describe('without BACKOFFICE_TOKEN', () => {
  test.override({ environment: { BACKOFFICE_TOKEN: '' } });

  test('the back-office routes are off', async ({ api }) => {
    expect(await api.backoffice.request('GET', BACKOFFICE_THREADS)).toMatchObject({ status: 404 });
  });

  test('a support photo stays private', async ({ api, buyer }) => {
    const photoUrl = await uploadPhoto(buyer, 'support');

    expect(await api.anonymous.request('GET', photoUrl)).toMatchObject({ status: 404 });
  });
});
