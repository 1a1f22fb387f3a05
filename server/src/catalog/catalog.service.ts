import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type {
  CatalogOffer,
  CatalogQuery,
  MapPin,
  OfferCount,
} from '../../../shared/contract/catalog.ts';
import type { Coordinates, Page } from '../../../shared/contract/common.ts';
import { CitiesService } from '../cities/cities.service.ts';
import { createInvalidFieldError, requireFound } from '../common/domain-error.ts';
import { buildPage, mapPage } from '../common/pagination.ts';
import { queryPrepared } from '../common/query-prepared.ts';
import { LocationsService } from '../locations/locations.service.ts';
import { OrderDeadlinesService } from '../orders/lifecycle/order-deadlines.service.ts';
import { Clock } from '../ports/clock.ts';
import type { CatalogRequest } from './catalog-conditions.ts';
import { type CatalogOfferRow, type MapPinRow, toCatalogOffer, toMapPin } from './catalog-rows.ts';
import {
  buildLocationOffersStatement,
  buildMapPinsStatement,
  buildOfferCountStatement,
  OFFER_DETAIL_SQL,
} from './catalog-statements.ts';
import type { LocationOffersQueryDto, OfferListQueryDto } from './dto/catalog-query.dto.ts';
import { getOfferCursor, type SortedOfferRow } from './offer-keyset.ts';
import { OfferPagesService } from './offer-pages.service.ts';

/** The buyer side of offers. The list, the count and the map pins share one set of filters. */
@Injectable()
export class CatalogService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly offerPages: OfferPagesService,
    private readonly cities: CitiesService,
    private readonly locations: LocationsService,
    private readonly orderDeadlines: OrderDeadlinesService,
    private readonly clock: Clock,
  ) {}

  async listOffers(userId: string, query: OfferListQueryDto): Promise<Page<CatalogOffer>> {
    if (query.sort === 'distance' && query.direction === 'desc') {
      throw createInvalidFieldError('direction');
    }
    const request = await this.buildRequest(userId, query);
    const page = buildPage(
      await this.offerPages.fetchPageRows(request),
      query.limit,
      getOfferCursor,
    );
    return mapPage(page, row => toCatalogOffer(row, query, request.now, request.utcOffsetMinutes));
  }

  async countOffers(userId: string, query: CatalogQuery): Promise<OfferCount> {
    const { text, values } = buildOfferCountStatement(await this.buildRequest(userId, query));
    const [offerCount] = await this.dataSource.query<[OfferCount]>(text, values);
    return offerCount;
  }

  async listMapPins(userId: string, query: CatalogQuery): Promise<Page<MapPin>> {
    const request = await this.buildRequest(userId, query);
    const { text, values } = buildMapPinsStatement(request);
    const rows = await this.dataSource.query<MapPinRow[]>(text, values);
    return { items: rows.map(row => toMapPin(row, request.utcOffsetMinutes)), nextCursor: null };
  }

  /** Also returns an offer that is no longer on sale, so that the app can show its status. */
  async getOffer(id: string, position: Partial<Coordinates>): Promise<CatalogOffer> {
    let row = await this.fetchOfferRow(id);
    if (row.stockRemaining === 0 && (await this.orderDeadlines.releaseExpiredStock([id]))) {
      row = await this.fetchOfferRow(id);
    }
    const now = this.clock.now();
    const utcOffsetMinutes = await this.cities.getUtcOffsetMinutes(row.cityId, now);
    return toCatalogOffer(row, position, now, utcOffsetMinutes);
  }

  async listLocationOffers(
    locationId: string,
    query: LocationOffersQueryDto,
  ): Promise<Page<CatalogOffer>> {
    const { cityId } = await this.locations.getVisibleLocation(locationId);
    const now = this.clock.now();
    const utcOffsetMinutes = await this.cities.getUtcOffsetMinutes(cityId, now);
    const { text, values } = buildLocationOffersStatement(locationId, query, now);
    const rows = await queryPrepared<SortedOfferRow>(this.dataSource.manager, text, values);
    const page = buildPage(rows, query.limit, getOfferCursor);
    return mapPage(page, row => toCatalogOffer(row, query, now, utcOffsetMinutes));
  }

  private async fetchOfferRow(id: string): Promise<CatalogOfferRow> {
    const { manager } = this.dataSource;
    const [row] = await queryPrepared<CatalogOfferRow>(manager, OFFER_DETAIL_SQL, [id]);
    return requireFound(row);
  }

  private async buildRequest<Query extends CatalogQuery>(
    userId: string,
    query: Query,
  ): Promise<CatalogRequest<Query>> {
    const now = this.clock.now();
    const utcOffsetMinutes = await this.cities.getUtcOffsetMinutes(query.cityId, now);
    return { query, userId, now, utcOffsetMinutes };
  }
}
