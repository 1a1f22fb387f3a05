import type { Coordinates } from '../../shared/contract/common';

export interface MapViewProps {
  center: Coordinates;
}
