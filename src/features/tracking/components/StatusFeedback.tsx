import type { OrderStatus } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStatusChange } from '../hooks/useStatusChange';
import { Celebration } from './Celebration';

/** Announces each status change, and celebrates the completion. */
export function StatusFeedback({ status }: { status: OrderStatus }): ReactElement | null {
  const { t } = useTranslation();
  const [isCelebrating, setIsCelebrating] = useState(false);

  useStatusChange(status, newStatus => {
    AccessibilityInfo.announceForAccessibility(
      t('tracking.announcement', { status: t(`common.orderStatus.${newStatus}`) }),
    );
    setIsCelebrating(newStatus === 'completed');
  });

  return isCelebrating ? (
    <Celebration
      illustration="celebration"
      title={t('tracking.celebration.completed')}
      onEnd={() => setIsCelebrating(false)}
    />
  ) : null;
}
