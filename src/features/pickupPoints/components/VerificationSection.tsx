import type { PickupPoint } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRequestVerificationMutation } from '../../../api/pickupPoints';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { OfflineNote } from '../../../components/OfflineNote';
import { Photo } from '../../../components/Photo';
import { RequiredPhotoActions, RequiredPhotoField } from '../../../components/RequiredPhotoField';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useRequiredPhoto } from '../../../hooks/useRequiredPhoto';
import { RADIUS } from '../../../theme';
import { VerificationTag } from './VerificationTag';

function VerificationForm({ pickupPointId, onDone }: { pickupPointId: string; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const photo = useRequiredPhoto('verification');
  const [requestVerification] = useRequestVerificationMutation();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function sendRequest(): Promise<void> {
    try {
      await requestVerification({ pickupPointId, photoId: await photo.uploadPhoto() }).unwrap();
      showToast({ kind: 'success', message: t('pickupPoints.verification.sent') });
      onDone();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <>
      <RequiredPhotoField
        photo={photo}
        instruction={t('pickupPoints.verification.instructions')}
        accessibilityLabel={t('pickupPoints.verification.photo')}
      />
      <FieldError message={errorMessage} />
      <OfflineNote />
      <RequiredPhotoActions photo={photo} submitLabel={t('pickupPoints.verification.send')} onSubmit={sendRequest} />
    </>
  );
}

export function VerificationSection({
  point,
  isPinChanged,
}: {
  point: PickupPoint;
  isPinChanged: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { verification } = point;
  const canRequest = verification === 'none' || verification === 'rejected';

  return (
    <Section title={t('pickupPoints.verification.title')}>
      <Card>
        <Row gap="md" align="flex-start">
          <Column isFlexible gap="sm" align="flex-start">
            <VerificationTag status={verification} />
            <Text variant="detail" color="textMuted">
              {canRequest && isPinChanged
                ? t('pickupPoints.verification.saveFirst')
                : t(`pickupPoints.verification.${verification}.description`)}
            </Text>
          </Column>
          {point.verificationPhotoUrl && (
            <Photo
              url={point.verificationPhotoUrl}
              size="thumbnail"
              isPrivate
              accessibilityLabel={t('pickupPoints.verification.photo')}
              style={styles.photo}
            />
          )}
        </Row>
        {point.rejectionReason && (
          <Notice
            tone="danger"
            icon="message-alert-outline"
            title={t('pickupPoints.verification.reason')}
            message={point.rejectionReason}
          />
        )}
        {canRequest && (
          <Button
            label={t(
              verification === 'none' ? 'pickupPoints.verification.request' : 'pickupPoints.verification.requestAgain',
            )}
            icon="camera-outline"
            variant="tonal"
            size="small"
            isDisabled={isPinChanged}
            onPress={() => setIsSheetOpen(true)}
            requiresConnection
          />
        )}
      </Card>
      <Sheet isOpen={isSheetOpen} title={t('pickupPoints.verification.request')} onClose={() => setIsSheetOpen(false)}>
        <VerificationForm pickupPointId={point.id} onDone={() => setIsSheetOpen(false)} />
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({ photo: { width: 72, height: 72, borderRadius: RADIUS.control } });
