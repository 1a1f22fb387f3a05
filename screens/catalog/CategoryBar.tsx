import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CategoryChips from '../../components/catalog/CategoryChips';
import ChipRow from '../../components/catalog/ChipRow';
import ChoiceChip from '../../components/ChoiceChip';
import { useFilters } from '../../contexts/FiltersContext';
import type { ContentsCategory } from '../../shared/contract/offers';

function CategoryBar(): ReactElement {
  const { t } = useTranslation();
  const { filters, setFilters } = useFilters();

  function setCategory(category: ContentsCategory[]): void {
    setFilters({ ...filters, category });
  }

  return (
    <ChipRow label={t('catalog.filters.category')}>
      <ChoiceChip
        label={t('catalog.allCategories')}
        isSelected={filters.category === undefined}
        onPress={() => setCategory([])}
      />
      <CategoryChips value={filters.category} onChange={setCategory} />
    </ChipRow>
  );
}

export default memo(CategoryBar);
