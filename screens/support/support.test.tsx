import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RequestError } from '../../services/ports/RequestError';
import { buildPage } from '../../test/setup/builders';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';
import { buildSupportMessage, buildSupportThread } from '../../test/setup/supportBuilders';

async function openChat(messages = [buildSupportMessage()]) {
  const ports = createFakePorts();
  ports.apiClient.getSupportThread.mockResolvedValue(buildSupportThread());
  ports.apiClient.listSupportMessages.mockResolvedValue(buildPage(messages));
  await renderApp(ports, '/support/threads/thread-1');
  return ports;
}

async function pressSend() {
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await advanceTime(500);
}

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressSend();
}

async function failNewThread() {
  const ports = createFakePorts();
  ports.apiClient.createSupportThread.mockRejectedValue(new RequestError('timeout'));
  await renderApp(ports, '/support/new');
  await sendText('Where is my refund?');
  return ports;
}

test('a new thread is retried with the same body and idempotency key after a restart', async () => {
  const ports = await failNewThread();

  screen.unmount();
  await renderApp(ports, '/support/new');
  await pressSend();

  const [firstCall, secondCall] = ports.apiClient.createSupportThread.mock.calls;
  expect(firstCall[0].text).toBe('Where is my refund?');
  expect(secondCall).toEqual(firstCall);
});

test('an edited first message gets a new idempotency key', async () => {
  const { apiClient } = await failNewThread();

  await sendText('Where is my refund for Monday?');

  const [[, firstKey], [, secondKey]] = apiClient.createSupportThread.mock.calls;
  expect(secondKey).not.toBe(firstKey);
});

test('a form that is reopened during its request cannot create a second thread', async () => {
  const ports = createFakePorts();
  ports.apiClient.getSupportThread.mockResolvedValue(buildSupportThread());
  let resolveRequest;
  ports.apiClient.createSupportThread.mockReturnValue(
    new Promise(resolve => (resolveRequest = resolve)),
  );
  await renderApp(ports, '/support');
  fireEvent.press(screen.getByRole('button', { name: 'Write to support' }));
  await sendText('Where is my refund?');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  fireEvent.press(screen.getByRole('button', { name: 'Write to support' }));

  resolveRequest(buildSupportThread());
  await advanceTime(10);
  await pressSend();

  const [firstCall, secondCall] = ports.apiClient.createSupportThread.mock.calls;
  expect(secondCall).toEqual(firstCall);
});

test('a message over the limit stays in the composer with its error', async () => {
  const { apiClient } = await openChat();
  const text = 'a'.repeat(2001);

  await sendText(text);

  expect(screen.getByText('Use at most 2000 characters')).toBeVisible();
  expect(screen.getByDisplayValue(text)).toBeVisible();
  expect(apiClient.sendSupportMessage).not.toHaveBeenCalled();
});

test('a message waits for the one before it', async () => {
  const { apiClient } = await openChat();
  apiClient.sendSupportMessage.mockReturnValue(new Promise(() => {}));

  await sendText('First');
  await sendText('Second');

  expect(screen.getAllByText('Sending…')).toHaveLength(2);
  expect(apiClient.sendSupportMessage).toHaveBeenCalledTimes(1);
});

test('a message that was queued when the app was killed does not block the next one', async () => {
  const ports = await openChat();
  ports.apiClient.sendSupportMessage.mockReturnValue(new Promise(() => {}));
  await sendText('First');
  await sendText('Second');
  // The next poll writes the offline cache.
  await advanceTime(5000);
  screen.unmount();
  await renderApp(ports, '/support/threads/thread-1');

  await sendText('Third');

  expect(ports.apiClient.sendSupportMessage.mock.lastCall[1].text).toBe('Third');
});

test('the thread list does not report a message in flight as failed', async () => {
  const ports = createFakePorts();
  const thread = buildSupportThread();
  ports.apiClient.listSupportThreads.mockResolvedValue(buildPage([thread]));
  ports.apiClient.getSupportThread.mockResolvedValue(thread);
  ports.apiClient.sendSupportMessage.mockReturnValue(new Promise(() => {}));
  await renderApp(ports, '/support');
  fireEvent.press(await screen.findByText(thread.lastMessage.text));
  await advanceTime(10);
  await sendText('Any news?');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime(10);

  expect(screen.getByRole('button', { name: /Sending…/ })).toBeOnTheScreen();
});

test('a failed message can be deleted', async () => {
  const { apiClient } = await openChat();
  apiClient.sendSupportMessage.mockRejectedValue(new RequestError('timeout'));
  await sendText('Never mind');

  fireEvent.press(screen.getByRole('button', { name: 'Delete the message' }));
  await advanceTime(10);

  expect(screen.queryByText('Never mind')).toBeNull();
});

test('a private photo is not cached on disk', async () => {
  await openChat([buildSupportMessage({ photoUrl: '/v1/photos/private' })]);

  const photo = screen
    .UNSAFE_getAllByType(Image)
    .find(image => image.props.source.uri.includes('private'));

  expect(photo.props.cachePolicy).toBe('memory');
});
