import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import type { PhotoSource, PickedPhoto } from '../services/types';
import { Button } from './Button';
import { CameraDeniedNotice } from './CameraDeniedNotice';
import { Column } from './Layout';
import { Sheet } from './Sheet';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  /** Called with null when the user removes the photo. */
  onChange(photo: PickedPhoto | null): void;
  onClose(): void;
  hasPhoto: boolean;
}

/** Offers the camera and the library for an optional photo. The form uploads the photo when it saves. */
export function PhotoSourceSheet({ isOpen, onChange, onClose, hasPhoto }: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { pickPhoto, isCameraDenied } = usePhotoPicker();

  function changePhoto(photo: PickedPhoto | null): void {
    onChange(photo);
    onClose();
  }

  async function pickFrom(source: PhotoSource): Promise<void> {
    const photo = await pickPhoto(source);
    if (photo) {
      changePhoto(photo);
    }
  }

  return (
    <Sheet isOpen={isOpen} title={t(hasPhoto ? 'common.photo.change' : 'common.photo.add')} onClose={onClose}>
      {isCameraDenied && <CameraDeniedNotice />}
      <Column gap="sm">
        <Button
          label={t('common.photo.camera')}
          icon="camera-outline"
          variant="secondary"
          onPress={() => pickFrom('camera')}
        />
        <Button
          label={t('common.photo.library')}
          icon="image-outline"
          variant="secondary"
          onPress={() => pickFrom('library')}
        />
        {hasPhoto && (
          <Button label={t('common.photo.remove')} variant="plainDanger" onPress={() => changePhoto(null)} />
        )}
      </Column>
    </Sheet>
  );
}
