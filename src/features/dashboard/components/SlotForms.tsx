import { createMessageRequestSchema, DELAY_OPTIONS_MINUTES, type PickupSlot } from '@porchplate/contract';
import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { Column } from '../../../components/Layout';
import { OfflineNote } from '../../../components/OfflineNote';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSlotAction } from '../hooks/useSlotAction';

interface SlotFormProps {
  slot: PickupSlot;
  onDone(): void;
}

export function SlotDelayForm({ slot, onDone }: SlotFormProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const runSlotAction = useSlotAction(slot.orders);
  // One key for the life of the form, so that a retry after a lost response delays once.
  const [idempotencyKey] = useState(nanoid);
  const [errorMessage, setErrorMessage] = useState<string>();

  function delaySlot(delayMinutes: (typeof DELAY_OPTIONS_MINUTES)[number]): Promise<void> {
    return runSlotAction({ action: 'delay', slot, delayMinutes, idempotencyKey }).then(onDone, error =>
      setErrorMessage(getErrorMessage(error)),
    );
  }

  return (
    <>
      <Text color="textMuted">{t('dashboard.slot.delay.message')}</Text>
      <FieldError message={errorMessage} />
      <Column gap="sm">
        <OfflineNote />
        {DELAY_OPTIONS_MINUTES.map(minutes => (
          <Button
            key={minutes}
            label={t('dashboard.slot.delay.option', { count: minutes })}
            variant="tonal"
            onPress={() => delaySlot(minutes)}
            requiresConnection
          />
        ))}
      </Column>
    </>
  );
}

export function SlotMessageForm({ slot, onDone }: SlotFormProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const runSlotAction = useSlotAction(slot.orders);
  const [idempotencyKey] = useState(nanoid);
  const { control, handleSubmit, setError } = useSchemaForm(createMessageRequestSchema, { body: '' });

  const submit = handleSubmit(({ body }) =>
    runSlotAction({ action: 'message', slot, body, idempotencyKey }).then(onDone, error =>
      setError('body', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="body"
        label={t('dashboard.slot.compose.label')}
        placeholder={t('dashboard.slot.compose.placeholder')}
        hint={t('dashboard.slot.compose.hint')}
        multiline
      />
      <OfflineNote />
      <Button label={t('dashboard.slot.compose.send')} icon="send" onPress={submit} requiresConnection />
    </>
  );
}
