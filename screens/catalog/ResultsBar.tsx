import { useIsFocused } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import ThemedText from '../../components/ThemedText';
import { useCatalogQuery } from '../../hooks/catalog/useCatalogQuery';
import { useOfferCountQuery } from '../../hooks/catalog/useOfferCountQuery';
import { useOfferSort } from '../../hooks/catalog/useOfferSort';
import { useIsOffline } from '../../hooks/useIsOffline';
import SortSheet from './SortSheet';

interface ResultsBarProps {
  loadedCount: number;
  hasNextPage: boolean;
}

/** The number of matching offers and the sort button. */
function ResultsBar({ loadedCount, hasNextPage }: ResultsBarProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [sort] = useOfferSort();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const needsServerCount = hasNextPage && !isOffline;
  const countQuery = useOfferCountQuery(useCatalogQuery(), needsServerCount && isFocused);
  const count = needsServerCount ? countQuery.data : loadedCount;
  const sortLabel = t(`catalog.sort.option.${sort}`);
  return (
    <View className="flex-row flex-wrap items-center justify-between pl-5 pr-1">
      <ThemedText variant="label" color="muted" aria-live="polite">
        {count !== undefined && t('common.boxCount', { count })}
      </ThemedText>
      <ActionButton
        variant="text"
        size="small"
        icon={ArrowUpDown}
        label={sortLabel}
        accessibilityLabel={t('catalog.sort.button', { sort: sortLabel })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SortSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

export default memo(ResultsBar);
