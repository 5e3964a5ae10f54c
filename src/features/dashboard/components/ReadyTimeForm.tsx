import type { Order } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeOrderMutation } from '../../../api/orders';
import { toRequestError } from '../../../api/requestError';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { OfflineNote } from '../../../components/OfflineNote';
import { Text } from '../../../components/Text';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useUserName } from '../../../hooks/useUserName';
import { moment } from '../../../i18n/moment';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { findNearestOccurrence } from '../readyTime';

const STEP_MINUTES = 5;

export function ReadyTimeForm({ order, onDone }: { order: Order; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const { clock, DateTimePicker } = useServices();
  const { formatDay, formatTime } = useFormatters();
  const getUserName = useUserName();
  const getErrorMessage = useErrorMessage();
  const [changeOrder, { error }] = useChangeOrderMutation();
  const [readyAt, setReadyAt] = useState(() =>
    moment.max(moment(order.readyAt ?? order.startsAt), moment(clock.now())).toDate(),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const earlierTime = moment(readyAt).subtract(STEP_MINUTES, 'minutes').toDate();
  const laterTime = moment(readyAt).add(STEP_MINUTES, 'minutes').toDate();
  const isOutOfRange = toRequestError(error).field === 'readyAt';

  async function saveReadyTime(): Promise<void> {
    const result = await changeOrder({ orderId: order.id, action: 'ready-time', readyAt: readyAt.toISOString() });
    if (!result.error) {
      onDone();
    }
  }

  return (
    <>
      <Text color="textMuted">{t('dashboard.readyTime.message', { name: getUserName(order.customer) })}</Text>
      <Row>
        <IconButton
          icon="minus"
          variant="muted"
          label={t('dashboard.readyTime.earlier', { count: STEP_MINUTES })}
          isDisabled={earlierTime < clock.now()}
          onPress={() => setReadyAt(earlierTime)}
        />
        <Column isFlexible>
          <Text variant="display" align="center" aria-live="polite">
            {formatTime(readyAt, order.timeZone)}
          </Text>
          <Text variant="detail" color="textMuted" align="center">
            {formatDay(readyAt, order.timeZone)}
          </Text>
        </Column>
        <IconButton
          icon="plus"
          variant="muted"
          label={t('dashboard.readyTime.later', { count: STEP_MINUTES })}
          onPress={() => setReadyAt(laterTime)}
        />
      </Row>
      {error && <FieldError message={isOutOfRange ? t('dashboard.readyTime.outOfRange') : getErrorMessage(error)} />}
      <Column gap="sm">
        <Button
          label={t('dashboard.readyTime.choose')}
          icon="clock-outline"
          variant="secondary"
          onPress={() => setIsPickerOpen(true)}
        />
        <OfflineNote />
        <Button label={t('dashboard.readyTime.save')} onPress={saveReadyTime} requiresConnection />
      </Column>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t('dashboard.actions.readyTime')}
          initialValue={readyAt}
          timeZone={order.timeZone}
          onConfirm={pickedTime => {
            setIsPickerOpen(false);
            setReadyAt(findNearestOccurrence(pickedTime, readyAt, order.timeZone));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
