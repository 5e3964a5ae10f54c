import { isCancellationReasonRequired, reasonSchema, type Order, type OrderRole } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useChangeOrderMutation } from '../../../api/orders';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { OfflineNote } from '../../../components/OfflineNote';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useUserName } from '../../../hooks/useUserName';
import { getOtherParty } from '../../orders/orderParties';

const cancellationFormSchema = z.object({ reason: reasonSchema });

const SUGGESTED_REASONS_BY_ROLE = {
  customer: ['plansChanged', 'cannotMakeIt', 'mistake'],
  chef: ['ranOut', 'cannotCook'],
} as const;

interface CancelOrderSheetProps {
  order: Order;
  role: OrderRole;
  isOpen: boolean;
  onClose(): void;
}

/** The form outlives the sheet, so closing it keeps a typed reason. */
export function CancelOrderSheet({ order, role, isOpen, onClose }: CancelOrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const name = useUserName()(getOtherParty(order, role));
  const form = useSchemaForm(cancellationFormSchema, { reason: '' });
  const [changeOrder] = useChangeOrderMutation();
  const showError = useErrorToast();
  const isReasonRequired = isCancellationReasonRequired(order.status);

  const cancelOrder = (fields?: { reason: string }): Promise<void> =>
    changeOrder({ orderId: order.id, action: 'cancel', ...fields })
      .unwrap()
      .then(onClose, showError);

  const footer = (
    <>
      <Button
        variant="danger"
        label={t('tracking.cancel.confirm')}
        onPress={isReasonRequired ? form.handleSubmit(cancelOrder) : cancelOrder}
        requiresConnection
      />
      {!isReasonRequired && <Button variant="secondary" label={t('tracking.cancel.keep')} onPress={onClose} />}
      <OfflineNote />
    </>
  );

  return (
    <Sheet isOpen={isOpen} title={t('tracking.cancel.title')} onClose={onClose} footer={footer}>
      <Text color="textMuted">
        {t(isReasonRequired ? 'tracking.cancel.reasonMessage' : 'tracking.cancel.requestMessage', { name })}
      </Text>
      {isReasonRequired && (
        <>
          <FormTextField control={form.control} name="reason" label={t('tracking.cancel.reason')} multiline />
          <ChipRow>
            {SUGGESTED_REASONS_BY_ROLE[role].map(key => {
              const reason = t(`tracking.cancel.suggestions.${key}`);
              return (
                <Chip
                  key={key}
                  label={reason}
                  onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
                />
              );
            })}
          </ChipRow>
        </>
      )}
    </Sheet>
  );
}
