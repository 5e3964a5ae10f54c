import { useState } from 'react';
import type { MapCamera } from '../../services/mapTypes';

/** The camera as it was when its key last changed. */
export function useFramedCamera(camera: MapCamera): MapCamera {
  const [framedCamera, setFramedCamera] = useState(camera);
  if (framedCamera.key !== camera.key) {
    setFramedCamera(camera);
    return camera;
  }
  return framedCamera;
}
