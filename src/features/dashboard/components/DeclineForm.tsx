import { LIMITS, createTextSchema, type Order } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useChangeOrderMutation } from '../../../api/orders';
import { Button } from '../../../components/Button';
import { OfflineNote } from '../../../components/OfflineNote';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useUserName } from '../../../hooks/useUserName';

const declineFormSchema = z.object({ reason: createTextSchema(0, LIMITS.reasonMaxLength) });

export function DeclineForm({ order, onDone }: { order: Order; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const getUserName = useUserName();
  const getErrorMessage = useErrorMessage();
  const [changeOrder] = useChangeOrderMutation();
  const { control, handleSubmit, setError } = useSchemaForm(declineFormSchema, { reason: '' });

  const submit = handleSubmit(async ({ reason }) => {
    const { error } = await changeOrder({ orderId: order.id, action: 'decline', reason: reason || undefined });
    if (error) {
      setError('reason', { message: getErrorMessage(error) });
    } else {
      onDone();
    }
  });

  return (
    <>
      <Text color="textMuted">{t('dashboard.decline.message', { name: getUserName(order.customer) })}</Text>
      <FormTextField
        control={control}
        name="reason"
        label={t('dashboard.decline.reasonLabel')}
        placeholder={t('dashboard.decline.reasonPlaceholder')}
        isOptional
        multiline
      />
      <OfflineNote />
      <Button label={t('dashboard.decline.confirm')} variant="danger" onPress={submit} requiresConnection />
    </>
  );
}
