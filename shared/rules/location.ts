import type { Coordinates } from '../contract/common.ts';
import type { FieldErrors } from '../contract/errors.ts';
import type { LocationDetail, LocationInput } from '../contract/locations.ts';
import { calculateDistanceKm, isWithinCity } from './geo.ts';
import {
  LOCATION_ADDRESS_LENGTH,
  LOCATION_NAME_LENGTH,
  LOCATION_PICKUP_NOTE_LENGTH,
} from './limits.ts';
import { normalizeLine } from './text.ts';
import { validateTextLength } from './validation.ts';

/** A pin farther from the approved point is an address change, even with the same address text. */
const MAX_PIN_CORRECTION_KM = 0.2;

type LocationIdentity = Pick<LocationInput, 'name' | 'cityId' | 'address' | 'lat' | 'lon'>;

/** Reports a point outside the city under the `lat` key. */
export function validateLocation(
  input: LocationInput,
  cityCenter: Coordinates,
): FieldErrors<LocationInput> {
  return {
    name: validateTextLength(normalizeLine(input.name), LOCATION_NAME_LENGTH),
    address: validateTextLength(normalizeLine(input.address), LOCATION_ADDRESS_LENGTH),
    pickupNote: validateTextLength(input.pickupNote, LOCATION_PICKUP_NOTE_LENGTH),
    lat: isWithinCity(input, cityCenter) ? undefined : { code: 'POINT_OUTSIDE_CITY' },
  };
}

/** Returns true when saving `edited` moves an active location back to `pending`. */
export function requiresReapproval(
  saved: LocationIdentity & Pick<LocationDetail, 'approvedPoint'>,
  edited: LocationIdentity,
): boolean {
  return (
    normalizeLine(edited.name) !== saved.name ||
    normalizeLine(edited.address) !== saved.address ||
    edited.cityId !== saved.cityId ||
    calculateDistanceKm(saved.approvedPoint ?? saved, edited) > MAX_PIN_CORRECTION_KM
  );
}
