import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateReportMutation } from '../../../api/reports';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, ScreenBody, ScreenFooter } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import type { ScreenProps } from '../../../navigation/types';
import { ReportForm } from '../components/ReportForm';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const [createReport, { isSuccess }] = useCreateReportMutation();
  const showError = useErrorToast();
  const header = <StackHeader title={t(`safety.report.titles.${route.params.targetType}`)} />;

  if (isSuccess) {
    return (
      <Screen header={header}>
        <ScreenBody>
          <EmptyState
            illustration="shield"
            title={t('safety.report.sent.title')}
            message={t('safety.report.sent.message')}
          />
        </ScreenBody>
        <ScreenFooter>
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </ScreenFooter>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ReportForm target={route.params} onSubmit={report => createReport(report).unwrap().catch(showError)} />
    </Screen>
  );
}
