import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import LocationFacts from '../../components/locations/LocationFacts';
import Photo from '../../components/Photo';
import ThemedText from '../../components/ThemedText';
import type { LocationSummary } from '../../shared/contract/locations';

interface LocationHeaderProps {
  location: LocationSummary;
  /** Rendered below the name, inside the gutters. */
  children: ReactNode;
}

export default function LocationHeader({ location, children }: LocationHeaderProps): ReactElement {
  return (
    <View>
      <Photo
        url={location.photoUrl}
        category={location.category}
        size="full"
        className="aspect-[8/5] w-full"
      />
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
