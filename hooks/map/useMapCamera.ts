import { useCallback, useRef, useState } from 'react';
import { shouldRecluster } from '../../utils/mapClustering';
import type { MapCamera } from '../../utils/mapProjection';

/** Returns the camera to move to, or null to stay. */
export type CameraUpdate = (current: MapCamera) => MapCamera | null;

interface MapCameraState {
  targetCamera: MapCamera;
  /** Follows the map in coarse steps, so that a gesture does not render on every frame. */
  clusteringCamera: MapCamera;
  moveCamera: (update: CameraUpdate) => void;
  trackCamera: (camera: MapCamera) => void;
}

export function useMapCamera(initialCamera: MapCamera): MapCameraState {
  const [targetCamera, setTargetCamera] = useState(initialCamera);
  const [clusteringCamera, setClusteringCamera] = useState(initialCamera);
  const currentCameraRef = useRef(initialCamera);

  const moveCamera = useCallback((update: CameraUpdate) => {
    const camera = update(currentCameraRef.current);
    if (camera) {
      currentCameraRef.current = camera;
      setTargetCamera(camera);
    }
  }, []);

  function trackCamera(camera: MapCamera): void {
    currentCameraRef.current = camera;
    if (shouldRecluster(clusteringCamera, camera)) {
      setClusteringCamera(camera);
    }
  }

  return { targetCamera, clusteringCamera, moveCamera, trackCamera };
}
