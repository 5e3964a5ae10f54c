import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import type { PermissionName, PermissionStatus } from '../services/types';
import { useIsForeground } from './useIsForeground';

interface Permission {
  /** Undefined until the first check answers. */
  status: PermissionStatus | undefined;
  request(): Promise<PermissionStatus>;
}

/** Checks again on each return to the foreground, because the user may have been in the device's settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    if (isForeground) {
      // Android reports "blocked" only in answer to a request, so a check must not undo it.
      permissions
        .check(name)
        .then(checkedStatus =>
          setStatus(knownStatus =>
            knownStatus === 'blocked' && checkedStatus === 'requestable' ? knownStatus : checkedStatus,
          ),
        );
    }
  }, [permissions, name, isForeground]);

  const request = useCallback(async () => {
    const requestedStatus = await permissions.request(name);
    setStatus(requestedStatus);
    return requestedStatus;
  }, [permissions, name]);

  return { status, request };
}
