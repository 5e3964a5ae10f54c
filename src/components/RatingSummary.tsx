import type { UserSummary } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/useFormatters';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function RatingSummary({ rating }: Pick<UserSummary, 'rating'>): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (!rating) {
    return null;
  }
  const average = formatNumber(rating.average, 1);
  return (
    <Row gap="xs" accessible aria-label={t('common.rating.label', { average, count: rating.count })}>
      <Icon name="star" size={16} color="star" />
      <Text variant="detail" color="textMuted">{`${average} (${rating.count})`}</Text>
    </Row>
  );
}
