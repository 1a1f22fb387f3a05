import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LocationFacts from '../../components/locations/LocationFacts';
import Photo from '../../components/Photo';
import ThemedText from '../../components/ThemedText';
import type { LocationSummary } from '../../shared/contract/locations';

/** Excludes the status bar, which the photo also covers. */
export const PHOTO_HEIGHT = 208;

interface LocationHeaderProps {
  location: LocationSummary;
  /** Rendered below the name, inside the gutters. */
  children: ReactNode;
}

export default function LocationHeader({ location, children }: LocationHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View>
      <View style={{ height: PHOTO_HEIGHT + top }}>
        <Photo
          url={location.photoUrl}
          category={location.category}
          size="full"
          className="flex-1"
        />
      </View>
      <View className="-mt-6 gap-4 rounded-t-3xl bg-background px-5 pt-4">
        <View className="gap-0.5">
          <ThemedText role="heading" variant="display">
            {location.name}
          </ThemedText>
          <LocationFacts location={location} />
        </View>
        {children}
      </View>
    </View>
  );
}
