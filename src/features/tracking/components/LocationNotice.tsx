import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../services/ServicesContext';
import type { PermissionStatus } from '../../../services/types';

interface LocationNoticeProps {
  status: PermissionStatus | undefined;
  isPositionUnavailable: boolean;
  onRequest(): void;
}

/** Explains why the map has no route, and offers the way to get one. */
export function LocationNotice({ status, isPositionUnavailable, onRequest }: LocationNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useServices();

  if (status === 'requestable') {
    return (
      <Notice
        tone="info"
        icon="crosshairs-gps"
        title={t('tracking.location.requestTitle')}
        message={t('tracking.location.requestMessage')}
        action={{ label: t('tracking.location.requestAction'), onPress: onRequest }}
      />
    );
  }
  if (status === 'blocked' || isPositionUnavailable) {
    return (
      <Notice
        tone="warning"
        icon="crosshairs-off"
        title={t(status === 'blocked' ? 'tracking.location.deniedTitle' : 'tracking.location.unavailableTitle')}
        message={t('tracking.location.fallbackMessage')}
        action={{ label: t('common.openSettings'), onPress: () => permissions.openSettings() }}
      />
    );
  }
  return null;
}
