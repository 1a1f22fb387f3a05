import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { Page } from '../../../shared/contract/common.ts';
import type { OwnReview, Review, ReviewInput } from '../../../shared/contract/reviews.ts';
import { getReviewEditDeadline, validateReview } from '../../../shared/rules/review.ts';
import { lockActiveUser } from '../accounts/lock-active-user.ts';
import { assertNoFieldErrors, DomainError, requireFound } from '../common/domain-error.ts';
import { fetchPageByTimestamp, mapPage, type PageQueryDto } from '../common/pagination.ts';
import { LocationEntity } from '../locations/entities/location.entity.ts';
import { LocationsService } from '../locations/locations.service.ts';
import { OrderEntity } from '../orders/entities/order.entity.ts';
import { Clock } from '../ports/clock.ts';
import { ReviewEntity } from './entities/review.entity.ts';
import { updateLocationRating } from './location-rating.ts';
import { toOwnReview, toReview } from './review.mapper.ts';

@Injectable()
export class ReviewsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly locations: LocationsService,
  ) {}

  async createReview(buyerId: string, orderId: string, input: ReviewInput): Promise<OwnReview> {
    assertNoFieldErrors(validateReview(input));
    return this.dataSource.transaction(async manager => {
      await lockActiveUser(manager, buyerId);
      const order = requireFound(await manager.findOneBy(OrderEntity, { id: orderId, buyerId }));
      if (await manager.existsBy(ReviewEntity, { orderId })) {
        throw new DomainError('ALREADY_REVIEWED');
      }
      if (order.status !== 'collected') {
        throw new DomainError('ORDER_NOT_COLLECTED');
      }
      const review = manager.create(ReviewEntity, {
        orderId,
        locationId: order.locationId,
        buyerId,
        stars: input.stars,
        text: input.text || null,
        createdAt: this.clock.now(),
        editedAt: null,
      });
      await manager.insert(ReviewEntity, review);
      await updateLocationRating(manager, review.locationId, review.stars);
      return toOwnReview(review);
    });
  }

  /** An absent field keeps its value; a null or empty `text` removes the text. */
  updateReview(buyerId: string, orderId: string, update: Partial<ReviewInput>): Promise<OwnReview> {
    return this.dataSource.transaction(async manager => {
      await lockActiveUser(manager, buyerId);
      const saved = requireFound(await manager.findOneBy(ReviewEntity, { orderId, buyerId }));
      const now = this.clock.now();
      if (now.getTime() > getReviewEditDeadline(toReview(saved))) {
        throw new DomainError('REVIEW_EDIT_EXPIRED');
      }
      const { stars = saved.stars, text = saved.text } = update;
      const changes = { stars, text: text || null, editedAt: now };
      assertNoFieldErrors(validateReview(changes));
      await manager.update(ReviewEntity, saved.id, changes);
      await updateLocationRating(manager, saved.locationId, stars, saved.stars);
      return toOwnReview({ ...saved, ...changes });
    });
  }

  /** Only its owner can read the reviews of a location that is hidden from buyers. */
  async listReviews(
    userId: string,
    locationId: string,
    query: PageQueryDto,
  ): Promise<Page<Review>> {
    const { manager } = this.dataSource;
    if (!(await manager.existsBy(LocationEntity, { id: locationId, ownerUserId: userId }))) {
      await this.locations.getVisibleLocation(locationId);
    }
    const builder = manager.createQueryBuilder(ReviewEntity, 'review').where({ locationId });
    return mapPage(await fetchPageByTimestamp(builder, 'createdAt', 'DESC', query), toReview);
  }
}
