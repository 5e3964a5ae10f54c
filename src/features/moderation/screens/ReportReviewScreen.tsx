import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetReportDetailQuery } from '../../../api/moderation';
import { toRequestError } from '../../../api/requestError';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Screen, ScreenBody, ScreenFooter } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { RowListSkeleton } from '../../../components/Skeleton';
import type { ScreenProps } from '../../../navigation/types';
import { ReportCard } from '../components/ReportCard';
import { ReportEvidence } from '../components/ReportEvidence';
import { ResolutionSheet } from '../components/ResolutionSheet';

export function ReportReviewScreen({ navigation, route }: ScreenProps<'ReportReview'>): ReactElement {
  const { t } = useTranslation();
  const { currentData: report, error, refetch } = useGetReportDetailQuery(route.params.reportId);
  const [isDeciding, setIsDeciding] = useState(false);
  const header = <StackHeader title={t('moderation.review.title')} />;

  if (toRequestError(error).code === 'already_decided') {
    return (
      <Screen header={header}>
        <ScreenBody>
          <EmptyState
            illustration="shield"
            title={t('moderation.review.decided.title')}
            message={t('moderation.review.decided.message')}
            action={{ label: t('moderation.review.backToQueue'), onPress: () => navigation.goBack() }}
          />
        </ScreenBody>
      </Screen>
    );
  }
  if (!report) {
    return (
      <Screen header={header}>
        <ScreenBody>
          {error ? <ErrorState error={error} onRetry={refetch} /> : <RowListSkeleton rowCount={3} />}
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ScreenBody onRefresh={refetch}>
        <ReportCard report={report} />
        <ReportEvidence report={report} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          icon="gavel"
          label={t('moderation.review.decide')}
          onPress={() => setIsDeciding(true)}
          requiresConnection
        />
      </ScreenFooter>
      <ResolutionSheet
        report={report}
        isOpen={isDeciding}
        onResolved={() => navigation.goBack()}
        onClose={() => setIsDeciding(false)}
      />
    </Screen>
  );
}
