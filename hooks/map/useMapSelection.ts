import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { MapPin } from '../../shared/contract/catalog';
import type { LocationSummary } from '../../shared/contract/locations';
import { isNotFound } from '../../services/ports/RequestError';
import { useLocationQuery } from '../locations/useLocationQuery';

/** A new object for each tap or link, also when the location is the same. */
interface SelectionRequest {
  locationId: string;
  source: 'tap' | 'link';
}

export interface MapSelection {
  request: SelectionRequest;
  /** A linked location has no pin when none of its offers match the city and the filters. */
  location: MapPin | LocationSummary;
}

interface MapSelectionState {
  selection: MapSelection | null;
  selectPin: (pin: MapPin) => void;
  clearSelection: () => void;
}

/** Consumes the route's `locationId` parameter, so that a later link can repeat it. */
export function useMapSelection(pins: MapPin[], linkedLocationId?: string): MapSelectionState {
  const navigation = useNavigation<NavigationProp<{ Map: { locationId?: string } }>>();
  const [request, setRequest] = useState<SelectionRequest | null>(null);
  const [handledLocationId, setHandledLocationId] = useState<string>();
  const linkedQuery = useLocationQuery(request?.source === 'link' ? request.locationId : null);

  if (linkedLocationId !== handledLocationId) {
    setHandledLocationId(linkedLocationId);
    if (linkedLocationId) {
      setRequest({ locationId: linkedLocationId, source: 'link' });
    }
  }

  useEffect(() => {
    if (linkedLocationId) {
      navigation.setParams({ locationId: undefined });
    }
  }, [navigation, linkedLocationId]);

  const linkedLocation = isNotFound(linkedQuery.error) ? undefined : linkedQuery.data;
  const location = request && (pins.find(pin => pin.id === request.locationId) ?? linkedLocation);
  // Otherwise the card would reopen and move the camera when the pin returns.
  if (request?.source === 'tap' && !location) {
    setRequest(null);
  }

  return {
    selection: request && location ? { request, location } : null,
    selectPin: pin => setRequest({ locationId: pin.id, source: 'tap' }),
    clearSelection: () => setRequest(null),
  };
}
