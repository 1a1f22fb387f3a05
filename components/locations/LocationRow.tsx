import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocationSummary } from '../../shared/contract/locations';
import Card from '../Card';
import Icon from '../Icon';
import Photo from '../Photo';
import ThemedText from '../ThemedText';
import LocationFacts from './LocationFacts';

interface LocationRowProps {
  location: LocationSummary;
  /** Rendered below the address. Must not contain controls. */
  children?: ReactNode;
  /** An icon button that replaces the chevron. */
  action?: ReactElement;
}

/** Summarizes a location and opens its page. */
export default function LocationRow({
  location,
  children,
  action,
}: LocationRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View>
      <Card
        className="flex-row items-center gap-3 p-3"
        onPress={() => navigation.navigate('LocationDetail', { locationId: location.id })}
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
          <LocationFacts location={location} />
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
