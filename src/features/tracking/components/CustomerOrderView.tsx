import { AWAITING_HANDOFF_STATUSES, type Order } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useNow } from '../../../hooks/useNow';
import { usePermission } from '../../../hooks/usePermission';
import { OwnShareControl } from '../../shares/components/OwnShareControl';
import { ReceivedShareNotice } from '../../shares/components/ReceivedShareNotice';
import { useCustomerHeadline } from '../hooks/useCustomerHeadline';
import { useTrip } from '../hooks/useTrip';
import { ArrivalGuide } from './ArrivalGuide';
import { CustomerNotices } from './CustomerNotices';
import { LocationNotice } from './LocationNotice';
import { OrderLayout } from './OrderLayout';
import { OutcomeActions } from './OutcomeActions';
import { RouteSteps } from './RouteSteps';
import { TripActions } from './TripActions';

const CLOCK_INTERVAL_MS = 10_000;

export function CustomerOrderView({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const permission = usePermission('location');
  const trip = useTrip(order, permission.status === 'granted');
  const headline = useCustomerHeadline(order, trip, now);
  const isAwaitingHandoff = AWAITING_HANDOFF_STATUSES.includes(order.status);
  const instructions = trip.destination && !trip.isAtDestination && order.pickupLocation?.instructions;

  function renderActions(): ReactElement | null {
    if (order.status === 'requested') {
      return null;
    }
    return isAwaitingHandoff ? <TripActions order={order} trip={trip} /> : <OutcomeActions order={order} />;
  }

  const notices = (
    <>
      <CustomerNotices order={order} trip={trip} now={now} />
      {trip.isAtDestination && <ArrivalGuide order={order} />}
      {trip.destination && (
        <LocationNotice
          status={permission.status}
          isPositionUnavailable={trip.isPositionUnavailable}
          onRequest={permission.request}
        />
      )}
    </>
  );

  return (
    <OrderLayout
      order={order}
      role="customer"
      headline={headline}
      trip={trip}
      notices={notices}
      actions={renderActions()}
    >
      {isAwaitingHandoff && <OwnShareControl order={order} role="customer" permission={permission} />}
      {isAwaitingHandoff && <ReceivedShareNotice order={order} sharer={order.chef} />}
      {trip.route && trip.position && <RouteSteps route={trip.route} position={trip.position} />}
      {instructions ? (
        <Notice tone="neutral" icon="door" title={t('tracking.instructions')} message={instructions} />
      ) : null}
      {order.ratingStars !== null && (
        <Notice tone="primary" icon="star" message={t('tracking.rating', { count: order.ratingStars })} />
      )}
    </OrderLayout>
  );
}
