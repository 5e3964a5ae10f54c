import { AWAITING_HANDOFF_STATUSES, type PickupSlot } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { SlotActions } from './SlotActions';

interface SlotHeaderProps {
  slot: PickupSlot;
  /** The dashboard's calendar day. A slot that starts on another day names it. */
  date: string;
  /** Leaves out the totals and actions, which apply to orders that a search hides. */
  isCompact: boolean;
}

export function SlotHeader({ slot, date, isCompact }: SlotHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange, formatWindow } = useFormatters();
  const formatTitle = slot.startsAt.startsWith(date) ? formatTimeRange : formatWindow;
  const requestCount = slot.orders.filter(order => order.status === 'requested').length;
  const awaitingCount = slot.orders.filter(order => AWAITING_HANDOFF_STATUSES.includes(order.status)).length;

  return (
    <Column gap="md">
      <Row justify="space-between" isWrapping>
        <Text variant="heading" role="heading">
          {formatTitle(slot, slot.timeZone)}
        </Text>
        <Text variant="detail" color="textMuted">
          {slot.pickupLabel}
        </Text>
      </Row>
      {!isCompact && slot.portionTotals.length > 0 && (
        <Row isWrapping>
          {slot.portionTotals.map(({ listingId, listingName, portionCount }) => (
            <Tag key={listingId} label={`${portionCount}× ${listingName}`} />
          ))}
          {requestCount > 0 && <Tag tone="info" label={t('dashboard.slot.unanswered', { count: requestCount })} />}
        </Row>
      )}
      {!isCompact && awaitingCount > 1 && <SlotActions slot={slot} />}
    </Column>
  );
}
