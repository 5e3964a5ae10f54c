import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../../components/ErrorState';
import { Screen, ScreenBody } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useNotificationPrompt } from '../../../hooks/useNotificationPrompt';
import { useOrder } from '../../../hooks/useOrder';
import type { ScreenProps } from '../../../navigation/types';
import { Celebration } from '../components/Celebration';
import { ChefOrderView } from '../components/ChefOrderView';
import { CustomerOrderView } from '../components/CustomerOrderView';
import { OrderSkeleton } from '../components/OrderSkeleton';
import { StatusFeedback } from '../components/StatusFeedback';
import { getOrderRole } from '../../orders/orderParties';

export function OrderScreen({ route, navigation }: ScreenProps<'Order'>): ReactElement {
  const { t } = useTranslation();
  const { orderId, isJustCreated } = route.params;
  const { order, error, refetch } = useOrder(orderId);
  const user = useCurrentUser();
  const promptForNotifications = useNotificationPrompt();
  const OrderView = order && getOrderRole(order, user.id) === 'chef' ? ChefOrderView : CustomerOrderView;

  function endCreationCelebration(): void {
    navigation.setParams({ isJustCreated: false });
    promptForNotifications();
  }

  return (
    <>
      {order && (
        <Fragment key={orderId}>
          <OrderView order={order} />
          <StatusFeedback status={order.status} />
        </Fragment>
      )}
      {!order && !error && <OrderSkeleton />}
      {!order && error && (
        <Screen header={<StackHeader title={t('tracking.screenTitle')} />}>
          <ScreenBody>
            <ErrorState error={error} onRetry={refetch} />
          </ScreenBody>
        </Screen>
      )}
      {isJustCreated && (
        <Celebration illustration="pot" title={t('tracking.celebration.placed')} onEnd={endCreationCelebration} />
      )}
    </>
  );
}
