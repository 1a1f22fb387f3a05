import type {
  BackofficeLocation,
  LocationDetail,
  LocationSummary,
} from '../../../shared/contract/locations.ts';
import type { LocationEntity } from './entities/location.entity.ts';

export function toLocationSummary(location: LocationSummary): LocationSummary {
  return {
    id: location.id,
    cityId: location.cityId,
    name: location.name,
    category: location.category,
    address: location.address,
    lat: location.lat,
    lon: location.lon,
    photoUrl: location.photoUrl,
    ratingAvg: location.ratingAvg,
    ratingCount: location.ratingCount,
  };
}

export function toLocationDetail(
  location: LocationEntity,
  liveOfferCount: number,
  utcOffsetMinutes: number,
): LocationDetail {
  const counts = location.ratingHistogram;
  return {
    ...toLocationSummary(location),
    liveOfferCount,
    pickupNote: location.pickupNote,
    status: location.status,
    utcOffsetMinutes,
    ratingHistogram: { 1: counts[0], 2: counts[1], 3: counts[2], 4: counts[3], 5: counts[4] },
  };
}

export function toBackofficeLocation(
  location: LocationEntity,
  ownerPhone: string | null,
): BackofficeLocation {
  return {
    ...toLocationSummary(location),
    pickupNote: location.pickupNote,
    status: location.status,
    ownerPhone,
    createdAt: location.createdAt.toISOString(),
  };
}
