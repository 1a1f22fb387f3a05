import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import type { Page } from '../../../shared/contract/common.ts';
import type { Offer } from '../../../shared/contract/offers.ts';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { PageQueryDto } from '../common/pagination.ts';
import { CurrentUserId, IdParam } from '../common/request-params.ts';
import { OfferInputDto, OfferUpdateDto } from './dto/offer-input.dto.ts';
import { OffersService } from './offers.service.ts';

@Controller()
export class StaffOffersController {
  constructor(private readonly offers: OffersService) {}

  @Get(API_PATHS.staffOffers)
  listOffers(@CurrentUserId() userId: string, @Query() query: PageQueryDto): Promise<Page<Offer>> {
    return this.offers.listOffers(userId, query);
  }

  @Post(API_PATHS.staffOffers)
  createOffer(@CurrentUserId() userId: string, @Body() body: OfferInputDto): Promise<Offer> {
    return this.offers.createOffer(userId, body);
  }

  @Get(API_PATHS.staffOffer)
  getOffer(@CurrentUserId() userId: string, @IdParam() id: string): Promise<Offer> {
    return this.offers.getOffer(userId, id);
  }

  @Patch(API_PATHS.staffOffer)
  updateOffer(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
    @Body() body: OfferUpdateDto,
  ): Promise<Offer> {
    return this.offers.updateOffer(userId, id, body);
  }

  @Delete(API_PATHS.staffOffer)
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteOffer(@CurrentUserId() userId: string, @IdParam() id: string): Promise<void> {
    return this.offers.deleteOffer(userId, id);
  }

  @Post(API_PATHS.staffOfferPublish)
  @HttpCode(HttpStatus.OK)
  publishOffer(@CurrentUserId() userId: string, @IdParam() id: string): Promise<Offer> {
    return this.offers.publishOffer(userId, id);
  }

  @Post(API_PATHS.staffOfferPause)
  @HttpCode(HttpStatus.OK)
  pauseOffer(@CurrentUserId() userId: string, @IdParam() id: string): Promise<Offer> {
    return this.offers.pauseOffer(userId, id);
  }
}
