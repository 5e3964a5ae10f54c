import { LIMITS, type LocationShare } from '@porchplate/contract';
import { useEffect, type ReactElement } from 'react';
import { sharesApi, useListSharesQuery } from '../../../api/shares';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { useLiveShare } from '../hooks/useLiveShare';

function PositionSender({ share }: { share: LocationShare }): null {
  const { geolocation, clock } = useServices();
  const dispatch = useAppDispatch();
  const isEnded = useLiveShare(share)?.state === 'ended';
  const isForeground = useIsForeground();
  const isSending = useIsOnline() && isForeground && !isEnded;
  const { id: shareId, expiresAt } = share;

  useEffect(() => {
    if (!isSending) {
      return;
    }
    let isStopped = false;

    // A failure is not retried: the next interval follows, and both sides show "Paused" if it lasts.
    async function sendPosition(): Promise<void> {
      const position = await geolocation.getCurrentPosition().catch(() => null);
      if (position && !isStopped && clock.now() < new Date(expiresAt)) {
        dispatch(sharesApi.endpoints.updateSharePosition.initiate({ shareId, position }, { track: false }));
      }
    }

    sendPosition();
    const timer = setInterval(sendPosition, LIMITS.sharePositionIntervalSec * 1000);
    return () => {
      isStopped = true;
      clearInterval(timer);
    };
  }, [isSending, shareId, expiresAt, geolocation, clock, dispatch]);

  return null;
}

/** Sends the device's position for each of the user's active shares, whichever screen is open. It draws nothing. */
export function ShareBroadcaster(): ReactElement {
  const { data: shares = [] } = useListSharesQuery();
  return (
    <>
      {shares.map(share => (
        <PositionSender key={share.id} share={share} />
      ))}
    </>
  );
}
