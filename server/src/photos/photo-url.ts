import { isUUID } from 'class-validator';
import { API_PATHS, buildPath } from '../../../shared/contract/paths.ts';

export const PHOTO_URL_PREFIX = buildPath(API_PATHS.photo, '');

export function buildPhotoUrl(photoId: string): string {
  return PHOTO_URL_PREFIX + photoId;
}

/** Accepts only the exact output of `buildPhotoUrl`, because references are matched as text. */
export function parsePhotoUrl(url: string): string | null {
  const photoId = url.slice(PHOTO_URL_PREFIX.length).toLowerCase();
  return isUUID(photoId) && url === buildPhotoUrl(photoId) ? photoId : null;
}
