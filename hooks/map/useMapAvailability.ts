import { useState } from 'react';
import { usePorts } from '../../contexts/PortsContext';

interface MapAvailability {
  isAvailable: boolean;
  /** False when the build has no map at all, so a retry cannot help. */
  canRetry: boolean;
  reportFailure: () => void;
  retry: () => void;
}

export function useMapAvailability(): MapAvailability {
  const { MapView } = usePorts();
  const [hasFailed, setHasFailed] = useState(false);
  return {
    isAvailable: MapView !== null && !hasFailed,
    canRetry: hasFailed,
    reportFailure: () => setHasFailed(true),
    retry: () => setHasFailed(false),
  };
}
