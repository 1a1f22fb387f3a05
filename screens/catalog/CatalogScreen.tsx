import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';
import CatalogSearchBar from '../../components/catalog/CatalogSearchBar';
import OfferCard from '../../components/offers/OfferCard';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import ScreenLayout from '../../components/ScreenLayout';
import { useCatalogQuery } from '../../hooks/catalog/useCatalogQuery';
import { useOfferList } from '../../hooks/catalog/useOfferList';
import { useFavorites } from '../../hooks/favorites/useFavorites';
import type { CatalogOffer } from '../../shared/contract/catalog';
import CatalogHeader from './CatalogHeader';
import OfferListFooter from './OfferListFooter';
import OfferListHeader from './OfferListHeader';
import { useOfferListScroll } from './useOfferListScroll';

export default function CatalogScreen(): ReactElement {
  const catalogQuery = useCatalogQuery();
  const list = useOfferList(catalogQuery);
  const scrollProps = useOfferListScroll(list);
  const { favoriteIds, setFavorite } = useFavorites();
  const [viewportHeight, setViewportHeight] = useState(0);
  const { query, offers } = list;

  const renderOffer = useCallback<ListRenderItem<CatalogOffer>>(
    ({ item }) => (
      <View className="px-5 pb-3.5">
        <OfferCard
          offer={item}
          isFavorite={favoriteIds.has(item.locationId)}
          onFavoriteChange={setFavorite}
        />
      </View>
    ),
    [favoriteIds, setFavorite],
  );

  return (
    <ScreenLayout>
      <CatalogHeader />
      <View className="pb-1.5">
        <CatalogSearchBar hasCategoryChips isLoading={query.isPlaceholderData} />
      </View>
      {offers && <OfflineBanner dataUpdatedAt={list.dataUpdatedAt} className="mx-5 my-1" />}
      <View
        className="flex-1"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      >
        <PagedList
          query={query}
          data={offers}
          renderItem={renderOffer}
          onScrollBeginDrag={() => Keyboard.dismiss()}
          ListHeaderComponent={<OfferListHeader list={list} />}
          footer={
            <OfferListFooter
              list={list}
              catalogQuery={catalogQuery}
              viewportHeight={viewportHeight}
            />
          }
          {...scrollProps}
        />
      </View>
    </ScreenLayout>
  );
}
