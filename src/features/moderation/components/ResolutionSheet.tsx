import { createTextSchema, LIMITS, reportResolutionSchema, type ReportDetail } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useResolveReportMutation } from '../../../api/moderation';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { ListRow } from '../../../components/ListRow';
import { OfflineNote } from '../../../components/OfflineNote';
import { Sheet } from '../../../components/Sheet';
import { FormTextField } from '../../../components/TextField';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useUserName } from '../../../hooks/useUserName';
import { SCREEN_MARGIN } from '../../../theme';
import { useDecisionToast } from '../hooks/useDecisionText';

const resolutionFormSchema = z.object({
  resolution: reportResolutionSchema,
  reason: createTextSchema(0, LIMITS.reasonMaxLength),
});

interface ResolutionSheetProps {
  report: ReportDetail;
  isOpen: boolean;
  onResolved(): void;
  onClose(): void;
}

/** The form outlives the sheet, so a second look at the evidence keeps a typed note. */
export function ResolutionSheet({ report, isOpen, onResolved, onClose }: ResolutionSheetProps): ReactElement {
  const { t } = useTranslation();
  const name = useUserName()(report.reportedUser);
  const showDecision = useDecisionToast();
  const showError = useErrorToast();
  const [resolveReport] = useResolveReportMutation();
  const form = useSchemaForm(resolutionFormSchema, { reason: '' });
  const { field: selection, fieldState } = useController({ control: form.control, name: 'resolution' });

  const sendResolution = form.handleSubmit(({ resolution, reason }) =>
    resolveReport({ reportId: report.id, resolution, reason: reason || undefined })
      .unwrap()
      .then(() => {
        showDecision({ action: resolution, subject: report.reportedUser });
        onClose();
        onResolved();
      }, showError),
  );

  const footer = (
    <>
      <FieldError message={fieldState.error && t('moderation.review.resolutionRequired')} />
      <OfflineNote />
      <Button
        variant={selection.value && selection.value !== 'dismiss' ? 'danger' : 'primary'}
        label={
          selection.value
            ? t(`moderation.review.resolutions.${selection.value}.name`, { name })
            : t('moderation.review.confirm')
        }
        onPress={sendResolution}
        requiresConnection
      />
    </>
  );

  return (
    <Sheet isOpen={isOpen} title={t('moderation.review.decisionTitle')} onClose={onClose} footer={footer}>
      <View style={styles.rows}>
        {report.resolutions.map(resolution => (
          <ListRow
            key={resolution}
            label={t(`moderation.review.resolutions.${resolution}.name`, { name })}
            description={t(`moderation.review.resolutions.${resolution}.effect`)}
            isSelected={resolution === selection.value}
            onPress={() => selection.onChange(resolution)}
          />
        ))}
      </View>
      <FormTextField control={form.control} name="reason" label={t('moderation.review.note')} isOptional multiline />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SCREEN_MARGIN } });
