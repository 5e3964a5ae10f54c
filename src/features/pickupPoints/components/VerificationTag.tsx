import type { VerificationStatus } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import { Tag } from '../../../components/Tag';
import type { Tone } from '../../../theme';

const APPEARANCE_BY_STATUS: Record<VerificationStatus, { icon: IconName; tone: Tone }> = {
  none: { icon: 'map-marker-question-outline', tone: 'neutral' },
  pending: { icon: 'clock-outline', tone: 'warning' },
  verified: { icon: 'map-marker-check', tone: 'info' },
  rejected: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function VerificationTag({ status }: { status: VerificationStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`pickupPoints.verification.${status}.name`)} {...APPEARANCE_BY_STATUS[status]} />;
}
