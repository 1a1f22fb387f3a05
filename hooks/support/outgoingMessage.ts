import { randomUUID } from 'expo-crypto';
import type { ApiClient } from '../../services/ports/ApiClient';
import { getErrorBody } from '../../services/ports/RequestError';
import type { SupportMessageInput } from '../../shared/contract/support';
import { normalizeText } from '../../shared/rules/text';
import type { MessageDraft, OutgoingMessage } from '../../utils/chatRows';

export function createOutgoingMessage({ text, photoUri }: MessageDraft): OutgoingMessage {
  return { text: normalizeText(text), photoUri, photoUrl: null, idempotencyKey: randomUUID() };
}

interface DeliveryOptions<Result> {
  apiClient: ApiClient;
  message: OutgoingMessage;
  /** Stores the version of `message` that a retry must use. */
  saveMessage: (message: OutgoingMessage) => void;
  sendRequest: (input: SupportMessageInput, idempotencyKey: string) => Promise<Result>;
}

/** Uploads the photo unless an earlier attempt did, then sends the message. */
export async function deliverMessage<Result>({
  apiClient,
  message,
  saveMessage,
  sendRequest,
}: DeliveryOptions<Result>): Promise<Result> {
  let { photoUrl } = message;
  if (message.photoUri !== null && photoUrl === null) {
    photoUrl = (await apiClient.uploadPhoto({ uri: message.photoUri, purpose: 'support' })).url;
  }
  saveMessage({ ...message, photoUrl });
  try {
    return await sendRequest({ text: message.text, photoUrl }, message.idempotencyKey);
  } catch (error) {
    // The server deletes uploads that stay unused, so the next retry must upload again.
    if (getErrorBody(error)?.code === 'PHOTO_NOT_FOUND') {
      saveMessage({ ...message, photoUrl: null });
    }
    throw error;
  }
}
