import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import InfoCard from '../../components/catalog/InfoCard';
import OfferRow from '../../components/offers/OfferRow';
import QueryFallback from '../../components/QueryFallback';
import SectionTitle from '../../components/SectionTitle';
import Skeleton from '../../components/Skeleton';
import { useUnexpiredItems } from '../../hooks/catalog/useUnexpiredItems';
import type { CatalogOffer } from '../../shared/contract/catalog';

const SKELETON = (
  <Skeleton>
    <View className="h-[120px] rounded-card bg-surface-muted" />
  </Skeleton>
);

export default function LocationOffers({
  query,
}: {
  query: UseInfiniteQueryResult<CatalogOffer[]>;
}): ReactElement {
  const { t } = useTranslation();
  const offers = useUnexpiredItems(query.data, 'pickupEnd', query.dataUpdatedAt);
  return (
    <View className="gap-3 pt-3">
      <SectionTitle title={t('location.offers.title')} />
      {!offers && <QueryFallback query={query} skeleton={SKELETON} />}
      {offers?.map(offer => (
        <OfferRow key={offer.id} offer={offer} />
      ))}
      {offers?.length === 0 && (
        <InfoCard
          icon={PackageOpen}
          title={t('location.offers.emptyTitle')}
          description={t('location.offers.emptyDescription')}
        />
      )}
      {query.hasNextPage && (
        <ActionButton
          label={t('location.offers.showMore')}
          variant="outlined"
          size="small"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}
