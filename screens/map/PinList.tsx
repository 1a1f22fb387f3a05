import { FlashList } from '@shopify/flash-list';
import MapIcon from 'lucide-react-native/icons/map';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Callout from '../../components/Callout';
import QueryFallback from '../../components/QueryFallback';
import SectionTitle from '../../components/SectionTitle';
import Skeleton from '../../components/Skeleton';
import StatusMessage from '../../components/StatusMessage';
import { useFilters } from '../../contexts/FiltersContext';
import { usePosition } from '../../contexts/PositionContext';
import type { MapPins } from '../../hooks/map/useMapPins';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { MapPin } from '../../shared/contract/catalog';
import type { Coordinates } from '../../shared/contract/common';
import { calculateDistanceKm } from '../../shared/rules/geo';
import PinCard from './PinCard';

interface PinListProps extends MapPins {
  isMapAvailable: boolean;
  /** Omitted when there is no map to return to. */
  onShowMap?: () => void;
}

/** Sorts by distance or, without a position, by the start of the next pickup. */
function sortPins(pins: MapPin[], position: Coordinates | null): MapPin[] {
  const getSortKey = (pin: MapPin): number =>
    position ? calculateDistanceKm(position, pin) : Date.parse(pin.pickupStart);
  return [...pins].sort((a, b) => getSortKey(a) - getSortKey(b));
}

function EmptyList({ query, pins }: MapPins): ReactElement {
  const { t } = useTranslation();
  const { hasActiveFilters, clearFilters } = useFilters();
  if (!pins) {
    const skeleton = (
      <Skeleton>
        {[1, 2, 3].map(key => (
          <View key={key} className="mb-3 h-36 rounded-card bg-surface-muted" />
        ))}
      </Skeleton>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return hasActiveFilters ? (
    <StatusMessage
      icon={SearchX}
      title={t('map.noMatches.title')}
      description={t('map.noMatches.description')}
    >
      <ActionButton label={t('map.noMatches.showAll')} onPress={clearFilters} />
    </StatusMessage>
  ) : (
    <StatusMessage
      icon={Store}
      title={t('map.empty.title')}
      description={t('map.empty.description')}
    />
  );
}

/** The map's locations as a list: the fallback without a map, and a screen reader's way to all. */
export default function PinList({
  query,
  pins,
  isMapAvailable,
  onShowMap,
}: PinListProps): ReactElement {
  const { t } = useTranslation();
  const { position } = usePosition();
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(query.refetch);
  const sortedPins = useMemo(() => sortPins(pins ?? [], position), [pins, position]);

  return (
    <View className="flex-1 bg-background">
      <FlashList
        data={sortedPins}
        keyExtractor={pin => pin.id}
        renderItem={({ item }) => (
          <View className="px-5 pb-3">
            <PinCard location={item} variant="list" />
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-3 px-5 pb-3 pt-1">
            {!isMapAvailable && <Callout message={t('map.unavailable')} />}
            {sortedPins.length > 0 && (
              <SectionTitle title={t('map.locationCount', { count: sortedPins.length })} />
            )}
          </View>
        }
        ListEmptyComponent={
          <View className="px-5">
            <EmptyList query={query} pins={pins} />
          </View>
        }
        ListFooterComponent={<View className="h-16" style={{ marginBottom: bottomInset }} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        {...refreshProps}
      />
      {onShowMap && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-0 items-center pb-3"
          style={{ bottom: bottomInset }}
        >
          <ActionButton
            label={t('map.showMap')}
            icon={MapIcon}
            variant="dark"
            size="small"
            onPress={onShowMap}
          />
        </View>
      )}
    </View>
  );
}
