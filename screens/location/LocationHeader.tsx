import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import LocationFacts from '../../components/locations/LocationFacts';
import PhotoHeader from '../../components/locations/PhotoHeader';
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
    <PhotoHeader
      photo={
        <Photo
          url={location.photoUrl}
          category={location.category}
          size="full"
          className="flex-1"
        />
      }
    >
      <View className="gap-0.5 pb-1">
        <ThemedText role="heading" variant="display">
          {location.name}
        </ThemedText>
        <LocationFacts location={location} />
      </View>
      {children}
    </PhotoHeader>
  );
}
