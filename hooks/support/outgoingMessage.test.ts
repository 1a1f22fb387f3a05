import { RequestError } from '../../services/ports/RequestError';
import { buildRequestError, createFakeApiClient } from '../../test/setup/fakes/fakeApiClient';
import { createOutgoingMessage, deliverMessage } from './outgoingMessage';

async function failAndRetry(error) {
  const apiClient = createFakeApiClient();
  const sendRequest = jest.fn().mockRejectedValueOnce(error);
  let message = createOutgoingMessage({ text: 'Look', photoUri: 'file:///photo.jpg' });
  const saveMessage = savedMessage => (message = savedMessage);
  await expect(deliverMessage({ apiClient, message, saveMessage, sendRequest })).rejects.toBe(
    error,
  );
  await deliverMessage({ apiClient, message, saveMessage, sendRequest });
  return { apiClient, sendRequest };
}

test('a retry repeats the request without a second upload', async () => {
  const { apiClient, sendRequest } = await failAndRetry(new RequestError('timeout'));

  expect(apiClient.uploadPhoto).toHaveBeenCalledTimes(1);
  expect(sendRequest.mock.calls[1]).toEqual(sendRequest.mock.calls[0]);
});

test('a retry uploads again when the server has deleted the unused photo', async () => {
  const { apiClient } = await failAndRetry(buildRequestError('PHOTO_NOT_FOUND'));

  expect(apiClient.uploadPhoto).toHaveBeenCalledTimes(2);
});
