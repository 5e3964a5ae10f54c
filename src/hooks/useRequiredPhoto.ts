import type { PhotoPurpose } from '@porchplate/contract';
import type { PhotoSource } from '../services/types';
import { usePhotoDraft } from './usePhotoDraft';
import { usePhotoPicker } from './usePhotoPicker';

export interface RequiredPhoto {
  previewUrl: string | null;
  isCameraDenied: boolean;
  pickPhoto(source: PhotoSource): Promise<void>;
  removePhoto(): void;
  /** Resolves to the photoId. */
  uploadPhoto(): Promise<string>;
}

/** The photo that a handoff or a verification request needs as its evidence. */
export function useRequiredPhoto(purpose: PhotoPurpose): RequiredPhoto {
  const draft = usePhotoDraft(purpose);
  const picker = usePhotoPicker();

  return {
    previewUrl: draft.previewUrl,
    isCameraDenied: picker.isCameraDenied,
    pickPhoto: async source => draft.setPhoto(await picker.pickPhoto(source)),
    removePhoto: () => draft.setPhoto(null),
    async uploadPhoto() {
      const photoId = await draft.uploadPhoto();
      if (!photoId) {
        throw new Error(`uploadPhoto requires a picked ${purpose} photo`);
      }
      return photoId;
    },
  };
}
