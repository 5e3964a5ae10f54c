import { formatQueryCoordinates, type VerificationRequest } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDecideVerificationMutation, type VerificationDecision } from '../../../api/moderation';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Photo } from '../../../components/Photo';
import { Text } from '../../../components/Text';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { RADIUS, SPACING } from '../../../theme';
import { useDecisionToast } from '../hooks/useDecisionText';
import { RejectionSheet } from './RejectionSheet';
import { UserRow } from './UserRow';

const MAP_SPAN_METERS = 150;

export function VerificationCard({ request }: { request: VerificationRequest }): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { formatAge } = useFormatters();
  const showDecision = useDecisionToast();
  const showError = useErrorToast();
  const [decideVerification] = useDecideVerificationMutation();
  const [isRejecting, setIsRejecting] = useState(false);
  const { pickupPointId, label, instructions, chef } = request;
  const pin = { lat: request.lat, lng: request.lng };

  const sendDecision = (decision: VerificationDecision): Promise<void> =>
    decideVerification({ pickupPointId, ...decision })
      .unwrap()
      .then(() => {
        setIsRejecting(false);
        showDecision({ action: `${decision.action}_verification`, subject: chef });
      }, showError);

  return (
    <Card isPadded={false}>
      <Photo
        url={request.photoUrl}
        size="full"
        isPrivate
        contentFit="contain"
        accessibilityLabel={t('moderation.verifications.photo', { label })}
        style={styles.photo}
      />
      <Column gap="md" style={styles.content}>
        <Column gap="xs">
          <Text variant="heading" role="heading">
            {label}
          </Text>
          {instructions !== '' && (
            <Text variant="detail" color="textMuted">
              {instructions}
            </Text>
          )}
        </Column>
        <MapView
          accessibilityLabel={t('moderation.verifications.map', { label })}
          camera={{ key: formatQueryCoordinates(pin), points: [pin], minSpanMeters: MAP_SPAN_METERS }}
          markers={[{ id: 'pin', kind: 'pin', coordinates: pin, accessibilityLabel: label }]}
          isInteractive={false}
          style={styles.map}
        />
        <UserRow
          user={chef}
          detail={t('moderation.verifications.requested', { age: formatAge(request.requestedAt) })}
        />
        <Row isWrapping>
          <Button
            variant="secondary"
            size="small"
            label={t('moderation.verifications.reject')}
            onPress={() => setIsRejecting(true)}
            requiresConnection
            style={styles.button}
          />
          <Button
            size="small"
            label={t('moderation.verifications.approve')}
            onPress={() => sendDecision({ action: 'approve', ...pin })}
            requiresConnection
            style={styles.button}
          />
        </Row>
      </Column>
      <RejectionSheet
        chef={chef}
        isOpen={isRejecting}
        onSubmit={({ reason }) => sendDecision({ action: 'reject', reason })}
        onClose={() => setIsRejecting(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3 },
  content: { padding: SPACING.lg },
  map: { height: 140, overflow: 'hidden', borderRadius: RADIUS.control },
  button: { flexGrow: 1, minWidth: '40%' },
});
