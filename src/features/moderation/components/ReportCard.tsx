import type { QueuedReport, ReportCategory } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import type { Tone } from '../../../theme';
import { ICON_BY_REPORT_CATEGORY } from '../../safety/reportCategoryIcons';
import { IconTile } from './IconTile';

const TONE_BY_CATEGORY: Record<ReportCategory, Tone> = {
  food_safety: 'danger',
  harassment: 'danger',
  not_received: 'warning',
  misleading: 'warning',
  inappropriate: 'warning',
  spam: 'neutral',
  other: 'neutral',
};

/** With onPress it is a row of the queue, and shortens the details. */
export function ReportCard({ report, onPress }: { report: QueuedReport; onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const getUserName = useUserName();
  const { formatAge } = useFormatters();
  const { category, targetType, details } = report;
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon={ICON_BY_REPORT_CATEGORY[category]} tone={TONE_BY_CATEGORY[category]} />
        <Column isFlexible>
          <Text variant="heading">{t(`safety.report.categories.${category}.name`)}</Text>
          <Text variant="detail" color="textMuted">
            {t(`moderation.reports.subjects.${targetType}`, { name: getUserName(report.reportedUser) })}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-right" size={22} color="textMuted" />}
      </Row>
      {details !== '' && <Text numberOfLines={onPress && 2}>{details}</Text>}
      <Text variant="caption" color="textMuted">
        {t('moderation.reports.source', { name: getUserName(report.reporter), age: formatAge(report.createdAt) })}
      </Text>
    </Card>
  );
}
