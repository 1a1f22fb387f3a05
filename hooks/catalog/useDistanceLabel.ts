import { usePosition } from '../../contexts/PositionContext';
import { useFormatter } from '../../i18n/useFormatter';
import type { Coordinates } from '../../shared/contract/common';
import { calculateDistanceKm } from '../../shared/rules/geo';

/** Returns the formatted distance from the user to `destination`, or null without a position. */
export function useDistanceLabel(destination: Coordinates): string | null {
  const { position } = usePosition();
  const formatter = useFormatter();
  return position && formatter.formatDistance(calculateDistanceKm(position, destination));
}
