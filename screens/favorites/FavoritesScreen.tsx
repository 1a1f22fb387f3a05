import { FlashList } from '@shopify/flash-list';
import Heart from 'lucide-react-native/icons/heart';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import FavoriteToggle from '../../components/locations/FavoriteToggle';
import LocationRow from '../../components/locations/LocationRow';
import LiveOfferCount from '../../components/offers/LiveOfferCount';
import OfflineBanner from '../../components/OfflineBanner';
import QueryFallback from '../../components/QueryFallback';
import ScreenLayout from '../../components/ScreenLayout';
import Skeleton from '../../components/Skeleton';
import StatusMessage from '../../components/StatusMessage';
import TopBar from '../../components/TopBar';
import { useFavorites } from '../../hooks/favorites/useFavorites';
import { useFavoritesQuery } from '../../hooks/favorites/useFavoritesQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { LocationListItem } from '../../shared/contract/locations';

const SKELETON_ROW_COUNT = 4;

/** Locations with offers come first, then the order is alphabetical. */
function compareLocations(a: LocationListItem, b: LocationListItem): number {
  return Math.sign(b.liveOfferCount) - Math.sign(a.liveOfferCount) || a.name.localeCompare(b.name);
}

function FavoritesSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} className="mx-5 my-1.5 h-28 rounded-card bg-surface-muted" />
      ))}
    </Skeleton>
  );
}

function EmptyFavorites(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="pt-10">
      <StatusMessage
        icon={Heart}
        title={t('favorites.empty.title')}
        description={t('favorites.empty.description')}
      >
        <ActionButton
          label={t('favorites.empty.action')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Catalog' })}
        />
      </StatusMessage>
    </View>
  );
}

export default function FavoritesScreen(): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const query = useFavoritesQuery(0);
  const refreshProps = usePullToRefresh(query.refetch);
  const { favoriteIds, setFavorite } = useFavorites();
  // A removed location stays listed until the screen closes, so that a second tap undoes it.
  const [toggledLocations, setToggledLocations] = useState<Record<string, LocationListItem>>({});
  const removedLocations = Object.values(toggledLocations).filter(({ id }) => !favoriteIds.has(id));

  function renderLocation({ item }: { item: LocationListItem }): ReactElement {
    const favoriteToggle = (
      <FavoriteToggle
        variant="plain"
        location={item}
        isFavorite={favoriteIds.has(item.id)}
        onChange={(location, isFavorite) => {
          setToggledLocations(locations => ({ ...locations, [item.id]: item }));
          setFavorite(location, isFavorite);
        }}
      />
    );
    return (
      <View className="px-5 py-1.5">
        <LocationRow location={item} action={favoriteToggle}>
          <View className="mt-1 flex-row">
            <LiveOfferCount count={item.liveOfferCount} />
          </View>
        </LocationRow>
      </View>
    );
  }

  return (
    <ScreenLayout>
      <TopBar title={t('favorites.title')} />
      {query.data ? (
        <>
          <OfflineBanner dataUpdatedAt={query.dataUpdatedAt} />
          <FlashList
            data={[...query.data, ...removedLocations].sort(compareLocations)}
            renderItem={renderLocation}
            keyExtractor={location => location.id}
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={EmptyFavorites}
            contentContainerStyle={{ paddingBottom: bottomInset + 16 }}
            {...refreshProps}
          />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<FavoritesSkeleton />} />
      )}
    </ScreenLayout>
  );
}
