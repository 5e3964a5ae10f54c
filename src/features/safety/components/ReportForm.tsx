import {
  createReportRequestSchema,
  REPORT_CATEGORIES_BY_TARGET_TYPE,
  type CreateReportRequest,
  type ReportCategory,
  type ReportTargetType,
} from '@porchplate/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetOrderQuery } from '../../../api/orders';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ScreenBody, ScreenFooter } from '../../../components/Screen';
import { RowGroup } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { ICON_BY_REPORT_CATEGORY } from '../reportCategoryIcons';

const URGENT_CATEGORIES: ReportCategory[] = ['food_safety', 'harassment'];
const CHEF_ORDER_CATEGORIES: ReportCategory[] = ['harassment', 'other'];

interface ReportTarget {
  targetType: ReportTargetType;
  targetId: string;
}

function useCategories({ targetType, targetId }: ReportTarget): ReportCategory[] {
  const viewer = useCurrentUser();
  const { currentData: order } = useGetOrderQuery(targetType === 'order' ? targetId : skipToken);
  return order?.chef.id === viewer.id ? CHEF_ORDER_CATEGORIES : REPORT_CATEGORIES_BY_TARGET_TYPE[targetType];
}

interface ReportFormProps {
  target: ReportTarget;
  onSubmit(report: CreateReportRequest): Promise<unknown>;
}

export function ReportForm({ target, onSubmit }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const categories = useCategories(target);
  const form = useSchemaForm(createReportRequestSchema, { ...target, details: '' });
  const { field: category, fieldState } = useController({ control: form.control, name: 'category' });
  const isChatShared = target.targetType === 'order' || target.targetType === 'message';
  useDiscardGuard(Boolean(form.formState.dirtyFields.details));

  return (
    <>
      <ScreenBody>
        <Column gap="xs">
          <Text variant="title" role="heading">
            {t('safety.report.question')}
          </Text>
          <Text variant="detail" color="textMuted">
            {t('safety.report.privacy')}
            {isChatShared && ` ${t('safety.report.evidence')}`}
          </Text>
        </Column>
        <RowGroup>
          {categories.map(option => (
            <ListRow
              key={option}
              icon={ICON_BY_REPORT_CATEGORY[option]}
              label={t(`safety.report.categories.${option}.name`)}
              description={t(`safety.report.categories.${option}.description`)}
              isSelected={option === category.value}
              onPress={() => category.onChange(option)}
            />
          ))}
        </RowGroup>
        {URGENT_CATEGORIES.includes(category.value) && (
          <Notice tone="danger" icon="phone-alert-outline" message={t('safety.report.emergency')} />
        )}
        <FormTextField
          control={form.control}
          name="details"
          label={t('safety.report.details.label')}
          placeholder={t('safety.report.details.placeholder')}
          isOptional
          multiline
        />
      </ScreenBody>
      <ScreenFooter>
        <FieldError message={fieldState.error && t('safety.report.categoryRequired')} />
        <Button label={t('safety.report.submit')} onPress={form.handleSubmit(onSubmit)} requiresConnection />
      </ScreenFooter>
    </>
  );
}
