import {
  rejectVerificationRequestSchema,
  type RejectVerificationRequest,
  type UserSummary,
} from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { OfflineNote } from '../../../components/OfflineNote';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useUserName } from '../../../hooks/useUserName';

const SUGGESTION_KEYS = ['unclear', 'mismatch', 'missing'] as const;

interface RejectionSheetProps {
  chef: UserSummary;
  isOpen: boolean;
  onSubmit(rejection: RejectVerificationRequest): Promise<void>;
  onClose(): void;
}

/** The form outlives the sheet, so closing it keeps a typed reason. */
export function RejectionSheet({ chef, isOpen, onSubmit, onClose }: RejectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const name = useUserName()(chef);
  const form = useSchemaForm(rejectVerificationRequestSchema, { reason: '' });
  const suggestions = SUGGESTION_KEYS.map(key => t(`moderation.verifications.rejection.suggestions.${key}`));

  const footer = (
    <>
      <OfflineNote />
      <Button
        variant="danger"
        label={t('moderation.verifications.rejection.confirm')}
        onPress={form.handleSubmit(onSubmit)}
        requiresConnection
      />
    </>
  );

  return (
    <Sheet isOpen={isOpen} title={t('moderation.verifications.rejection.title')} onClose={onClose} footer={footer}>
      <Text color="textMuted">{t('moderation.verifications.rejection.message', { name })}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('moderation.verifications.rejection.reason')}
        multiline
      />
      <ChipRow>
        {suggestions.map(reason => (
          <Chip key={reason} label={reason} onPress={() => form.setValue('reason', reason, { shouldValidate: true })} />
        ))}
      </ChipRow>
    </Sheet>
  );
}
