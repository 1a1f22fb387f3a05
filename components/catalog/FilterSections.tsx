import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePosition } from '../../contexts/PositionContext';
import { PICKUP_DAYS } from '../../shared/contract/catalog';
import { LOCATION_CATEGORIES } from '../../shared/contract/locations';
import { DIETS } from '../../shared/contract/offers';
import { type CatalogFilters, toggleListValue } from '../../utils/catalogFilters';
import { CATEGORY_APPEARANCE } from '../categoryAppearance';
import ChoiceChip from '../ChoiceChip';
import ChipGroup from '../forms/ChipGroup';
import { formatMaxDistance, formatMinRating } from './activeFilters';
import CategoryChips from './CategoryChips';
import PositionCallout from './PositionCallout';

const MAX_DISTANCES_KM = [1, 3, 5, 10];
const MIN_RATINGS = [3.5, 4, 4.5];

interface SectionProps {
  filters: CatalogFilters;
  /** Receives only the changed filters. */
  onChange: (changes: CatalogFilters) => void;
}

function toggleValue<Value>(selectedValue: Value | undefined, value: Value): Value | undefined {
  return selectedValue === value ? undefined : value;
}

/** "Available now" and the days exclude each other. */
export function PickupTimeSection({ filters, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup role="group" label={t('offer.pickupTime')}>
      <ChoiceChip
        label={t('catalog.filters.availableNow')}
        isSelected={filters.availableNow === true}
        onPress={() => onChange({ availableNow: !filters.availableNow, day: undefined })}
      />
      {PICKUP_DAYS.map(day => (
        <ChoiceChip
          key={day}
          label={t(`format.${day}`)}
          isSelected={filters.day === day}
          onPress={() => onChange({ day: toggleValue(filters.day, day), availableNow: false })}
        />
      ))}
    </ChipGroup>
  );
}

export function CategorySection({ filters, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup role="group" label={t('catalog.filters.category')}>
      <CategoryChips value={filters.category} onChange={category => onChange({ category })} />
    </ChipGroup>
  );
}

export function DistanceSection({ filters, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { position } = usePosition();
  return (
    <View className="gap-1.5">
      <ChipGroup role="group" label={t('catalog.filters.distance')}>
        {MAX_DISTANCES_KM.map(distanceKm => (
          <ChoiceChip
            key={distanceKm}
            label={formatMaxDistance(t, distanceKm)}
            isSelected={filters.maxDistanceKm === distanceKm}
            disabled={position === null}
            onPress={() =>
              onChange({ maxDistanceKm: toggleValue(filters.maxDistanceKm, distanceKm) })
            }
          />
        ))}
      </ChipGroup>
      <PositionCallout />
    </View>
  );
}

export function DietSection({ filters: { diet = [] }, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup role="group" label={t('catalog.filters.diet')} hint={t('offer.sellerStatement')}>
      {DIETS.map(value => (
        <ChoiceChip
          key={value}
          label={t(`common.diet.${value}`)}
          isSelected={diet.includes(value)}
          onPress={() => onChange({ diet: toggleListValue(diet, value) })}
        />
      ))}
    </ChipGroup>
  );
}

export function RatingSection({ filters, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup role="group" label={t('catalog.filters.rating')}>
      {MIN_RATINGS.map(rating => (
        <ChoiceChip
          key={rating}
          icon={Star}
          label={formatMinRating(t, rating)}
          isSelected={filters.minRating === rating}
          onPress={() => onChange({ minRating: toggleValue(filters.minRating, rating) })}
        />
      ))}
    </ChipGroup>
  );
}

export function LocationSection({
  filters: { locationCategory = [], favorites = false },
  onChange,
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup role="group" label={t('catalog.filters.location')}>
      {LOCATION_CATEGORIES.map(value => (
        <ChoiceChip
          key={value}
          icon={CATEGORY_APPEARANCE[value].icon}
          label={t(`common.locationCategory.${value}`)}
          isSelected={locationCategory.includes(value)}
          onPress={() => onChange({ locationCategory: toggleListValue(locationCategory, value) })}
        />
      ))}
      <ChoiceChip
        icon={Heart}
        label={t('catalog.filters.favoritesOnly')}
        isSelected={favorites}
        onPress={() => onChange({ favorites: !favorites })}
      />
    </ChipGroup>
  );
}
