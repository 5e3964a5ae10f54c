import type { LocationShare } from '@porchplate/contract';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../store/hooks';
import { toLiveShare, type LiveShare } from '../liveShare';

const CLOCK_INTERVAL_MS = 5_000;

/** Its component renders again at each position of this share, so call it in the smallest one that needs it. */
export function useLiveShare(share: LocationShare | undefined): LiveShare | undefined {
  const update = useAppSelector(state => share && state.liveShares[share.id]);
  const now = useNow(CLOCK_INTERVAL_MS);
  return share && toLiveShare(share, update, now);
}
