import { Inject, Injectable, Logger } from '@nestjs/common';
import type { GeocodedAddress, GeocodeQuery } from '../../../shared/contract/locations.ts';
import { isWithinCity } from '../../../shared/rules/geo.ts';
import { LOCATION_ADDRESS_LENGTH, type Range } from '../../../shared/rules/limits.ts';
import { validateTextLength } from '../../../shared/rules/validation.ts';
import { AccountsService } from '../accounts/accounts.service.ts';
import { CitiesService } from '../cities/cities.service.ts';
import { assertNoFieldErrors, DomainError } from '../common/domain-error.ts';
import { Geocoder } from '../ports/geocoder.ts';

const QUERY_LENGTH: Range = { min: 1, max: LOCATION_ADDRESS_LENGTH.max };

@Injectable()
export class GeocodingService {
  constructor(
    @Inject(Geocoder) private readonly geocoder: Geocoder | null,
    private readonly accounts: AccountsService,
    private readonly cities: CitiesService,
  ) {}

  /** Returns addresses inside the city, in the user's language. `q` takes precedence over a point. */
  async findAddresses(
    userId: string,
    { cityId, q = '', lat, lon }: GeocodeQuery,
  ): Promise<GeocodedAddress[]> {
    const city = await this.cities.getActiveCity(cityId);
    const { language } = await this.accounts.getUser(userId);
    if (q === '' && lat !== undefined && lon !== undefined) {
      const nearest = await this.callGeocoder(geocoder =>
        geocoder.findNearestAddress({ lat, lon }, language),
      );
      return nearest && isWithinCity(nearest, city) ? [nearest] : [];
    }
    assertNoFieldErrors({ q: validateTextLength(q, QUERY_LENGTH) });
    const addresses = await this.callGeocoder(geocoder =>
      geocoder.searchAddresses(q, city, language),
    );
    return addresses.filter(address => isWithinCity(address, city));
  }

  private async callGeocoder<Result>(
    call: (geocoder: Geocoder) => Promise<Result>,
  ): Promise<Result> {
    if (!this.geocoder) {
      throw new DomainError('GEOCODER_UNAVAILABLE');
    }
    try {
      return await call(this.geocoder);
    } catch (error) {
      Logger.error(error);
      throw new DomainError('GEOCODER_UNAVAILABLE');
    }
  }
}
