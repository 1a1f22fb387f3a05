import type { IsoDateTime } from './common.ts';

export interface ReviewInput {
  stars: number;
  text?: string | null;
}

/** Public view: it has no user id or order id. */
export interface Review {
  id: string;
  locationId: string;
  stars: number;
  text: string | null;
  createdAt: IsoDateTime;
  editedAt: IsoDateTime | null;
}

export interface OwnReview extends Review {
  orderId: string;
}
