import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type Ref, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCityUtcOffset } from '../../hooks/account/useCityUtcOffset';
import type { Outbox } from '../../hooks/support/useOutbox';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import type { SupportMessage } from '../../shared/contract/support';
import { buildChatRows, type ChatRow } from '../../utils/chatRows';
import ActionButton from '../ActionButton';
import Spinner from '../Spinner';
import ThemedText from '../ThemedText';
import MessageBubble from './MessageBubble';
import OutgoingBubble from './OutgoingBubble';
import PhotoViewer from './PhotoViewer';
import type { SupportPhotoReference } from './SupportPhoto';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

function DaySeparator({ dayStartMs }: { dayStartMs: number }): ReactElement {
  const day = useFormatter().formatDay(dayStartMs, useCityUtcOffset(), useNow());
  return (
    <View className="flex-row items-center gap-3 px-5 py-3">
      <View className="h-px flex-1 bg-divider" />
      <ThemedText role="heading" aria-level={2} variant="badge" color="muted">
        {day}
      </ThemedText>
      <View className="h-px flex-1 bg-divider" />
    </View>
  );
}

interface MessageListProps {
  ref: Ref<FlashListRef<ChatRow>>;
  query: UseInfiniteQueryResult;
  messages: SupportMessage[];
  outbox: Outbox;
}

export default function MessageList({
  ref,
  query,
  messages,
  outbox,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const utcOffsetMinutes = useCityUtcOffset();
  const [openPhoto, setOpenPhoto] = useState<SupportPhotoReference | null>(null);
  const rows = useMemo(
    () =>
      buildChatRows({
        messages,
        hasOlderMessages: query.hasNextPage,
        outboxEntries: outbox.entries,
        utcOffsetMinutes,
      }),
    [messages, query.hasNextPage, outbox.entries, utcOffsetMinutes],
  );

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  function renderRow({ item: row }: { item: ChatRow }): ReactElement {
    switch (row.type) {
      case 'day':
        return <DaySeparator dayStartMs={row.dayStartMs} />;
      case 'delivered': {
        const { from, text, photoUrl, sentAt } = row.message;
        return (
          <MessageBubble
            from={from}
            text={text}
            photo={photoUrl === null ? null : { uri: photoUrl, isLocal: false }}
            caption={formatTime(sentAt, utcOffsetMinutes)}
            onOpenPhoto={setOpenPhoto}
          />
        );
      }
      case 'outgoing':
        return (
          <OutgoingBubble
            entry={row.entry}
            onRetry={() => outbox.retryMessage(row.entry.message)}
            onRemove={() => outbox.removeMessage(row.entry.message)}
            onOpenPhoto={setOpenPhoto}
          />
        );
    }
  }

  return (
    <>
      <FlashList
        ref={ref}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        ListHeaderComponent={
          // The height is constant, so that the loading state does not move the messages.
          <View className="min-h-11 items-center justify-center">
            {query.isFetchingNextPage && <Spinner />}
            {query.hasNextPage && !query.isFetchingNextPage && (
              <ActionButton
                label={t('support.chat.loadOlder')}
                variant="text"
                size="small"
                onPress={loadOlderMessages}
              />
            )}
          </View>
        }
      />
      {openPhoto && <PhotoViewer photo={openPhoto} onClose={() => setOpenPhoto(null)} />}
    </>
  );
}
