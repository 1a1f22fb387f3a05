import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { OfferList } from '../../hooks/catalog/useOfferList';
import type { CatalogOffer } from '../../shared/contract/catalog';

const MAX_TOP_OFFSET = 100;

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
  const firstOfferId = offers?.[0]?.id;
  const [isAtTop, setIsAtTop] = useState(true);
  const [firstOfferIdAtTop, setFirstOfferIdAtTop] = useState(firstOfferId);
  if (isAtTop && firstOfferId !== firstOfferIdAtTop) {
    setFirstOfferIdAtTop(firstOfferId);
  }

  useScrollToTop(ref);
  useEffect(() => {
    ref.current?.scrollToTop({ animated: false });
  }, [listId]);

  // FlashList anchors the scroll position to the first visible key, so new keys release the anchor.
  const keyExtractor = useCallback(
    (offer: CatalogOffer) => `${offer.id}:${firstOfferIdAtTop}:${listId}`,
    [firstOfferIdAtTop, listId],
  );

  return {
    ref,
    keyExtractor,
    maintainVisibleContentPosition: { disabled: false },
    onScroll: event => setIsAtTop(event.nativeEvent.contentOffset.y <= MAX_TOP_OFFSET),
  };
}
