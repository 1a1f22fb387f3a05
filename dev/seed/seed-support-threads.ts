import { HOUR_MS, MINUTE_MS } from '../../shared/rules/time.ts';
import { OrderEntity } from '../../server/src/orders/entities/order.entity.ts';
import { SupportMessageEntity } from '../../server/src/support/entities/support-message.entity.ts';
import { SupportThreadEntity } from '../../server/src/support/entities/support-thread.entity.ts';
import { SupportMessagesService } from '../../server/src/support/support-messages.service.ts';
import { SupportThreadsService } from '../../server/src/support/support-threads.service.ts';
import { TEST_BUYER_THREADS } from './content/test-buyer.ts';
import type { SupportThreadTemplate } from './content/types.ts';
import { runAtTime, type SeedContext } from './seed-context.ts';

const REPLY_INTERVAL_MS = 7 * MINUTE_MS;

/** Returns the thread's id. */
async function ensureThread(
  { app, manager }: SeedContext,
  userId: string,
  { idempotencyKey, orderCancellationCause: cancellationCause, question }: SupportThreadTemplate,
): Promise<string> {
  const thread = await manager.findOneBy(SupportThreadEntity, { userId, idempotencyKey });
  if (thread) {
    return thread.id;
  }
  const order =
    cancellationCause &&
    (await manager.findOneBy(OrderEntity, { buyerId: userId, cancellationCause }));
  const input = { text: question, orderId: order?.id };
  const message = await app.get(SupportMessagesService).startThread(userId, input, idempotencyKey);
  return message.threadId;
}

async function ensureConversation(
  context: SeedContext,
  userId: string,
  template: SupportThreadTemplate,
): Promise<void> {
  const { app, manager, ports } = context;
  const threadId = await ensureThread(context, userId, template);
  const replyCount = (await manager.countBy(SupportMessageEntity, { threadId })) - 1;
  const startMs = ports.clock.now().getTime();
  let lastReply;
  for (const [index, text] of [...template.replies.entries()].slice(replyCount)) {
    ports.clock.setTime(new Date(startMs + (index + 1) * REPLY_INTERVAL_MS));
    const sender = index % 2 === 0 ? 'agent' : 'user';
    lastReply = await app
      .get(SupportMessagesService)
      .sendMessage({ id: threadId }, { sender, text });
  }
  if (lastReply && template.status === 'closed') {
    const threads = app.get(SupportThreadsService);
    await threads.markThreadRead(userId, threadId, lastReply.id);
    await threads.setThreadStatus(threadId, 'closed');
  }
}

export async function seedSupportThreads(context: SeedContext, userId: string): Promise<void> {
  for (const template of TEST_BUYER_THREADS) {
    const timeMs = context.nowMs - template.hoursAgo * HOUR_MS;
    await runAtTime(context, timeMs, () => ensureConversation(context, userId, template));
  }
}
