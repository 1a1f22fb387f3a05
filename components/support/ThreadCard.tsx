import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCityUtcOffset } from '../../hooks/account/useCityUtcOffset';
import { useIsSendingMessage, useOutgoingMessages } from '../../hooks/support/useOutbox';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import type { SupportThread } from '../../shared/contract/support';
import { isDelivered } from '../../utils/chatRows';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

function ThreadStatusBadge({ thread }: { thread: SupportThread }): ReactElement {
  const { t } = useTranslation();
  const [outgoingMessages] = useOutgoingMessages(thread.id);
  const isSending = useIsSendingMessage(thread.id);
  if (isSending) {
    return <Badge label={t('support.chat.sending')} />;
  }
  if (outgoingMessages.some(message => !isDelivered(message, [thread.lastMessage]))) {
    return <Badge tone="danger" label={t('support.chat.notSent')} />;
  }
  if (thread.unreadCount > 0) {
    return <Badge tone="accent" label={t('support.unreadCount', { count: thread.unreadCount })} />;
  }
  if (thread.status === 'closed') {
    return <Badge icon={Check} label={t('support.status.closed')} />;
  }
  return thread.lastMessage.from === 'user' ? (
    <Badge tone="info" label={t('support.status.waiting')} />
  ) : (
    <Badge tone="success" label={t('support.status.answered')} />
  );
}

export default function ThreadCard({ thread }: { thread: SupportThread }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const time = useFormatter().formatDateTime(thread.updatedAt, useCityUtcOffset(), useNow());
  const isUnread = thread.unreadCount > 0;
  return (
    <Card
      className="mx-5 my-1.5 gap-3 p-4"
      onPress={() => navigation.navigate('SupportChat', { threadId: thread.id })}
    >
      <View className="flex-row gap-3">
        <View
          className={clsx(
            'h-11 w-11 items-center justify-center rounded-field',
            isUnread ? 'bg-accent' : 'bg-surface-muted',
          )}
        >
          <Icon
            icon={thread.orderId ? ReceiptText : MessageCircle}
            color={isUnread ? 'inverse' : 'body'}
          />
        </View>
        <View className="flex-1 gap-0.5">
          <ThemedText variant="row">
            {thread.orderNumber === null
              ? t('support.generalQuestion')
              : t('common.orderNumber', { number: thread.orderNumber })}
          </ThemedText>
          <ThemedText variant="caption" color={isUnread ? 'strong' : 'muted'} numberOfLines={2}>
            {thread.lastMessage.text}
          </ThemedText>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <ThreadStatusBadge thread={thread} />
        <ThemedText variant="caption" color="muted">
          {time}
        </ThemedText>
      </View>
    </Card>
  );
}
