import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

function describeIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || String(issue.input).trim() === '') {
    return t('common.validation.required');
  }
  if (issue.code === 'too_small') {
    return t(issue.origin === 'string' ? 'common.validation.tooShort' : 'common.validation.tooSmall', {
      count: Number(issue.minimum),
    });
  }
  if (issue.code === 'too_big') {
    return t(issue.origin === 'string' ? 'common.validation.tooLong' : 'common.validation.tooBig', {
      count: Number(issue.maximum),
    });
  }
  return t(
    issue.code === 'invalid_format' && issue.format === 'email'
      ? 'common.validation.email'
      : 'common.validation.invalid',
  );
}

/** A form that validates with a schema of the contract, and words its errors in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: issue => describeIssue(t, issue) }),
  });
}
