import type { QueuedReport } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList, type PagedQuery } from '../../../components/PagedList';
import { ReportCard } from './ReportCard';

export function ReportQueue({ query }: { query: PagedQuery<QueuedReport> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={query}
      getKey={report => report.id}
      renderItem={({ item }) => (
        <ReportCard report={item} onPress={() => navigation.navigate('ReportReview', { reportId: item.id })} />
      )}
      empty={
        <EmptyState
          illustration="shield"
          title={t('moderation.reports.empty.title')}
          message={t('moderation.reports.empty.message')}
          action={{ label: t('moderation.refresh'), onPress: query.refetch }}
        />
      }
    />
  );
}
