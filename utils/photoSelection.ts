import type { FieldError } from '../shared/contract/errors';

export interface QueuedPhoto {
  id: string;
  localUri: string;
}

/** The value of a photo field. A stored draft therefore keeps its unfinished uploads too. */
export interface PhotoSelection {
  /** The uploaded photos. The first is the cover. */
  urls: string[];
  /** The photos that are uploading, waiting or failed. */
  queuedPhotos: QueuedPhoto[];
}

export function buildPhotoSelection(urls: string[] = []): PhotoSelection {
  return { urls, queuedPhotos: [] };
}

export function validatePhotoSelection({ queuedPhotos }: PhotoSelection): FieldError | undefined {
  return queuedPhotos.length > 0 ? { code: 'INVALID' } : undefined;
}
