import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DishPhoto } from '../../../components/DishPhoto';
import { PhotoSourceSheet } from '../../../components/PhotoSourceSheet';
import { Tag } from '../../../components/Tag';
import { FormTextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import type { PhotoDraft } from '../../../hooks/usePhotoDraft';
import { RADIUS, SPACING } from '../../../theme';
import type { ListingFormControl } from '../listingForm';
import { PriceFields } from './PriceFields';

const PHOTO_HEIGHT = 148;

interface PhotoFieldProps {
  control: ListingFormControl;
  photo: PhotoDraft;
}

/** Without a photo it previews the illustrated cover, which follows the name. */
function PhotoField({ control, photo }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const name = useWatch({ control, name: 'name' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(photo.previewUrl ? 'common.photo.change' : 'common.photo.add');

  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsSheetOpen(true)}>
        <DishPhoto name={name} photoUrl={photo.previewUrl} size="card" height={PHOTO_HEIGHT} style={styles.photo} />
        <View style={styles.photoLabel}>
          <Tag tone="surface" icon="camera-outline" label={label} />
        </View>
      </Touchable>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        hasPhoto={photo.previewUrl !== null}
        onChange={photo.setPhoto}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function BasicFields({
  control,
  photo,
  onNameSubmit,
}: PhotoFieldProps & { onNameSubmit(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PhotoField control={control} photo={photo} />
      <FormTextField
        control={control}
        name="name"
        label={t('listingEditor.fields.name')}
        placeholder={t('listingEditor.fields.namePlaceholder')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onNameSubmit}
      />
      <PriceFields control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADIUS.card },
  photoLabel: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
