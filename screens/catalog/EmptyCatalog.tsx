import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PackageOpen from 'lucide-react-native/icons/package-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import StatusMessage from '../../components/StatusMessage';
import { useFilters } from '../../contexts/FiltersContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useCitiesQuery } from '../../hooks/cities/useCitiesQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export default function EmptyCatalog(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { cityId } = useCurrentUser();
  const { hasActiveFilters, clearFilters } = useFilters();
  // A deactivated city also has an empty list, so the cities are refetched to tell the two apart.
  const isCityInactive = useCitiesQuery(0).data?.every(city => city.id !== cityId);
  const changeCityButton = (
    <ActionButton
      label={t('city.change')}
      variant="dark"
      onPress={() => navigation.navigate('CitySelect')}
    />
  );

  if (isCityInactive) {
    return (
      <StatusMessage
        icon={MapPinOff}
        tone="warning"
        title={t('catalog.cityUnavailable')}
        description={t('errors.CITY_UNAVAILABLE')}
      >
        {changeCityButton}
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon={hasActiveFilters ? SearchX : PackageOpen}
      title={t(hasActiveFilters ? 'catalog.empty.filteredTitle' : 'catalog.empty.title')}
      description={t('catalog.empty.description')}
    >
      {hasActiveFilters ? (
        <ActionButton label={t('catalog.filters.clear')} variant="dark" onPress={clearFilters} />
      ) : (
        changeCityButton
      )}
    </StatusMessage>
  );
}
