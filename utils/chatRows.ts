import type { SupportMessage } from '../shared/contract/support';
import { getLocalDayStart } from '../shared/rules/time';

export interface MessageDraft {
  text: string;
  /** Local file from the image picker. */
  photoUri: string | null;
}

/** A message that the server has not confirmed yet. */
export interface OutgoingMessage extends MessageDraft {
  idempotencyKey: string;
  /** Set once `photoUri` is uploaded, so that a retry sends the same request body. */
  photoUrl: string | null;
}

export interface OutboxEntry {
  message: OutgoingMessage;
  isSending: boolean;
  /** Null while sending, and for a failure from before the last restart. */
  error: Error | null;
}

export type ChatRow = { key: string } & (
  | { type: 'day'; dayStartMs: number }
  | { type: 'delivered'; message: SupportMessage }
  | { type: 'outgoing'; entry: OutboxEntry }
);

interface ChatContent {
  /** Newest first. */
  messages: SupportMessage[];
  hasOlderMessages: boolean;
  outboxEntries: OutboxEntry[];
  utcOffsetMinutes: number;
}

export function isDelivered(outgoing: OutgoingMessage, messages: SupportMessage[]): boolean {
  return messages.some(message => message.idempotencyKey === outgoing.idempotencyKey);
}

/** Returns the rows oldest first. A message keeps its row key when it is delivered. */
export function buildChatRows({
  messages,
  hasOlderMessages,
  outboxEntries,
  utcOffsetMinutes,
}: ChatContent): ChatRow[] {
  const rows: ChatRow[] = [];
  let previousDayStartMs: number | undefined;
  for (const message of [...messages].reverse()) {
    const dayStartMs = getLocalDayStart(Date.parse(message.sentAt), utcOffsetMinutes);
    // A separator above the oldest loaded message would move when the next page arrives.
    const isFirstOfDay = rows.length === 0 ? !hasOlderMessages : dayStartMs !== previousDayStartMs;
    if (isFirstOfDay) {
      rows.push({ type: 'day', key: `day:${dayStartMs}`, dayStartMs });
    }
    rows.push({ type: 'delivered', key: message.idempotencyKey ?? message.id, message });
    previousDayStartMs = dayStartMs;
  }
  for (const entry of outboxEntries.filter(({ message }) => !isDelivered(message, messages))) {
    rows.push({ type: 'outgoing', key: entry.message.idempotencyKey, entry });
  }
  return rows;
}
