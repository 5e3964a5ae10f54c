import { createPickupPointRequestSchema, precisionModeSchema, type PickupPoint } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import { useRef, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreatePickupPointMutation, useUpdatePickupPointMutation } from '../../../api/pickupPoints';
import { toRequestError } from '../../../api/requestError';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Confirm';
import { FieldAnchor, FormBody, type FieldAnchorHandle } from '../../../components/FormBody';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/Screen';
import { RowGroup, Section } from '../../../components/Section';
import { FormTextField } from '../../../components/TextField';
import { useToast } from '../../../components/Toast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { usePinPicker } from '../hooks/usePinPicker';
import { PinField } from './PinField';
import { RevokeButton } from './RevokeButton';
import { VerificationSection } from './VerificationSection';

const detailsSchema = createPickupPointRequestSchema.omit({ lat: true, lng: true });

/** What saving a moved pin would undo or affect. Empty when there is nothing. */
function describeMoveEffects(t: TFunction, { verification, openOrderCount }: PickupPoint): string {
  return [
    (verification === 'verified' || verification === 'pending') && t(`pickupPoints.move.${verification}`),
    openOrderCount > 0 && t('pickupPoints.move.orders', { count: openOrderCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Creates a point, or edits the given one. A refetched point never replaces what was typed. */
export function PickupPointForm({ point }: { point?: PickupPoint }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const [createPoint] = useCreatePickupPointMutation();
  const [updatePoint] = useUpdatePickupPointMutation();
  // One key for the life of the form, so that a retry after a lost response creates one point.
  const [idempotencyKey] = useState(nanoid);
  const pinAnchor = useRef<FieldAnchorHandle>(null);
  const picker = usePinPicker(point);
  const { control, handleSubmit, setError, setFocus, formState } = useSchemaForm(detailsSchema, {
    label: point?.label ?? '',
    instructions: point?.instructions ?? '',
    precisionMode: point?.precisionMode ?? 'after_accept',
  });
  const { field: precisionMode } = useController({ control, name: 'precisionMode' });
  // A rejection's notification opens this form, so its reason leads. The section then stays where it is.
  const [isVerificationFirst] = useState(point?.verification === 'rejected');
  const allowLeaving = useDiscardGuard(formState.isDirty || picker.isPinChanged);

  const confirmedPin = picker.suggestion ? null : picker.pin;
  const pinError = t(picker.suggestion ? 'pickupPoints.pin.unconfirmed' : 'pickupPoints.pin.required');
  const moveEffects = point && picker.isPinChanged ? describeMoveEffects(t, point) : '';
  const verificationSection = point && <VerificationSection point={point} isPinChanged={picker.isPinChanged} />;

  function closeEditor(message: string): void {
    showToast({ kind: 'success', message });
    allowLeaving();
    navigation.goBack();
  }

  const confirmMove = (): Promise<boolean> =>
    confirm({
      title: t('pickupPoints.move.confirmTitle'),
      message: moveEffects,
      confirmLabel: t('pickupPoints.move.confirm'),
    });

  const submit = handleSubmit(async details => {
    if (!confirmedPin) {
      pinAnchor.current?.focus();
      return;
    }
    if (moveEffects && !(await confirmMove())) {
      return;
    }
    const request = { ...details, ...confirmedPin };
    const { error } = await (point
      ? updatePoint({ ...request, pickupPointId: point.id })
      : createPoint({ ...request, idempotencyKey }));
    const { field } = toRequestError(error);
    if (!error) {
      closeEditor(t('pickupPoints.editor.saved'));
    } else if (field === 'label' || field === 'instructions') {
      setError(field, { message: t('common.validation.invalid') }, { shouldFocus: true });
    } else {
      showError(error);
    }
  });

  // With listings on the point, the screen stays open and asks for a new one.
  function handleRevoked({ listingCount }: PickupPoint): void {
    if (listingCount === 0) {
      closeEditor(t('pickupPoints.revoke.done'));
    }
  }

  return (
    <>
      <FormBody>
        {isVerificationFirst && verificationSection}
        <FieldAnchor ref={pinAnchor}>
          <PinField picker={picker} error={formState.isSubmitted && !confirmedPin ? pinError : undefined} />
        </FieldAnchor>
        {point && picker.isPinChanged && (
          <Notice
            tone={moveEffects ? 'warning' : 'info'}
            icon="map-marker-alert-outline"
            title={t('pickupPoints.move.title')}
            message={moveEffects || t('pickupPoints.move.plain')}
            action={{ label: t('pickupPoints.move.undo'), onPress: () => picker.framePin(point) }}
          />
        )}
        <FormTextField
          control={control}
          name="label"
          label={t('pickupPoints.editor.label')}
          placeholder={t('pickupPoints.editor.labelPlaceholder')}
          hint={t('pickupPoints.editor.labelHint')}
          icon="earth"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('instructions')}
        />
        <FormTextField
          control={control}
          name="instructions"
          label={t('pickupPoints.editor.instructions')}
          placeholder={t('pickupPoints.editor.instructionsPlaceholder')}
          hint={t('pickupPoints.editor.instructionsHint')}
          isOptional
          multiline
        />
        <Section title={t('pickupPoints.visibility.title')}>
          <RowGroup>
            {precisionModeSchema.options.map(mode => (
              <ListRow
                key={mode}
                icon={mode === 'always' ? 'earth' : 'lock-outline'}
                label={t(`pickupPoints.visibility.${mode}.name`)}
                description={t(`pickupPoints.visibility.${mode}.description`)}
                isSelected={precisionMode.value === mode}
                onPress={() => precisionMode.onChange(mode)}
              />
            ))}
          </RowGroup>
        </Section>
        {!isVerificationFirst && verificationSection}
        {point && <RevokeButton point={point} onRevoked={handleRevoked} />}
      </FormBody>
      <ScreenFooter>
        {/* While a suggested pin waits, confirming it is the main action. */}
        <Button
          label={t('pickupPoints.editor.save')}
          variant={picker.suggestion ? 'secondary' : 'primary'}
          onPress={submit}
          requiresConnection
        />
      </ScreenFooter>
    </>
  );
}
