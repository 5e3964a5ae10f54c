import type { Order, UserSummary } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { useLiveShare } from '../hooks/useLiveShare';
import { findShare } from '../liveShare';

const AGE_RESOLUTION_SEC = 5;

/** The state of the other party's share: the age of its position and its expiry. */
export function ReceivedShareNotice({ order, sharer }: { order: Order; sharer: UserSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatAge, formatTime } = useFormatters();
  const name = useUserName()(sharer);
  const share = useLiveShare(findShare(order, sharer.id));

  if (!share) {
    return null;
  }
  if (share.state === 'ended') {
    return (
      <Notice
        tone="neutral"
        icon="map-marker-off-outline"
        title={t('shares.ended')}
        message={t('shares.other.ended', { name })}
      />
    );
  }

  const isPaused = share.state === 'paused';
  const title = t('shares.other.title', { name });
  const expiry = t('shares.endsAt', { time: formatTime(share.expiresAt, order.timeZone) });

  function describeAge(recordedAt: string): string {
    if (isPaused) {
      return t('shares.other.lastSeen', { age: formatAge(recordedAt) });
    }
    const ageSec = (clock.now().getTime() - Date.parse(recordedAt)) / 1000;
    const seconds = Math.floor(ageSec / AGE_RESOLUTION_SEC) * AGE_RESOLUTION_SEC;
    return seconds > 0 ? t('shares.other.updatedSecondsAgo', { seconds }) : t('shares.other.updatedNow');
  }

  return (
    <Notice
      tone={isPaused ? 'warning' : 'info'}
      icon={isPaused ? 'pause-circle-outline' : 'access-point'}
      title={isPaused ? `${title} · ${t('shares.paused')}` : title}
      message={`${share.position ? describeAge(share.position.recordedAt) : t('shares.other.waiting')} · ${expiry}`}
    />
  );
}
