import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import type { Page } from '../../../shared/contract/common.ts';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import type { OwnReview, Review } from '../../../shared/contract/reviews.ts';
import { PageQueryDto } from '../common/pagination.ts';
import { CurrentUserId, IdParam } from '../common/request-params.ts';
import { ReviewInputDto, ReviewUpdateDto } from './dto/review.dto.ts';
import { ReviewsService } from './reviews.service.ts';

@Controller()
export class ReviewsController {
  constructor(private readonly reviews: ReviewsService) {}

  @Post(API_PATHS.orderReview)
  createReview(
    @CurrentUserId() userId: string,
    @IdParam() orderId: string,
    @Body() body: ReviewInputDto,
  ): Promise<OwnReview> {
    return this.reviews.createReview(userId, orderId, body);
  }

  @Patch(API_PATHS.orderReview)
  updateReview(
    @CurrentUserId() userId: string,
    @IdParam() orderId: string,
    @Body() body: ReviewUpdateDto,
  ): Promise<OwnReview> {
    return this.reviews.updateReview(userId, orderId, body);
  }

  @Get(API_PATHS.locationReviews)
  listReviews(
    @CurrentUserId() userId: string,
    @IdParam() locationId: string,
    @Query() query: PageQueryDto,
  ): Promise<Page<Review>> {
    return this.reviews.listReviews(userId, locationId, query);
  }
}
