export const PHOTO_PURPOSES = ['offer', 'location', 'support'] as const;
export type PhotoPurpose = (typeof PHOTO_PURPOSES)[number];

/** Value of a photo URL's `size` query parameter. The default is `full`. */
export const PHOTO_SIZES = ['card', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export interface UploadedPhoto {
  /** Relative to the API origin: `/v1/photos/<id>`. */
  url: string;
}
