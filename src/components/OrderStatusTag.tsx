import type { OrderStatus } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../theme';
import { Tag } from './Tag';

const TONE_BY_STATUS: Record<OrderStatus, Tone> = {
  requested: 'info',
  accepted: 'primary',
  preparing: 'warning',
  ready: 'success',
  handed_over: 'success',
  completed: 'neutral',
  declined: 'danger',
  cancelled: 'neutral',
  no_show: 'danger',
};

export function OrderStatusTag({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`common.orderStatus.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
