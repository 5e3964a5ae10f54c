import { useCallback, useState } from 'react';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { positionReceived } from '../discoverSearchSlice';

export type LocationProblem = 'unrequested' | 'denied' | 'failed';

interface PositionRequest {
  isPermitted: boolean;
  problem: LocationProblem | undefined;
  /** Stores the position without prompting. Resolves to whether one arrived. */
  updatePosition(): Promise<boolean>;
  /** Like updatePosition, after requesting the permission. */
  requestPosition(): Promise<boolean>;
}

/** Reads the device's position once for each call, as Discover's origin. */
export function usePositionRequest(): PositionRequest {
  const dispatch = useAppDispatch();
  const { geolocation } = useServices();
  const { status, request } = usePermission('location');
  const [isRequestDenied, setIsRequestDenied] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const updatePosition = useCallback(async () => {
    const position = await geolocation.getCurrentPosition().catch(() => null);
    if (position) {
      dispatch(positionReceived(position));
    }
    setHasFailed(!position);
    return position !== null;
  }, [dispatch, geolocation]);

  async function requestPosition(): Promise<boolean> {
    const isGranted = (await request()) === 'granted';
    setIsRequestDenied(!isGranted);
    return isGranted && updatePosition();
  }

  function getProblem(): LocationProblem | undefined {
    switch (status) {
      case 'blocked':
        return 'denied';
      case 'requestable':
        return isRequestDenied ? 'denied' : 'unrequested';
      default:
        return hasFailed ? 'failed' : undefined;
    }
  }

  return { isPermitted: status === 'granted', problem: getProblem(), updatePosition, requestPosition };
}
