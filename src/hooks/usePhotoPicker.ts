import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/Toast';
import { useServices } from '../services/ServicesContext';
import type { PhotoSource, PickedPhoto } from '../services/types';

interface PhotoPickerState {
  /** Resolves to null after a cancellation, a denied camera or a failure. */
  pickPhoto(source: PhotoSource): Promise<PickedPhoto | null>;
  isCameraDenied: boolean;
}

export function usePhotoPicker(): PhotoPickerState {
  const { t } = useTranslation();
  const { permissions, photoPicker } = useServices();
  const showToast = useToast();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickPhoto(source: PhotoSource): Promise<PickedPhoto | null> {
    if (source === 'camera') {
      const isDenied = (await permissions.request('camera')) !== 'granted';
      setIsCameraDenied(isDenied);
      if (isDenied) {
        return null;
      }
    }
    return photoPicker.pickPhoto(source).catch(() => {
      showToast({ message: t('common.photo.pickerFailed'), kind: 'error' });
      return null;
    });
  }

  return { pickPhoto, isCameraDenied };
}
