import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRevokeShareMutation } from '../../../api/shares';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { RADIUS, SPACING, TONES, useColors } from '../../../theme';
import type { LiveShare } from '../liveShare';

interface ActiveShareCardProps {
  share: LiveShare;
  recipientName: string;
  timeZone: string;
}

/** The user's own share while it runs. */
export function ActiveShareCard({ share, recipientName: name, timeZone }: ActiveShareCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { links } = useServices();
  const time = useFormatters().formatTime(share.expiresAt, timeZone);
  const [revokeShare] = useRevokeShareMutation();
  const showToast = useToast();
  const showError = useErrorToast();
  const isPaused = share.state === 'paused';
  const { foreground, background } = TONES[isPaused ? 'warning' : 'success'];
  const { url } = share;

  const sendLink = (shareUrl: string): Promise<void> =>
    links
      .shareLink(t('shares.own.linkMessage', { time }), shareUrl)
      .catch(() => showToast({ kind: 'error', message: t('shares.own.linkFailed') }));

  return (
    <Column gap="md" style={[styles.card, { backgroundColor: colors[background] }]}>
      <Row gap="md" align="flex-start">
        <Icon name={isPaused ? 'pause-circle-outline' : 'access-point'} size={22} color={foreground} />
        <Column isFlexible>
          <Text variant="labelStrong" color={foreground}>
            {t(isPaused ? 'shares.own.pausedTitle' : 'shares.own.title', { name })}
          </Text>
          <Text variant="caption" color={foreground}>
            {t('shares.endsAt', { time })}. {t(isPaused ? 'shares.own.pausedHint' : 'shares.start.pauses')}
          </Text>
        </Column>
      </Row>
      <Row isWrapping>
        {url && (
          <Button
            variant="secondary"
            size="small"
            icon="share-variant-outline"
            label={t('shares.own.sendLink')}
            onPress={() => sendLink(url)}
            style={styles.action}
          />
        )}
        <Button
          variant="secondary"
          size="small"
          icon="stop-circle-outline"
          label={t('shares.stop')}
          accessibilityLabel={t('shares.stopLabel', { name })}
          onPress={() => revokeShare(share).unwrap().catch(showError)}
          requiresConnection
          style={styles.action}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADIUS.button },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
