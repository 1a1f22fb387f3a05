import type { MapPin } from '../../shared/contract/catalog';
import { buildLocation, buildOffer } from './builders';

export function buildPin(overrides: Partial<MapPin> = {}) {
  const { pickupStart, pickupEnd } = buildOffer();
  return {
    ...buildLocation(),
    pickupStart,
    pickupEnd,
    lastPickupEnd: pickupEnd,
    offerCount: 1,
    stockRemaining: 3,
    minPriceKzt: 1500,
    ...overrides,
  };
}
