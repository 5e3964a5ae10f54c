import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { useFormatters } from '../i18n/useFormatters';
import { useAppSelector } from '../store/hooks';
import { createStyles, RADIUS, SCREEN_MARGIN, SPACING } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const MAX_BANNER_FONT_SCALE = 1.5;

function SyncTime({ time }: { time: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatDayAndTime } = useFormatters();
  const isToday = formatDay(time) === t('common.time.today');
  return (
    <Text variant="caption" color="onInverseSurface" maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
      {t('common.connection.lastUpdated', { time: isToday ? formatTime(time) : formatDayAndTime(time) })}
    </Text>
  );
}

/** Shows while the device is offline or the socket is down. Offline, it is the reason for every disabled write. */
export function ConnectionBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isSocketDown = useAppSelector(state => state.connection.isSocketDown);
  const syncTime = useAppSelector(({ connection }) => (connection.isOnline ? null : connection.lastSyncedAt));
  if (isOnline && !isSocketDown) {
    return null;
  }
  return (
    <Row accessible role="alert" style={[styles.banner, style]}>
      <Icon name={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'} size={18} color="onInverseSurface" />
      <Column isFlexible>
        <View style={styles.headline}>
          <Text variant="labelStrong" color="onInverseSurface" maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
            {t(isOnline ? 'common.connection.reconnecting' : 'common.connection.offline')}
          </Text>
          {syncTime && <SyncTime time={syncTime} />}
        </View>
        <Text variant="caption" color="onInverseSurface" maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
          {t(isOnline ? 'common.connection.delayedUpdates' : 'common.connection.readOnly')}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inverseSurface,
  },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
