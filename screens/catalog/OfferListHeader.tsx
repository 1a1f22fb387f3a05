import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Callout from '../../components/Callout';
import ThemedText from '../../components/ThemedText';
import type { OfferList } from '../../hooks/catalog/useOfferList';
import { useIsOffline } from '../../hooks/useIsOffline';
import CategoryBar from './CategoryBar';
import PositionHint from './PositionHint';
import ResultsBar from './ResultsBar';

function ResultsSummary({
  list,
  loadedCount,
}: {
  list: OfferList;
  loadedCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { isRefetchError } = list.query;

  if (isOffline && !list.matchesRequest) {
    return (
      <ThemedText variant="caption" color="muted" className="mb-3 mt-1 px-5">
        {t('catalog.cachedListNote')}
      </ThemedText>
    );
  }
  return (
    <>
      <ResultsBar loadedCount={loadedCount} hasNextPage={list.hasNextPage} />
      {!isOffline && isRefetchError && (
        <Callout tone="warning" message={t('catalog.refreshFailed')} className="mx-5 mb-3" />
      )}
      {!isOffline && !isRefetchError && <PositionHint />}
    </>
  );
}

export default function OfferListHeader({ list }: { list: OfferList }): ReactElement {
  const loadedCount = list.offers?.length ?? 0;
  return (
    <View>
      <CategoryBar />
      {loadedCount > 0 && <ResultsSummary list={list} loadedCount={loadedCount} />}
    </View>
  );
}
