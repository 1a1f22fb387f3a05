import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import type { PermissionStatus } from '../services/ports/PermissionStatus';
import { cacheKeys } from '../services/query/cacheKeys';
import { buildCitiesQueryOptions } from '../services/query/citiesQueryOptions';
import { buildOfflineOptions } from '../services/query/offlineCache';
import type { Coordinates } from '../shared/contract/common';
import { isWithinCity } from '../shared/rules/geo';
import { MINUTE_MS } from '../shared/rules/time';
import { createRequiredContext } from '../utils/createRequiredContext';
import { usePorts } from './PortsContext';
import { useCurrentUser } from './SessionContext';

/** After a failed update, an older position is discarded. */
const MAX_FALLBACK_AGE_MS = 15 * MINUTE_MS;

/** `checking` lasts until the permission is read. Only `available` has a position. */
export type PositionStatus =
  'checking' | 'requestable' | 'blocked' | 'locating' | 'failed' | 'outsideCity' | 'available';

interface PositionState {
  position: Coordinates | null;
  status: PositionStatus;
  /** Shows the system prompt if it is needed, then updates the position. */
  requestPosition: () => void;
}

const [PositionContextProvider, usePosition] =
  createRequiredContext<PositionState>('PositionContext');

export { usePosition };

function getUsableCoordinates(query: UseQueryResult<Coordinates>): Coordinates | undefined {
  return query.errorUpdatedAt - query.dataUpdatedAt > MAX_FALLBACK_AGE_MS ? undefined : query.data;
}

function getPositionStatus(
  permission: PermissionStatus | 'checking',
  coordinates: Coordinates | undefined,
  cityCenter: Coordinates | undefined,
  isLocating: boolean,
): PositionStatus {
  if (permission !== 'granted') {
    return permission;
  }
  if (!coordinates) {
    return isLocating ? 'locating' : 'failed';
  }
  return cityCenter && !isWithinCity(coordinates, cityCenter) ? 'outsideCity' : 'available';
}

/** Reads the permission and the position at startup and when the app returns to the foreground. */
export function PositionProvider({ children }: PropsWithChildren): ReactElement {
  const { apiClient, geolocation } = usePorts();
  const { cityId } = useCurrentUser();
  const queryClient = useQueryClient();
  const city = useQuery(buildCitiesQueryOptions(apiClient)).data?.find(({ id }) => id === cityId);

  const permissionQuery = useQuery({
    queryKey: cacheKeys.device.locationPermission,
    queryFn: () => geolocation.getPermissionStatus(),
    staleTime: 0,
  });
  const permission = permissionQuery.isPending
    ? 'checking'
    : (permissionQuery.data ?? 'requestable');

  // The stored position lets the catalog start sorted by distance, without waiting for the GPS.
  const positionQuery = useQuery({
    queryKey: cacheKeys.device.position,
    queryFn: () => geolocation.getCurrentPosition(),
    enabled: permission === 'granted',
    staleTime: 0,
    ...buildOfflineOptions('position'),
  });

  const { mutate: requestPermission, isPending: isRequesting } = useMutation({
    mutationFn: () => geolocation.requestPermission(),
    onSuccess: result => {
      queryClient.setQueryData(cacheKeys.device.locationPermission, result);
      return queryClient.invalidateQueries({ queryKey: cacheKeys.device.position });
    },
  });

  const coordinates = getUsableCoordinates(positionQuery);
  const isLocating = isRequesting || positionQuery.isFetching;
  const status = getPositionStatus(permission, coordinates, city, isLocating);
  const position = coordinates && status === 'available' ? coordinates : null;
  const value = useMemo(
    () => ({ position, status, requestPosition: () => requestPermission() }),
    [position, status, requestPermission],
  );

  return <PositionContextProvider value={value}>{children}</PositionContextProvider>;
}
