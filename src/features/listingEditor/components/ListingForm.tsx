import type { Listing, PickupPoint } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { FieldAnchor, FormBody } from '../../../components/FormBody';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { FormTextField } from '../../../components/TextField';
import { useToast } from '../../../components/Toast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useNotificationPrompt } from '../../../hooks/useNotificationPrompt';
import { usePhotoDraft } from '../../../hooks/usePhotoDraft';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { PickupPointOptions } from '../../pickupPoints/components/PickupPointOptions';
import { useListingActions } from '../hooks/useListingActions';
import { useSaveListing } from '../hooks/useSaveListing';
import { useShowSaveError } from '../hooks/useShowSaveError';
import { createListingFormSchema, type ListingFormValues, type ValidListing } from '../listingForm';
import { changeTimeZone } from '../windowDraft';
import { AdvancedFields } from './AdvancedFields';
import { BasicFields } from './BasicFields';
import { DeclarationFields } from './DeclarationFields';
import { ListingFooter } from './ListingFooter';
import { WindowsField } from './WindowsField';

interface ListingFormProps {
  /** Read once, so that a refetch never replaces what was typed. */
  initialValues: ListingFormValues;
  initialTimeZone: string;
  initialPhoto?: Pick<Listing, 'photoId' | 'photoUrl'>;
  /** Undefined for a new or duplicated listing. */
  listing: Listing | undefined;
  activePoints: PickupPoint[];
  otherListings: Listing[];
}

export function ListingForm(props: ListingFormProps): ReactElement {
  const { initialValues, initialTimeZone, initialPhoto, listing, activePoints, otherListings } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const offerNotifications = useNotificationPrompt();
  const { confirmDeletion } = useListingActions();
  const photo = usePhotoDraft('listing', initialPhoto);
  const schema = useMemo(() => createListingFormSchema(t), [t]);
  const form = useSchemaForm(schema, initialValues);
  const { control, formState } = form;
  const { field: pointField, fieldState: pointState } = useController({ control, name: 'pickupPointId' });
  const { saveListing, repeatWindows } = useSaveListing(form, listing);
  const showSaveError = useShowSaveError(form, listing);
  const allowLeaving = useDiscardGuard(formState.isDirty || photo.isChanged);
  // Each button ignores its own second tap, but not a tap on the other button.
  const isSaving = useRef(false);

  const selectedPoint = activePoints.find(point => point.id === pointField.value);
  const timeZone = selectedPoint?.timeZone ?? initialTimeZone;

  function selectPoint(point: PickupPoint): void {
    pointField.onChange(point.id);
    form.setValue(
      'windows',
      form.getValues('windows').map(draft => changeTimeZone(draft, timeZone, point.timeZone)),
    );
  }

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function saveValues(values: ValidListing, published: boolean | undefined): Promise<void> {
    const savedListing = await saveListing({ ...values, published, photoId: await photo.uploadPhoto() });
    try {
      await repeatWindows(savedListing);
    } catch (error) {
      showToast({
        kind: 'error',
        message: t('listingEditor.windows.repeatFailed', { reason: getErrorMessage(error) }),
      });
      return;
    }
    const unpublishedOutcome = published === false && listing ? 'unpublished' : 'saved';
    showToast({ kind: 'success', message: t(`listingEditor.done.${published ? 'published' : unpublishedOutcome}`) });
    closeEditor();
    if (published) {
      await offerNotifications();
    }
  }

  async function submit(published: boolean | undefined): Promise<void> {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    await form.handleSubmit(
      values => saveValues(values, published).catch(showSaveError),
      () => showToast({ kind: 'error', message: t('listingEditor.editor.hasErrors') }),
    )();
    isSaving.current = false;
  }

  return (
    <>
      <FormBody>
        {listing?.isRemoved && (
          <Notice tone="danger" icon="shield-alert-outline" message={t('errors.listing_removed')} />
        )}
        <BasicFields control={control} photo={photo} onNameSubmit={() => form.setFocus('priceMinor')} />
        <WindowsField control={control} timeZone={timeZone} listing={listing} otherListings={otherListings} />
        <FieldAnchor ref={pointField.ref}>
          <Section title={t('listingEditor.fields.pickupPoint')}>
            {!selectedPoint && (
              <Notice tone="warning" icon="map-marker-off-outline" message={t('listingEditor.fields.pointRevoked')} />
            )}
            <PickupPointOptions points={activePoints} selectedId={pointField.value} onSelect={selectPoint} />
            <FieldError message={pointState.error?.message} />
            {listing && pointState.isDirty && (
              <Notice tone="info" icon="information-outline" message={t('listingEditor.fields.pointChanged')} />
            )}
          </Section>
        </FieldAnchor>
        <FormTextField
          control={control}
          name="description"
          label={t('listingEditor.fields.description')}
          placeholder={t('listingEditor.fields.descriptionPlaceholder')}
          isOptional
          multiline
        />
        <DeclarationFields control={control} isStored={listing !== undefined} />
        <AdvancedFields control={control} />
        {listing && (
          <Button
            label={t('listingEditor.actions.delete')}
            icon="trash-can-outline"
            variant="plainDanger"
            onPress={async () => (await confirmDeletion(listing)) && closeEditor()}
            requiresConnection
          />
        )}
      </FormBody>
      <ListingFooter listing={listing} onSave={submit} />
    </>
  );
}
