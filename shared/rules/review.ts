import type { FieldErrors } from '../contract/errors.ts';
import type { Review, ReviewInput } from '../contract/reviews.ts';
import { REVIEW_EDIT_PERIOD_MS, REVIEW_STARS, REVIEW_TEXT_LENGTH } from './limits.ts';
import { validateInteger, validateTextLength } from './validation.ts';

export function validateReview(input: ReviewInput): FieldErrors<ReviewInput> {
  return {
    stars: validateInteger(input.stars, REVIEW_STARS),
    text: validateTextLength(input.text ?? '', REVIEW_TEXT_LENGTH),
  };
}

/** Returns the last instant, in epoch milliseconds, at which the review can be edited. */
export function getReviewEditDeadline(review: Pick<Review, 'createdAt'>): number {
  return Date.parse(review.createdAt) + REVIEW_EDIT_PERIOD_MS;
}
