import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFilters } from '../../contexts/FiltersContext';
import { usePosition } from '../../contexts/PositionContext';
import { useCatalogQuery } from '../../hooks/catalog/useCatalogQuery';
import { useOfferCountQuery } from '../../hooks/catalog/useOfferCountQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import {
  buildCatalogQuery,
  type CatalogFilters,
  omitInactiveFilters,
} from '../../utils/catalogFilters';
import { parsePriceRange, type PriceRangeText } from '../../utils/priceRange';
import ActionButton from '../ActionButton';
import BottomPanel from '../BottomPanel';
import {
  CategorySection,
  DietSection,
  DistanceSection,
  LocationSection,
  PickupTimeSection,
  RatingSection,
} from './FilterSections';
import PriceRangeFields from './PriceRangeFields';

const COUNT_DEBOUNCE_MS = 150;

function toPriceRangeText({ minPrice, maxPrice }: CatalogFilters): PriceRangeText {
  return { minPrice: String(minPrice ?? ''), maxPrice: String(maxPrice ?? '') };
}

/** Returns the number of offers that match `filters` and the search, once it is known. */
function useMatchCount(filters: CatalogFilters, isValid: boolean): number | undefined {
  const { position } = usePosition();
  const debouncedFilters = useDebouncedValue(filters, COUNT_DEBOUNCE_MS);
  const request = buildCatalogQuery(useCatalogQuery(), debouncedFilters, position);
  const countQuery = useOfferCountQuery(request, isValid);
  const isCurrent = isValid && debouncedFilters === filters && !countQuery.isPlaceholderData;
  return isCurrent ? countQuery.data : undefined;
}

/** Edits a draft of the filters. Closing the sheet discards the draft. */
export default function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { filters, setFilters } = useFilters();
  const [selection, setSelection] = useState(filters);
  const [priceText, setPriceText] = useState(toPriceRangeText(filters));
  const { minPrice, maxPrice, error: priceError } = parsePriceRange(priceText);
  const draft = useMemo(
    () => omitInactiveFilters({ ...selection, minPrice, maxPrice }),
    [selection, minPrice, maxPrice],
  );
  const count = useMatchCount(draft, !priceError);
  const sectionProps = {
    filters: selection,
    onChange: (changes: CatalogFilters) => setSelection({ ...selection, ...changes }),
  };

  function getApplyLabel(): string {
    if (count === undefined) {
      return t('catalog.filters.apply');
    }
    return count > 0
      ? t('catalog.filters.applyWithCount', { count })
      : t('catalog.filters.noMatches');
  }

  function resetDraft(): void {
    setSelection({});
    setPriceText(toPriceRangeText({}));
  }

  function applyDraft(): void {
    setFilters(draft);
    onClose();
  }

  return (
    <BottomPanel
      title={t('catalog.filters.title')}
      onClose={onClose}
      footer={
        <View className="-ml-3 flex-row">
          <ActionButton
            label={t('catalog.filters.reset')}
            variant="text"
            size="small"
            onPress={resetDraft}
          />
          <ActionButton
            label={getApplyLabel()}
            disabled={priceError !== undefined}
            onPress={applyDraft}
            className="flex-1"
          />
        </View>
      }
    >
      <PickupTimeSection {...sectionProps} />
      <PriceRangeFields value={priceText} error={priceError} onChange={setPriceText} />
      <DistanceSection {...sectionProps} />
      <CategorySection {...sectionProps} />
      <DietSection {...sectionProps} />
      <LocationSection {...sectionProps} />
      <RatingSection {...sectionProps} />
    </BottomPanel>
  );
}
