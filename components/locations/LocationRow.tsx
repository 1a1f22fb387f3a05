import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDistanceLabel } from '../../hooks/catalog/useDistanceLabel';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocationSummary } from '../../shared/contract/locations';
import { joinDetails } from '../../utils/joinDetails';
import Card from '../Card';
import Icon from '../Icon';
import Photo from '../Photo';
import RatingLabel from '../RatingLabel';
import ThemedText from '../ThemedText';

interface LocationRowProps {
  location: LocationSummary;
  /** Rendered below the address. Must not contain controls. */
  children?: ReactNode;
  /** Defaults to opening the location page. */
  onPress?: () => void;
  /** An icon button that replaces the chevron. */
  action?: ReactElement;
}

/** A card with the location's photo, name, rating, category, distance and address. */
export default function LocationRow({
  location,
  children,
  onPress,
  action,
}: LocationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const distance = useDistanceLabel(location);
  return (
    <View>
      <Card
        className="flex-row items-center gap-3 p-3"
        onPress={
          onPress ?? (() => navigation.navigate('LocationDetail', { locationId: location.id }))
        }
      >
        <Photo
          url={location.photoUrl}
          category={location.category}
          className="h-16 w-16 self-start rounded-field"
        />
        <View className="flex-1 gap-0.5">
          <ThemedText variant="subtitle" numberOfLines={2} className={action && 'pr-9'}>
            {location.name}
          </ThemedText>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <RatingLabel location={location} showsCount />
            <ThemedText variant="caption" color="muted" className="shrink">
              {joinDetails(t(`common.locationCategory.${location.category}`), distance)}
            </ThemedText>
          </View>
          <ThemedText variant="caption" color="muted" numberOfLines={2}>
            {location.address}
          </ThemedText>
          {children}
        </View>
        {!action && <Icon icon={ChevronRight} size={18} color="muted" />}
      </Card>
      {action && <View className="absolute right-1 top-1">{action}</View>}
    </View>
  );
}
