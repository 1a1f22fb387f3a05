import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import ActionButton from './ActionButton';
import Spinner from './Spinner';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'ListFooterComponent'> {
  ref?: Ref<FlashListRef<Item>>;
  query: UseInfiniteQueryResult;
  footer?: ReactNode;
}

/** A full-screen list with pull to refresh, infinite scrolling and the bottom inset. */
export default function PagedList<Item>({
  query,
  footer,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(query.refetch);

  async function loadNextPage(): Promise<void> {
    // `fetchNextPage` would cancel a running refetch and leave the loaded pages outdated.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    if (query.hasNextPage) {
      await query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // The default keeps the old first row in view, which hides rows inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={2}
      ListFooterComponent={
        <View style={{ paddingBottom: bottomInset }}>
          {footer}
          <View className="min-h-10 items-center justify-center">
            {query.isFetchingNextPage && <Spinner />}
            {query.isFetchNextPageError && !query.isFetching && (
              <ActionButton
                label={t('common.retry')}
                variant="text"
                onPress={() => void loadNextPage()}
              />
            )}
          </View>
        </View>
      }
      {...refreshProps}
      {...listProps}
    />
  );
}
