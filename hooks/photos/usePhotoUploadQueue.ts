import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePorts } from '../../contexts/PortsContext';
import type { PhotoPurpose } from '../../shared/contract/photos';

export interface QueuedPhoto {
  id: string;
  localUri: string;
  error?: unknown;
}

export interface PhotoUploadQueue {
  /** The photos that are uploading, waiting or failed. */
  queuedPhotos: QueuedPhoto[];
  /** Returns the uploaded fraction, from 0 to 1. */
  getProgress: (photo: QueuedPhoto) => number;
  addPhoto: (localUri: string) => void;
  retryPhoto: (photo: QueuedPhoto) => void;
  removePhoto: (photo: QueuedPhoto) => void;
}

/** Uploads one photo at a time, so `onUploaded` is called in the order of adding. */
export function usePhotoUploadQueue(
  purpose: PhotoPurpose,
  onUploaded: (url: string) => void,
): PhotoUploadQueue {
  const { apiClient } = usePorts();
  const [queuedPhotos, setQueuedPhotos] = useState<QueuedPhoto[]>([]);
  const [progress, setProgress] = useState<{ photoId: string; fraction: number }>();
  const activePhoto = queuedPhotos.find(photo => !photo.error);

  function addPhoto(localUri: string): void {
    const photo = { id: randomUUID(), localUri };
    setQueuedPhotos(photos => [...photos, photo]);
  }

  function removePhoto({ id }: QueuedPhoto): void {
    setQueuedPhotos(photos => photos.filter(photo => photo.id !== id));
  }

  const completeUpload = useEffectEvent((photo: QueuedPhoto, url: string) => {
    removePhoto(photo);
    onUploaded(url);
  });

  useEffect(() => {
    if (!activePhoto) {
      return undefined;
    }
    let isCancelled = false;
    apiClient
      .uploadPhoto({
        uri: activePhoto.localUri,
        purpose,
        onProgress: fraction => setProgress({ photoId: activePhoto.id, fraction }),
      })
      .then(({ url }) => {
        if (!isCancelled) {
          completeUpload(activePhoto, url);
        }
      })
      .catch((error: unknown) =>
        setQueuedPhotos(photos =>
          photos.map(photo => (photo === activePhoto ? { ...photo, error } : photo)),
        ),
      );
    return () => {
      isCancelled = true;
    };
  }, [activePhoto, apiClient, purpose]);

  return {
    queuedPhotos,
    getProgress: photo => (progress?.photoId === photo.id ? progress.fraction : 0),
    addPhoto,
    retryPhoto: photo => {
      removePhoto(photo);
      addPhoto(photo.localUri);
    },
    removePhoto,
  };
}
