import { PAYMENT_METHODS } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldError } from '../../../components/FieldError';
import { FieldAnchor } from '../../../components/FormBody';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import type { ProfileForm } from '../hooks/useProfileForm';
import { AvatarField } from './AvatarField';

function ChefFields({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { field: paymentMethods } = useController({ control, name: 'paymentMethods' });
  return (
    <>
      <Column gap="xs">
        <Text variant="labelStrong">{t('profile.form.paymentMethods')}</Text>
        <ChipGroup
          options={PAYMENT_METHODS}
          selectedValues={paymentMethods.value ?? []}
          getLabel={method => t(`common.paymentMethods.${method}`)}
          onChange={paymentMethods.onChange}
        />
      </Column>
      <FormTextField
        control={control}
        name="bio"
        label={t('profile.form.bio')}
        placeholder={t('profile.form.bioPlaceholder')}
        isOptional
        multiline
      />
    </>
  );
}

export function ProfileFields({ form, wasChef }: { form: ProfileForm; wasChef: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, photoDraft } = form;
  const displayName = useWatch({ control, name: 'displayName' });
  const { field: isChef, fieldState: isChefState } = useController({ control, name: 'isChef' });

  return (
    <>
      <AvatarField displayName={displayName} photoDraft={photoDraft} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.form.displayName')}
        hint={t('profile.form.displayNameHint')}
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FieldAnchor ref={isChef.ref}>
        <RowGroup>
          <SwitchRow
            icon="chef-hat"
            label={t('profile.form.isChef')}
            description={t('profile.form.isChefDescription')}
            isOn={isChef.value}
            onChange={isChef.onChange}
          />
        </RowGroup>
      </FieldAnchor>
      <FieldError message={isChefState.error?.message} />
      {wasChef && !isChef.value && !isChefState.error && (
        <Notice tone="warning" icon="eye-off-outline" message={t('profile.form.stopCookingWarning')} />
      )}
      {isChef.value && <ChefFields control={control} />}
    </>
  );
}
