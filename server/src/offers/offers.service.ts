import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Page } from '../../../shared/contract/common.ts';
import type { Offer, OfferInput } from '../../../shared/contract/offers.ts';
import { validateOffer } from '../../../shared/rules/offer.ts';
import { CitiesService } from '../cities/cities.service.ts';
import { assertNoFieldErrors, DomainError, requireFound } from '../common/domain-error.ts';
import { fetchPageByTimestamp, mapPage, type PageQueryDto } from '../common/pagination.ts';
import { hasActiveOrders } from '../locations/active-orders.ts';
import type { LocationEntity } from '../locations/entities/location.entity.ts';
import { LocationsService } from '../locations/locations.service.ts';
import { lockOwnLocation } from '../locations/lock-own-location.ts';
import { OrderDeadlinesService } from '../orders/lifecycle/order-deadlines.service.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { Clock } from '../ports/clock.ts';
import { OfferEntity } from './entities/offer.entity.ts';
import { buildOfferSearchVector } from './offer-search-index.ts';
import { resolveOfferStatus } from './offer-status.ts';
import { toOffer, toOfferColumns, toOfferInput } from './offer.mapper.ts';

interface LockedOffer {
  offer: OfferEntity;
  location: LocationEntity;
}

type OfferChanges = Partial<OfferEntity>;

/** Checkout takes the same locks in the same order, so the stock cannot change until commit. */
async function lockOwnOffer(
  manager: EntityManager,
  userId: string,
  id: string,
): Promise<LockedOffer> {
  const location = await lockOwnLocation(manager, userId, 'pessimistic_read');
  const offer = await manager.findOne(OfferEntity, {
    where: { id, locationId: location.id },
    lock: { mode: 'pessimistic_write' },
  });
  return { offer: requireFound(offer), location };
}

/** The staff side of offers. Every method is scoped to the location that `userId` owns. */
@Injectable()
export class OffersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly locations: LocationsService,
    private readonly cities: CitiesService,
    private readonly photos: PhotosService,
    private readonly orderDeadlines: OrderDeadlinesService,
    private readonly clock: Clock,
  ) {}

  async listOffers(userId: string, query: PageQueryDto): Promise<Page<Offer>> {
    const location = await this.locations.getOwnLocation(userId);
    const builder = this.dataSource
      .createQueryBuilder(OfferEntity, 'offer')
      .where({ locationId: location.id });
    const page = await fetchPageByTimestamp(builder, 'pickupEnd', 'DESC', query);
    const now = this.clock.now();
    const utcOffsetMinutes = await this.cities.getUtcOffsetMinutes(location.cityId, now);
    return mapPage(page, offer => toOffer(offer, now, utcOffsetMinutes));
  }

  async getOffer(userId: string, id: string): Promise<Offer> {
    const { id: locationId } = await this.locations.getOwnLocation(userId);
    const offer = await this.dataSource.manager.findOneBy(OfferEntity, { id, locationId });
    return this.buildResponse(requireFound(offer));
  }

  async createOffer(userId: string, input: OfferInput): Promise<Offer> {
    const offer = await this.dataSource.transaction(async manager => {
      const location = await lockOwnLocation(manager, userId, 'pessimistic_read');
      await this.assertValidInput(manager, userId, input);
      const now = this.clock.now();
      const draft = manager.create(OfferEntity, {
        ...toOfferColumns(input),
        locationId: location.id,
        cityId: location.cityId,
        stockRemaining: input.stockTotal,
        status: 'draft',
        searchVector: buildOfferSearchVector(input.title, location),
        createdAt: now,
        updatedAt: now,
      });
      return manager.save(draft);
    });
    return this.buildResponse(offer);
  }

  updateOffer(userId: string, id: string, update: Partial<OfferInput>): Promise<Offer> {
    return this.changeOffer(userId, id, async ({ offer, location }, manager) => {
      const input = { ...toOfferInput(offer), ...update };
      await this.assertValidInput(manager, userId, input, offer);
      const soldCount = offer.stockTotal - offer.stockRemaining;
      if (input.stockTotal < soldCount) {
        throw new DomainError('STOCK_BELOW_SOLD', { soldCount });
      }
      return {
        ...toOfferColumns(input),
        stockRemaining: input.stockTotal - soldCount,
        searchVector: buildOfferSearchVector(input.title, location),
      };
    });
  }

  /** Also resumes a paused offer. */
  publishOffer(userId: string, id: string): Promise<Offer> {
    return this.changeOffer(userId, id, async ({ offer, location }, manager) => {
      if (location.status !== 'active') {
        throw new DomainError('LOCATION_NOT_ACTIVE');
      }
      await this.cities.getActiveCity(location.cityId, manager);
      await this.assertValidInput(manager, userId, toOfferInput(offer), offer);
      return { status: 'live' };
    });
  }

  pauseOffer(userId: string, id: string): Promise<Offer> {
    return this.changeOffer(userId, id, ({ offer }) => {
      if (offer.status === 'draft') {
        throw new DomainError('OFFER_STATE_CONFLICT');
      }
      return { status: 'paused' };
    });
  }

  async deleteOffer(userId: string, id: string): Promise<void> {
    const { id: locationId } = await this.locations.getOwnLocation(userId);
    await this.orderDeadlines.applyDeadlines({ locationId });
    await this.dataSource.transaction(async manager => {
      const { location } = await lockOwnOffer(manager, userId, id);
      if (await hasActiveOrders(manager, location.id, id)) {
        throw new DomainError('OFFER_HAS_ACTIVE_ORDERS');
      }
      await manager.delete(OfferEntity, id);
    });
  }

  /** Saves the result of `getChanges` while the offer is locked. An expired offer is read-only. */
  private async changeOffer(
    userId: string,
    id: string,
    getChanges: (
      locked: LockedOffer,
      manager: EntityManager,
    ) => OfferChanges | Promise<OfferChanges>,
  ): Promise<Offer> {
    const offer = await this.dataSource.transaction(async manager => {
      const locked = await lockOwnOffer(manager, userId, id);
      const now = this.clock.now();
      if (resolveOfferStatus(locked.offer, now) === 'expired') {
        throw new DomainError('OFFER_STATE_CONFLICT');
      }
      const changes = { ...(await getChanges(locked, manager)), updatedAt: now };
      const changed = { ...locked.offer, ...changes };
      await manager.update(OfferEntity, id, {
        ...changes,
        status: resolveOfferStatus(changed, now),
      });
      return changed;
    });
    return this.buildResponse(offer);
  }

  private async assertValidInput(
    manager: EntityManager,
    userId: string,
    input: OfferInput,
    saved?: OfferEntity,
  ): Promise<void> {
    assertNoFieldErrors(validateOffer(input, this.clock.now().getTime(), saved?.stockTotal));
    const addedPhotos = input.photos.filter(url => !saved?.photos.includes(url));
    await this.photos.assertOwnedPhotos(manager, userId, addedPhotos, 'offer');
  }

  private async buildResponse(offer: OfferEntity): Promise<Offer> {
    const now = this.clock.now();
    return toOffer(offer, now, await this.cities.getUtcOffsetMinutes(offer.cityId, now));
  }
}
