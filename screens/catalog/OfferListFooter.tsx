import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LocationRow from '../../components/locations/LocationRow';
import QueryFallback from '../../components/QueryFallback';
import SectionTitle from '../../components/SectionTitle';
import { useLocationSearchQuery } from '../../hooks/catalog/useLocationSearchQuery';
import type { OfferList } from '../../hooks/catalog/useOfferList';
import type { CatalogQuery } from '../../shared/contract/catalog';
import EmptyCatalog from './EmptyCatalog';
import OfferListSkeleton from './OfferListSkeleton';

/** The share of `viewportHeight` in which an empty or error state is centered. */
const STATUS_HEIGHT_RATIO = 0.7;

interface OfferListFooterProps {
  list: OfferList;
  catalogQuery: CatalogQuery;
  viewportHeight: number;
}

/** The matching locations that have no offers, or the list's loading, error or empty state. */
export default function OfferListFooter({
  list: { offers, query },
  catalogQuery,
  viewportHeight,
}: OfferListFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: matchingLocations = [] } = useLocationSearchQuery(catalogQuery);
  const locations = matchingLocations.filter(location => location.liveOfferCount === 0);

  if (offers && locations.length > 0) {
    return (
      <View className="gap-3 px-5 pt-3">
        <SectionTitle title={t('catalog.search.locationsWithoutOffers')} />
        {locations.map(location => (
          <LocationRow key={location.id} location={location} />
        ))}
      </View>
    );
  }
  if (offers && offers.length > 0) {
    return null;
  }
  return (
    <View style={{ minHeight: viewportHeight * STATUS_HEIGHT_RATIO }}>
      {offers ? <EmptyCatalog /> : <QueryFallback query={query} skeleton={<OfferListSkeleton />} />}
    </View>
  );
}
