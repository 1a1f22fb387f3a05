import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { OfferList } from '../../hooks/catalog/useOfferList';
import type { CatalogOffer } from '../../shared/contract/catalog';

const TOP_THRESHOLD = 10;
const VISIBLE_CONTENT_POSITION = { autoscrollToTopThreshold: TOP_THRESHOLD };

interface ScrollProps extends Pick<
  FlashListProps<CatalogOffer>,
  'keyExtractor' | 'maintainVisibleContentPosition' | 'onScroll'
> {
  ref: RefObject<FlashListRef<CatalogOffer> | null>;
}

/**
 * Returns list props that keep the visible cards still when a refetch changes the rows above them.
 * A list at the top stays there, and a new search, filter or sort starts there.
 */
export function useOfferListScroll({ listId, offers }: OfferList): ScrollProps {
  const ref = useRef<FlashListRef<CatalogOffer>>(null);
  const isAtTopRef = useRef(true);
  const firstOfferId = offers?.[0]?.id;
  useScrollToTop(ref);

  useEffect(() => {
    ref.current?.scrollToTop({ animated: false });
  }, [listId]);

  useEffect(() => {
    if (isAtTopRef.current) {
      ref.current?.scrollToTop({ animated: false });
    }
  }, [firstOfferId]);

  return {
    ref,
    // With `listId` in the key, FlashList does not follow a card into another result set.
    keyExtractor: useCallback((offer: CatalogOffer) => offer.id + listId, [listId]),
    maintainVisibleContentPosition: VISIBLE_CONTENT_POSITION,
    onScroll: useCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      isAtTopRef.current = nativeEvent.contentOffset.y <= TOP_THRESHOLD;
    }, []),
  };
}
