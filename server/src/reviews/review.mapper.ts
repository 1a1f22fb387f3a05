import type { OwnReview, Review } from '../../../shared/contract/reviews.ts';
import type { ReviewEntity } from './entities/review.entity.ts';

export function toReview(review: ReviewEntity): Review {
  return {
    id: review.id,
    locationId: review.locationId,
    stars: review.stars,
    text: review.text,
    createdAt: review.createdAt.toISOString(),
    editedAt: review.editedAt?.toISOString() ?? null,
  };
}

export function toOwnReview(review: ReviewEntity): OwnReview {
  return { ...toReview(review), orderId: review.orderId };
}
