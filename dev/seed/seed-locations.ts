import type { LocationDetail } from '../../shared/contract/locations.ts';
import { DAY_MS } from '../../shared/rules/time.ts';
import { BackofficeLocationsService } from '../../server/src/locations/backoffice-locations.service.ts';
import { CityEntity } from '../../server/src/cities/entities/city.entity.ts';
import { LocationEntity } from '../../server/src/locations/entities/location.entity.ts';
import { StaffLocationService } from '../../server/src/locations/staff-location.service.ts';
import { OfferEntity } from '../../server/src/offers/entities/offer.entity.ts';
import { geocodeAddress } from '../geography/addresses.ts';
import { ALMATY } from '../geography/almaty.ts';
import { ASTANA } from '../geography/astana.ts';
import type { CityGeography } from '../geography/types.ts';
import { ALMATY_LOCATIONS } from './content/almaty-locations.ts';
import { ASTANA_LOCATIONS } from './content/astana-locations.ts';
import { TEST_BAKERY, TEST_PENDING_CAFE } from './content/test-locations.ts';
import type { LocationTemplate, OfferTemplate } from './content/types.ts';
import { ensureUser } from './ensure-user.ts';
import { drawStorefrontScene } from './pictures/storefront-scenes.ts';
import { runAtTime, type SeedContext } from './seed-context.ts';
import { storePicture } from './store-picture.ts';

const LOCATION_AGE_MS = 60 * DAY_MS;

const CITY_TEMPLATES: [CityGeography, LocationTemplate[]][] = [
  [ALMATY, [TEST_BAKERY, TEST_PENDING_CAFE, ...ALMATY_LOCATIONS]],
  [ASTANA, ASTANA_LOCATIONS],
];

export interface DemoLocation {
  id: string;
  ownerId: string;
  cityId: string;
  template: LocationTemplate;
}

async function createLocation(
  context: SeedContext,
  ownerId: string,
  city: CityGeography,
  { name, category, address, pickupNote, photoStyle, offers }: LocationTemplate,
): Promise<LocationDetail> {
  const [geocodedAddress] = geocodeAddress(city, address, 'ru');
  if (geocodedAddress?.address !== address) {
    throw new Error(`Address "${address}" is not on the schematic of ${city.cityId}`);
  }
  const scene = photoStyle && drawStorefrontScene(offers[0].foods, photoStyle);
  return context.app.get(StaffLocationService).createLocation(ownerId, {
    ...geocodedAddress,
    cityId: city.cityId,
    name,
    category,
    pickupNote,
    photoUrl: scene ? await storePicture(context, ownerId, scene, 'location') : null,
  });
}

/** Returns null when the location is not active. */
async function ensureLocation(
  context: SeedContext,
  city: CityGeography,
  template: LocationTemplate,
): Promise<DemoLocation | null> {
  const { app, manager } = context;
  const ownerId = await ensureUser(context, template.ownerPhone, 'staff', city.cityId);
  const { id, cityId, name, status } =
    (await manager.findOneBy(LocationEntity, { ownerUserId: ownerId })) ??
    (await createLocation(context, ownerId, city, template));
  // A pending location with offers or another name was edited by a developer and stays pending.
  const needsActivation =
    status === 'pending' &&
    template !== TEST_PENDING_CAFE &&
    name === template.name &&
    !(await manager.existsBy(OfferEntity, { locationId: id }));
  if (needsActivation) {
    await app.get(BackofficeLocationsService).setStatus(id, 'active');
  }
  return needsActivation || status === 'active' ? { id, ownerId, cityId, template } : null;
}

/** Creates the missing demo locations and returns those that can sell. */
export function seedLocations(context: SeedContext): Promise<DemoLocation[]> {
  return runAtTime(context, context.nowMs - LOCATION_AGE_MS, async () => {
    const locations: (DemoLocation | null)[] = [];
    for (const [city, templates] of CITY_TEMPLATES) {
      if (await context.manager.existsBy(CityEntity, { id: city.cityId, active: true })) {
        locations.push(
          ...(await Promise.all(
            templates.map(template => ensureLocation(context, city, template)),
          )),
        );
      }
    }
    return locations.filter(location => location !== null);
  });
}

export function findAlmatySeller(
  locations: DemoLocation[],
  offer: OfferTemplate,
): DemoLocation | undefined {
  return locations.find(
    ({ cityId, template }) => cityId === ALMATY.cityId && template.offers.includes(offer),
  );
}
