import type { StaticScreenProps } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Callout from '../../components/Callout';
import OfflineBanner from '../../components/OfflineBanner';
import QueryFallback from '../../components/QueryFallback';
import ScreenLayout from '../../components/ScreenLayout';
import Skeleton from '../../components/Skeleton';
import LinkedOrderCard from '../../components/support/LinkedOrderCard';
import MessageComposer from '../../components/support/MessageComposer';
import MessageList from '../../components/support/MessageList';
import TopBar from '../../components/TopBar';
import { useOutbox } from '../../hooks/support/useOutbox';
import { useReadReceipt } from '../../hooks/support/useReadReceipt';
import {
  useSupportMessagesQuery,
  useSupportThreadQuery,
} from '../../hooks/support/useSupportQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SupportMessage } from '../../shared/contract/support';
import type { ChatRow, MessageDraft } from '../../utils/chatRows';

const NO_MESSAGES: SupportMessage[] = [];

function ChatSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 px-5 pt-3">
        <View className="h-20 w-3/4 self-end rounded-card bg-surface-muted" />
        <View className="h-24 w-4/5 rounded-card bg-surface-muted" />
        <View className="h-14 w-1/2 self-end rounded-card bg-surface-muted" />
      </View>
    </Skeleton>
  );
}

export default function SupportChatScreen({
  route,
}: StaticScreenProps<{ threadId: string }>): ReactElement {
  const { threadId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const thread = useSupportThreadQuery(threadId).data;
  const messagesQuery = useSupportMessagesQuery(threadId);
  const messages = messagesQuery.data ?? NO_MESSAGES;
  const outbox = useOutbox(threadId, messages);
  const orderId = thread?.orderId;
  useReadReceipt(threadId, messages);

  function sendMessage(draft: MessageDraft): void {
    outbox.sendMessage(draft);
    listRef.current?.scrollToEnd();
  }

  if (!messagesQuery.data) {
    return (
      <ScreenLayout>
        <TopBar title={t('support.title')} />
        <QueryFallback query={messagesQuery} skeleton={<ChatSkeleton />} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      key={threadId}
      footer={
        <>
          {thread?.status === 'closed' && (
            <Callout tone="success" icon={CircleCheck} message={t('support.chat.closed')} />
          )}
          <MessageComposer threadId={threadId} onSend={sendMessage} />
        </>
      }
    >
      <TopBar title={t('support.title')} />
      <OfflineBanner />
      {orderId ? (
        <View className="px-5 pb-2">
          <LinkedOrderCard
            orderId={orderId}
            orderNumber={thread.orderNumber}
            onOpen={() => navigation.navigate('OrderDetail', { orderId }, { pop: true })}
          />
        </View>
      ) : null}
      <MessageList ref={listRef} query={messagesQuery} messages={messages} outbox={outbox} />
    </ScreenLayout>
  );
}
