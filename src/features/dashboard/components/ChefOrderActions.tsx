import { isReadyTimeEditable, isTransitionAllowed, type Order, type OrderStatus } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChangeOrderMutation } from '../../../api/orders';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useWaitForRefetch } from '../../../hooks/useWaitForRefetch';
import { DeclineForm } from './DeclineForm';
import { ReadyTimeForm } from './ReadyTimeForm';

const SINGLE_TAP_STEPS = [
  { status: 'accepted', action: 'accept' },
  { status: 'preparing', action: 'prepare' },
  { status: 'ready', action: 'ready' },
] as const;

interface ChefOrderActionsProps {
  order: Order;
  size?: 'large' | 'small';
}

/** The buttons that the transition table allows the chef for the order's status. */
export function ChefOrderActions({ order, size = 'small' }: ChefOrderActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const waitForRefetch = useWaitForRefetch();
  const [changeOrder] = useChangeOrderMutation();
  const [openSheet, setOpenSheet] = useState<'decline' | 'readyTime' | null>(null);

  const canChangeTo = (status: OrderStatus): boolean => isTransitionAllowed(order.status, status, 'chef');
  const nextStep = SINGLE_TAP_STEPS.find(step => canChangeTo(step.status));
  const buttonProps = { size, requiresConnection: true, style: styles.button };
  const closeSheet = (): void => setOpenSheet(null);

  if (!nextStep && !canChangeTo('handed_over')) {
    return null;
  }
  return (
    <Row align="stretch" isWrapping>
      {canChangeTo('declined') && (
        <Button
          {...buttonProps}
          label={t('dashboard.actions.decline')}
          variant="secondary"
          onPress={() => setOpenSheet('decline')}
        />
      )}
      {isReadyTimeEditable(order.status) && (
        <Button
          {...buttonProps}
          label={t('dashboard.actions.readyTime')}
          variant="secondary"
          onPress={() => setOpenSheet('readyTime')}
        />
      )}
      {nextStep ? (
        <Button
          {...buttonProps}
          label={t(`dashboard.actions.${nextStep.action}`)}
          onPress={() =>
            changeOrder({ orderId: order.id, action: nextStep.action }).unwrap().then(waitForRefetch, showError)
          }
        />
      ) : (
        <Button
          {...buttonProps}
          label={t('dashboard.actions.handOver')}
          icon="camera-outline"
          onPress={() => navigation.navigate('Handoff', { orderId: order.id })}
        />
      )}
      <Sheet isOpen={openSheet === 'decline'} title={t('dashboard.decline.title')} onClose={closeSheet}>
        <DeclineForm order={order} onDone={closeSheet} />
      </Sheet>
      <Sheet isOpen={openSheet === 'readyTime'} title={t('dashboard.readyTime.title')} onClose={closeSheet}>
        <ReadyTimeForm order={order} onDone={closeSheet} />
      </Sheet>
    </Row>
  );
}

// Two buttons share a line equally, and stack when a label needs more than its half.
const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' } });
