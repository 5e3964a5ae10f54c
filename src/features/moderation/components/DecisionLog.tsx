import type { ModerationAction, ModerationDecision } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListDecisionsInfiniteQuery } from '../../../api/moderation';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { PagedList } from '../../../components/PagedList';
import { Text } from '../../../components/Text';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import type { Tone } from '../../../theme';
import { useDecisionText } from '../hooks/useDecisionText';
import { IconTile } from './IconTile';

const APPEARANCE_BY_ACTION: Record<ModerationAction, { icon: IconName; tone: Tone }> = {
  approve_verification: { icon: 'map-marker-check-outline', tone: 'success' },
  reject_verification: { icon: 'map-marker-remove-outline', tone: 'warning' },
  grant_badge: { icon: 'medal-outline', tone: 'primary' },
  withdraw_badge: { icon: 'medal-outline', tone: 'neutral' },
  dismiss: { icon: 'flag-off-outline', tone: 'neutral' },
  remove_listing: { icon: 'food-off-outline', tone: 'danger' },
  remove_rating: { icon: 'star-off-outline', tone: 'danger' },
  suspend_user: { icon: 'account-cancel-outline', tone: 'danger' },
};

function DecisionCard({ decision }: { decision: ModerationDecision }): ReactElement {
  const moderatorName = useUserName()(decision.moderator);
  const text = useDecisionText()(decision);
  const { formatDayAndTime } = useFormatters();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile {...APPEARANCE_BY_ACTION[decision.action]} />
        <Column isFlexible gap="xs">
          <Text variant="bodyStrong">{text}</Text>
          {decision.reason !== null && <Text variant="detail">{decision.reason}</Text>}
          <Text variant="caption" color="textMuted">
            {`${moderatorName} · ${formatDayAndTime(decision.createdAt)}`}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function DecisionLog(): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useListDecisionsInfiniteQuery()}
      getKey={decision => decision.id}
      renderItem={({ item }) => <DecisionCard decision={item} />}
      empty={
        <EmptyState
          illustration="calendar"
          title={t('moderation.decisions.empty.title')}
          message={t('moderation.decisions.empty.message')}
        />
      }
    />
  );
}
