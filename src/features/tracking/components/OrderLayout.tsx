import { isTransitionAllowed, OPEN_ORDER_STATUSES, type Order, type OrderRole } from '@porchplate/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Layout';
import { Screen, ScreenBody, ScreenFooter } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import type { Headline } from '../hooks/useStatusHeadline';
import type { Trip } from '../hooks/useTrip';
import { CancelOrderSheet } from './CancelOrderSheet';
import { MapSheetLayout } from './MapSheetLayout';
import { OrderHeadline } from './OrderHeadline';
import { OrderHero } from './OrderHero';
import { OrderMap } from './OrderMap';
import { OrderMenu } from './OrderMenu';
import { OrderSummary } from './OrderSummary';
import { OrderTimeline } from './OrderTimeline';
import { PartyRow } from './PartyRow';
import { TravelModeSwitch } from './TravelModeSwitch';

interface OrderLayoutProps {
  order: Order;
  role: OrderRole;
  headline: Headline;
  trip?: Trip;
  /** What needs attention, above the other party's row. */
  notices: ReactNode;
  /** The main actions. Null leaves the footer to the cancel button. */
  actions: ReactElement | null;
  children: ReactNode;
}

/** What both parties' views share. An open order lies over its map, and one with no pickup ahead is a plain page. */
export function OrderLayout({
  order,
  role,
  headline,
  trip,
  notices,
  actions,
  children,
}: OrderLayoutProps): ReactElement {
  const { t } = useTranslation();
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const isOpen = OPEN_ORDER_STATUSES.includes(order.status);
  const centre = isOpen ? (order.pickupLocation ?? order.approximateLocation) : null;
  const openCancelSheet = isTransitionAllowed(order.status, 'cancelled', role)
    ? (): void => setIsCancelSheetOpen(true)
    : undefined;

  const cancelButton = openCancelSheet && (
    <Button
      variant={actions ? 'plainDanger' : 'secondary'}
      label={t('tracking.cancel.action')}
      onPress={openCancelSheet}
      requiresConnection
    />
  );
  const footer = actions ?? cancelButton;
  const menu = <OrderMenu order={order} role={role} isFloating={centre !== null} onCancel={openCancelSheet} />;
  // At the pickup point the arrival guide shows the code.
  const pickupCode = isOpen && !trip?.isAtDestination ? order.pickupCode : undefined;
  const progress = (
    <>
      <OrderHeadline headline={headline} pickupCode={pickupCode} />
      <OrderTimeline status={order.status} />
    </>
  );
  const details = (
    <>
      <PartyRow order={order} role={role} />
      {children}
      <Divider />
      <OrderSummary order={order} role={role} />
      {actions && cancelButton}
    </>
  );

  return (
    <>
      {centre ? (
        <MapSheetLayout
          renderMap={insets => <OrderMap order={order} role={role} centre={centre} trip={trip} insets={insets} />}
          controls={
            <>
              {trip?.position && !trip.isAtDestination && <TravelModeSwitch trip={trip} />}
              {menu}
            </>
          }
          footer={footer}
        >
          {progress}
          {notices}
          {details}
        </MapSheetLayout>
      ) : (
        <Screen header={<StackHeader title={t('tracking.screenTitle')}>{menu}</StackHeader>}>
          <ScreenBody>
            {isOpen ? <Card>{progress}</Card> : <OrderHero order={order} headline={headline} />}
            {notices}
            <Card>
              {!isOpen && <OrderTimeline status={order.status} />}
              {details}
            </Card>
          </ScreenBody>
          {footer && <ScreenFooter>{footer}</ScreenFooter>}
        </Screen>
      )}
      <CancelOrderSheet
        order={order}
        role={role}
        isOpen={isCancelSheetOpen}
        onClose={() => setIsCancelSheetOpen(false)}
      />
    </>
  );
}
