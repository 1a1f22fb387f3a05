import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BottomPanel from '../../components/BottomPanel';
import PositionCallout from '../../components/catalog/PositionCallout';
import RadioRow from '../../components/RadioRow';
import { usePosition } from '../../contexts/PositionContext';
import { useOfferSort } from '../../hooks/catalog/useOfferSort';
import { OFFER_SORTS, type OfferSort } from '../../shared/contract/catalog';

export default function SortSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { position } = usePosition();
  const [selectedSort, setSort] = useOfferSort();

  function selectSort(sort: OfferSort): void {
    setSort(sort);
    onClose();
  }

  return (
    <BottomPanel title={t('catalog.sort.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('catalog.sort.title')}>
        {OFFER_SORTS.map((sort, index) => (
          <RadioRow
            key={sort}
            label={t(`catalog.sort.option.${sort}`)}
            isSelected={sort === selectedSort}
            disabled={sort === 'distance' && position === null}
            hasDivider={index < OFFER_SORTS.length - 1}
            onPress={() => selectSort(sort)}
          />
        ))}
      </View>
      <PositionCallout />
    </BottomPanel>
  );
}
