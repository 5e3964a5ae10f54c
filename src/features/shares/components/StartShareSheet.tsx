import { SHARE_DURATIONS_MINUTES, type CreateShareRequest, type OrderRole } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateShareMutation } from '../../../api/shares';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { OfflineNote } from '../../../components/OfflineNote';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppSelector } from '../../../store/hooks';

const CLOCK_INTERVAL_MS = 10_000;

interface StartShareSheetProps {
  orderId: string;
  role: OrderRole;
  recipientName: string;
  timeZone: string;
  onClose(): void;
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} color="textMuted" />
      <Text variant="detail" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

export function StartShareSheet({
  orderId,
  role,
  recipientName,
  timeZone,
  onClose,
}: StartShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [durationMinutes, setDurationMinutes] = useState<CreateShareRequest['durationMinutes']>(30);
  const travelMode = useAppSelector(state => state.preferences.travelMode);
  const [createShare] = useCreateShareMutation();
  const showError = useErrorToast();
  const expiryTimeMs = useNow(CLOCK_INTERVAL_MS).getTime() + durationMinutes * 60_000;

  const footer = (
    <>
      <Button
        icon="access-point"
        label={t('shares.start.confirm', { time: formatTime(expiryTimeMs, timeZone) })}
        onPress={() => createShare({ orderId, durationMinutes, travelMode }).unwrap().then(onClose, showError)}
        requiresConnection
      />
      <OfflineNote />
    </>
  );

  return (
    <Sheet isOpen title={t('shares.start.title')} onClose={onClose} footer={footer}>
      <Text color="textMuted">{t(`shares.start.${role}`, { name: recipientName })}</Text>
      <Column gap="sm">
        <Text variant="labelStrong">{t('shares.start.duration')}</Text>
        <SegmentedControl
          options={SHARE_DURATIONS_MINUTES.map(minutes => ({
            value: minutes,
            label: t('common.units.minutes', { minutes }),
          }))}
          value={durationMinutes}
          onChange={minutes => setDurationMinutes(minutes)}
        />
      </Column>
      <Column gap="sm">
        <Fact icon="pause-circle-outline" text={t('shares.start.pauses')} />
        <Fact icon="shield-lock-outline" text={t('shares.start.privacy')} />
      </Column>
    </Sheet>
  );
}
