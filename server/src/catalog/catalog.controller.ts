import { Controller, Get, Query } from '@nestjs/common';
import type { CatalogOffer, MapPin, OfferCount } from '../../../shared/contract/catalog.ts';
import type { Page } from '../../../shared/contract/common.ts';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { CurrentUserId, IdParam } from '../common/request-params.ts';
import { CatalogService } from './catalog.service.ts';
import {
  LocationOffersQueryDto,
  OfferListQueryDto,
  PositionQueryDto,
} from './dto/catalog-query.dto.ts';

/** The count and the map pins accept the list's query string and ignore its sort and paging. */
@Controller()
export class CatalogController {
  constructor(private readonly catalog: CatalogService) {}

  @Get(API_PATHS.offers)
  listOffers(
    @CurrentUserId() userId: string,
    @Query() query: OfferListQueryDto,
  ): Promise<Page<CatalogOffer>> {
    return this.catalog.listOffers(userId, query);
  }

  @Get(API_PATHS.offerCount)
  countOffers(
    @CurrentUserId() userId: string,
    @Query() query: OfferListQueryDto,
  ): Promise<OfferCount> {
    return this.catalog.countOffers(userId, query);
  }

  @Get(API_PATHS.offer)
  getOffer(@IdParam() id: string, @Query() position: PositionQueryDto): Promise<CatalogOffer> {
    return this.catalog.getOffer(id, position);
  }

  @Get(API_PATHS.mapPins)
  listMapPins(
    @CurrentUserId() userId: string,
    @Query() query: OfferListQueryDto,
  ): Promise<Page<MapPin>> {
    return this.catalog.listMapPins(userId, query);
  }

  @Get(API_PATHS.locationOffers)
  listLocationOffers(
    @IdParam() id: string,
    @Query() query: LocationOffersQueryDto,
  ): Promise<Page<CatalogOffer>> {
    return this.catalog.listLocationOffers(id, query);
  }
}
