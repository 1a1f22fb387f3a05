import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LocationRow from '../../components/locations/LocationRow';
import SectionTitle from '../../components/SectionTitle';
import type { LocationSummary } from '../../shared/contract/locations';

/** Links to the locations that match the search but have nothing on sale. */
export default function LocationMatches({
  locations,
}: {
  locations: LocationSummary[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (locations.length === 0) {
    return null;
  }
  return (
    <View className="gap-3 px-5 pt-3">
      <SectionTitle title={t('catalog.search.locationsWithoutOffers')} />
      {locations.map(location => (
        <LocationRow key={location.id} location={location} />
      ))}
    </View>
  );
}
