import type { PhotoPurpose } from '@porchplate/contract';
import { useRef, useState } from 'react';
import { useUploadPhotoMutation } from '../api/photos';
import type { PickedPhoto } from '../services/types';

export interface PhotoDraft {
  previewUrl: string | null;
  isChanged: boolean;
  setPhoto(photo: PickedPhoto | null): void;
  /** Uploads a newly picked photo, once however often the save is retried, and resolves to the photoId to save. */
  uploadPhoto(): Promise<string | null>;
}

/** The photo of a form, which stays on the device until the form is saved. */
export function usePhotoDraft(
  purpose: PhotoPurpose,
  saved?: { photoId: string | null; photoUrl: string | null },
): PhotoDraft {
  const [sendPhoto] = useUploadPhotoMutation();
  // Undefined keeps the saved photo, and null removes it.
  const [photo, setPhoto] = useState<PickedPhoto | null>();
  const lastUpload = useRef<{ photo: PickedPhoto; photoId: string }>(undefined);

  async function uploadPhoto(): Promise<string | null> {
    if (!photo) {
      return photo === undefined ? (saved?.photoId ?? null) : null;
    }
    if (lastUpload.current?.photo !== photo) {
      const { id } = await sendPhoto({ purpose, photo }).unwrap();
      lastUpload.current = { photo, photoId: id };
    }
    return lastUpload.current.photoId;
  }

  const previewUrl = photo === undefined ? saved?.photoUrl : photo?.uri;
  return { previewUrl: previewUrl ?? null, isChanged: photo !== undefined, setPhoto, uploadPhoto };
}
