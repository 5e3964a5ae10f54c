import { isReadyTimeEditable, isTransitionAllowed, type OrderStatus, type PickupSlot } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Confirm';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { SPACING } from '../../../theme';
import { useSlotAction } from '../hooks/useSlotAction';
import { SlotDelayForm, SlotMessageForm } from './SlotForms';

/** Actions on every accepted order of a pickup slot. */
export function SlotActions({ slot }: { slot: PickupSlot }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const runSlotAction = useSlotAction(slot.orders);
  const [openSheet, setOpenSheet] = useState<'menu' | 'delay' | 'message' | null>(null);

  const countOrdersAllowing = (status: OrderStatus): number =>
    slot.orders.filter(order => isTransitionAllowed(order.status, status, 'chef')).length;
  const canPrepare = countOrdersAllowing('preparing') > 0;
  const readyCount = countOrdersAllowing('ready');
  const closeSheet = (): void => setOpenSheet(null);

  async function markAllReady(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('dashboard.slot.confirmReady.title', { count: readyCount }),
      message: t('dashboard.slot.confirmReady.message'),
      confirmLabel: t('dashboard.slot.confirmReady.confirm'),
    });
    if (isConfirmed) {
      await runSlotAction({ action: 'ready', slot }).catch(showError);
    }
  }

  const buttonProps = { variant: 'tonal', size: 'small', requiresConnection: true, style: styles.button } as const;
  return (
    <Row isWrapping>
      {canPrepare && (
        <Button
          {...buttonProps}
          label={t('dashboard.slot.prepare')}
          onPress={() => runSlotAction({ action: 'prepare', slot }).catch(showError)}
        />
      )}
      {readyCount > 0 && <Button {...buttonProps} label={t('dashboard.slot.ready')} onPress={markAllReady} />}
      {slot.orders.some(order => isReadyTimeEditable(order.status)) ? (
        <IconButton
          icon="dots-horizontal"
          variant="muted"
          label={t('dashboard.slot.menu')}
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('menu')}
        />
      ) : (
        <Button
          {...buttonProps}
          icon="message-text-outline"
          label={t('dashboard.slot.message')}
          onPress={() => setOpenSheet('message')}
        />
      )}
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={t('dashboard.slot.menu')}
        onClose={closeSheet}
        actions={[
          { icon: 'clock-alert-outline', label: t('dashboard.slot.late'), onPress: () => setOpenSheet('delay') },
          { icon: 'message-text-outline', label: t('dashboard.slot.message'), onPress: () => setOpenSheet('message') },
        ]}
      />
      <Sheet isOpen={openSheet === 'delay'} title={t('dashboard.slot.late')} onClose={closeSheet}>
        <SlotDelayForm slot={slot} onDone={closeSheet} />
      </Sheet>
      <Sheet isOpen={openSheet === 'message'} title={t('dashboard.slot.message')} onClose={closeSheet}>
        <SlotMessageForm slot={slot} onDone={closeSheet} />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.sm } });
