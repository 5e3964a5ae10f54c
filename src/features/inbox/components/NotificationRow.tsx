import type { Notification, NotificationKind } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { createStyles, RADIUS, TONES, useColors, type Tone } from '../../../theme';

const APPEARANCE_BY_KIND: Record<NotificationKind, [IconName, Tone]> = {
  order_requested: ['receipt-text-outline', 'info'],
  order_accepted: ['check', 'success'],
  order_declined: ['close', 'danger'],
  order_cancelled: ['cancel', 'danger'],
  almost_ready: ['pot-steam-outline', 'primary'],
  order_ready: ['room-service-outline', 'success'],
  ready_time_changed: ['clock-edit-outline', 'warning'],
  pickup_window_changed: ['calendar-clock-outline', 'warning'],
  pickup_point_changed: ['map-marker-right-outline', 'warning'],
  pickup_point_revoked: ['map-marker-off-outline', 'danger'],
  allergens_added: ['alert-outline', 'danger'],
  pickup_reminder: ['alarm', 'primary'],
  nearby: ['walk', 'info'],
  checked_in: ['map-marker-check-outline', 'success'],
  handed_over: ['shopping-outline', 'success'],
  no_show: ['clock-remove-outline', 'danger'],
  message: ['message-text-outline', 'info'],
  verification_approved: ['check-decagram-outline', 'success'],
  verification_rejected: ['alert-decagram-outline', 'warning'],
  listing_removed: ['eye-off-outline', 'danger'],
  followed_chef_update: ['heart-outline', 'primary'],
};

interface NotificationRowProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { formatDayAndTime } = useFormatters();
  // A newer server can send a kind that this release does not know.
  const [icon, tone] = APPEARANCE_BY_KIND[notification.kind] ?? ['bell-outline', 'neutral'];

  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <View style={[styles.icon, { backgroundColor: colors[TONES[tone].background] }]}>
          <Icon name={icon} size={22} color={TONES[tone].foreground} />
        </View>
        <Column isFlexible gap="xs">
          <Row justify="space-between">
            <Text variant={notification.isRead ? 'label' : 'labelStrong'}>{notification.title}</Text>
            {!notification.isRead && <View role="img" aria-label={t('inbox.unread')} style={styles.unreadDot} />}
          </Row>
          <Text variant="detail" color="textMuted">
            {notification.body}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDayAndTime(notification.createdAt)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  icon: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  unreadDot: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.brand },
}));
