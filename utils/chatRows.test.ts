import { toAlmatyTime } from '../test/setup/api-driver';
import { buildSupportMessage } from '../test/setup/supportBuilders';
import { buildChatRows } from './chatRows';

const outboxEntry = {
  message: { idempotencyKey: 'key-1', text: 'Hello', photoUri: null, photoUrl: null },
  isSending: false,
  error: null,
};

function listRows(messages, overrides = {}) {
  return buildChatRows({
    messages,
    hasOlderMessages: false,
    outboxEntries: [],
    utcOffsetMinutes: 300,
    ...overrides,
  }).map(row => (row.type === 'day' ? 'day' : `${row.type} ${row.key}`));
}

test("separates days at the city's midnight, not at midnight UTC", () => {
  const messages = [
    buildSupportMessage({ id: 'c', sentAt: toAlmatyTime('05:01') }),
    buildSupportMessage({ id: 'b', sentAt: toAlmatyTime('00:00') }),
    buildSupportMessage({ id: 'a', sentAt: toAlmatyTime('23:59', -1) }),
  ];

  expect(listRows(messages)).toEqual(['day', 'delivered a', 'day', 'delivered b', 'delivered c']);
});

test('omits the first separator while older messages are not loaded', () => {
  expect(listRows([buildSupportMessage()], { hasOlderMessages: true })).toEqual([
    'delivered message-1',
  ]);
});

test('puts outgoing messages last', () => {
  expect(listRows([buildSupportMessage()], { outboxEntries: [outboxEntry] })).toEqual([
    'day',
    'delivered message-1',
    'outgoing key-1',
  ]);
});

test('replaces an outgoing message with its delivered version under the same key', () => {
  const messages = [buildSupportMessage({ idempotencyKey: 'key-1' })];

  expect(listRows(messages, { outboxEntries: [outboxEntry] })).toEqual(['day', 'delivered key-1']);
});
