import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDistanceLabel } from '../../hooks/catalog/useDistanceLabel';
import type { LocationSummary } from '../../shared/contract/locations';
import { joinDetails } from '../../utils/joinDetails';
import RatingLabel from '../RatingLabel';
import ThemedText from '../ThemedText';

/** One line with the location's rating, category and distance. */
export default function LocationFacts({ location }: { location: LocationSummary }): ReactElement {
  const { t } = useTranslation();
  const distance = useDistanceLabel(location);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <RatingLabel location={location} showsCount />
      {/* Without a separator, "New" would read as an adjective of the category. */}
      {location.ratingCount === 0 && (
        <View className="-mx-0.5 h-[3px] w-[3px] rounded-full bg-muted" />
      )}
      <ThemedText variant="caption" color="muted" className="shrink">
        {joinDetails(t(`common.locationCategory.${location.category}`), distance)}
      </ThemedText>
    </View>
  );
}
