import type { VerificationRequest } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList, type PagedQuery } from '../../../components/PagedList';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { RADIUS } from '../../../theme';
import { VerificationCard } from './VerificationCard';

export function VerificationQueue({ query }: { query: PagedQuery<VerificationRequest> }): ReactElement {
  const { t } = useTranslation();
  const hint = (
    <Text variant="detail" color="textMuted">
      {t('moderation.verifications.hint')}
    </Text>
  );
  return (
    <PagedList
      query={query}
      header={query.currentData?.pages[0]?.items.length ? hint : undefined}
      getKey={request => request.pickupPointId}
      renderItem={({ item }) => <VerificationCard key={item.pickupPointId} request={item} />}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={480} radius={RADIUS.card} />
        </Skeleton>
      }
      empty={
        <EmptyState
          illustration="pin"
          title={t('moderation.verifications.empty.title')}
          message={t('moderation.verifications.empty.message')}
          action={{ label: t('moderation.refresh'), onPress: query.refetch }}
        />
      }
    />
  );
}
