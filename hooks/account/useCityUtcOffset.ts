import { useCurrentCity } from '../cities/useCitiesQuery';

const NATIONAL_UTC_OFFSET_MINUTES = 300;

/** Returns the offset of the user's city in minutes, or Kazakhstan's while the city is unknown. */
export function useCityUtcOffset(): number {
  return useCurrentCity()?.utcOffsetMinutes ?? NATIONAL_UTC_OFFSET_MINUTES;
}
