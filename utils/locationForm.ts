import type { Coordinates } from '../shared/contract/common';
import type { FieldErrors } from '../shared/contract/errors';
import type { LocationCategory, LocationDetail, LocationInput } from '../shared/contract/locations';
import { validateLocation } from '../shared/rules/location';
import { normalizeLine, normalizeText } from '../shared/rules/text';
import { buildPhotoSelection, type PhotoSelection, validatePhotoSelection } from './photoSelection';

export interface LocationFormValues {
  name: string;
  category: LocationCategory;
  cityId: string;
  address: string;
  /** Null until the pin is confirmed for the current address. */
  point: Coordinates | null;
  photos: PhotoSelection;
  pickupNote: string;
}

export function buildEmptyLocationValues(cityId: string): LocationFormValues {
  return {
    name: '',
    category: 'cafe',
    cityId,
    address: '',
    point: null,
    photos: buildPhotoSelection(),
    pickupNote: '',
  };
}

export function toLocationValues(location: LocationDetail): LocationFormValues {
  const { name, category, cityId, address, lat, lon, photoUrl, pickupNote } = location;
  const photos = buildPhotoSelection(photoUrl ? [photoUrl] : []);
  return { name, category, cityId, address, point: { lat, lon }, photos, pickupNote };
}

/** A missing point becomes NaN coordinates, which `validateLocationValues` rejects. */
export function toLocationInput(values: LocationFormValues): Required<LocationInput> {
  return {
    name: normalizeLine(values.name),
    category: values.category,
    cityId: values.cityId,
    address: normalizeLine(values.address),
    lat: values.point?.lat ?? NaN,
    lon: values.point?.lon ?? NaN,
    photoUrl: values.photos.urls[0] ?? null,
    pickupNote: normalizeText(values.pickupNote),
  };
}

/** Reports the point's error under the `lat` key, as the server does. */
export function validateLocationValues(
  values: LocationFormValues,
  cityCenter: Coordinates | undefined,
): FieldErrors<LocationInput> {
  const input = toLocationInput(values);
  // A deactivated city is not in the city list, so only the server can check the distance to it.
  const errors = {
    ...validateLocation(input, cityCenter ?? input),
    photoUrl: validatePhotoSelection(values.photos),
  };
  if (values.point) {
    return errors;
  }
  return {
    ...errors,
    cityId: cityCenter ? undefined : { code: 'REQUIRED' },
    lat: { code: 'REQUIRED' },
  };
}
