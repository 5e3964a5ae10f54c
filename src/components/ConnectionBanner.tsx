import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/useFormatters';
import { useAppSelector } from '../store/hooks';
import { createStyles, RADIUS, SCREEN_MARGIN, SPACING } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

function OfflineDetail(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatDayAndTime } = useFormatters();
  const lastSyncedAt = useAppSelector(state => state.connection.lastSyncedAt);
  if (!lastSyncedAt) {
    return null;
  }
  const isToday = formatDay(lastSyncedAt) === t('common.time.today');
  return (
    <>
      {t('common.connection.lastUpdated', {
        time: isToday ? formatTime(lastSyncedAt) : formatDayAndTime(lastSyncedAt),
      })}
    </>
  );
}

/** Shows while the device is offline or the socket is down. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const isSocketDown = useAppSelector(state => state.connection.isSocketDown);
  if (isOnline && !isSocketDown) {
    return null;
  }
  return (
    <Row accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'} size={18} color="onInverseSurface" />
      <Text variant="detail" color="onInverseSurface">
        <Text variant="labelStrong" color="onInverseSurface">
          {t(isOnline ? 'common.connection.reconnecting' : 'common.connection.offline')}
        </Text>{' '}
        {isOnline ? t('common.connection.delayedUpdates') : <OfflineDetail />}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inverseSurface,
  },
}));
