import { useMutation } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import type { GeolocationService } from '../../services/ports/GeolocationService';
import type { Coordinates } from '../../shared/contract/common';
import { isWithinCity } from '../../shared/rules/geo';

export type PositionErrorCode = 'denied' | 'blocked' | 'unavailable' | 'outsideCity';

interface PositionResult {
  point?: Coordinates;
  errorCode?: PositionErrorCode;
}

interface DevicePositionLookup {
  isPending: boolean;
  errorCode: PositionErrorCode | undefined;
  findPosition: (onFound: (point: Coordinates) => void) => void;
}

async function readPosition(
  geolocation: GeolocationService,
  cityCenter: Coordinates,
): Promise<PositionResult> {
  const permission = await geolocation.requestPermission();
  if (permission !== 'granted') {
    return { errorCode: permission === 'blocked' ? 'blocked' : 'denied' };
  }
  const point = await geolocation.getCurrentPosition();
  return isWithinCity(point, cityCenter) ? { point } : { errorCode: 'outsideCity' };
}

/** Unlike `usePosition`, reads a new position on each call and checks it against any city. */
export function useDevicePositionLookup(cityCenter: Coordinates): DevicePositionLookup {
  const { geolocation } = usePorts();
  const mutation = useMutation({ mutationFn: () => readPosition(geolocation, cityCenter) });
  return {
    isPending: mutation.isPending,
    errorCode: mutation.isError ? 'unavailable' : mutation.data?.errorCode,
    findPosition: onFound =>
      mutation.mutate(undefined, { onSuccess: ({ point }) => point && onFound(point) }),
  };
}
