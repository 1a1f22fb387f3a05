import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePorts } from '../../contexts/PortsContext';
import type { PhotoPurpose } from '../../shared/contract/photos';
import type { PhotoSelection, QueuedPhoto } from '../../utils/photoSelection';

export interface PhotoUploadQueue {
  /** Returns the uploaded fraction, from 0 to 1. */
  getProgress: (photo: QueuedPhoto) => number;
  /** Returns undefined unless the photo's upload failed. */
  getError: (photo: QueuedPhoto) => unknown;
  addPhoto: (localUri: string) => void;
  retryPhoto: (photo: QueuedPhoto) => void;
  removePhoto: (photo: QueuedPhoto) => void;
}

export type PhotoSelectionSetter = (update: (selection: PhotoSelection) => PhotoSelection) => void;

/** Uploads the `queuedPhotos` one at a time, so they move to `urls` in the order of adding. */
export function usePhotoUploadQueue(
  purpose: PhotoPurpose,
  queuedPhotos: QueuedPhoto[],
  setSelection: PhotoSelectionSetter,
): PhotoUploadQueue {
  const { apiClient } = usePorts();
  const [errorsById, setErrorsById] = useState<Record<string, unknown>>({});
  const [progressById, setProgressById] = useState<Record<string, number>>({});
  const activePhoto = queuedPhotos.find(photo => !errorsById[photo.id]);

  function addPhoto(localUri: string): void {
    const photo = { id: randomUUID(), localUri };
    setSelection(current => ({ ...current, queuedPhotos: [...current.queuedPhotos, photo] }));
  }

  function removePhoto({ id }: QueuedPhoto): void {
    setSelection(current => ({
      ...current,
      queuedPhotos: current.queuedPhotos.filter(photo => photo.id !== id),
    }));
  }

  const completeUpload = useEffectEvent((photo: QueuedPhoto, url: string) => {
    setSelection(current => ({ ...current, urls: [...current.urls, url] }));
    removePhoto(photo);
  });

  useEffect(() => {
    if (!activePhoto) {
      return undefined;
    }
    const { id, localUri } = activePhoto;
    let isCancelled = false;
    apiClient
      .uploadPhoto({
        uri: localUri,
        purpose,
        onProgress: fraction => setProgressById(current => ({ ...current, [id]: fraction })),
      })
      .then(({ url }) => {
        if (!isCancelled) {
          completeUpload(activePhoto, url);
        }
      })
      .catch((error: unknown) => setErrorsById(current => ({ ...current, [id]: error })));
    return () => {
      isCancelled = true;
    };
  }, [activePhoto, apiClient, purpose]);

  return {
    getProgress: photo => progressById[photo.id] ?? 0,
    getError: photo => errorsById[photo.id],
    addPhoto,
    retryPhoto: photo => {
      removePhoto(photo);
      addPhoto(photo.localUri);
    },
    removePhoto,
  };
}
