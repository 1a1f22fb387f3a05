import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../i18n/formatter';
import type { MapPin } from '../../shared/contract/catalog';
import type { LocationSummary } from '../../shared/contract/locations';
import { CATEGORY_APPEARANCE } from '../categoryAppearance';
import PinBubble from './PinBubble';

interface LocationPinProps {
  location: MapPin | LocationSummary;
  isSelected?: boolean;
  onPress: () => void;
}

export default function LocationPin({
  location,
  isSelected,
  onPress,
}: LocationPinProps): ReactElement {
  const { t } = useTranslation();
  const { name } = location;
  const category = t(`common.locationCategory.${location.category}`);
  const price = 'minPriceKzt' in location ? formatMoney(location.minPriceKzt) : undefined;
  return (
    <PinBubble
      {...CATEGORY_APPEARANCE[location.category]}
      text={price}
      accessibilityLabel={price ? t('map.pinLabel', { name, category, price }) : name}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
