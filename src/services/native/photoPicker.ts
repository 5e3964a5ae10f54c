import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import type { PhotoPicker } from '../types';

const MAX_PHOTO_SIZE_PX = 2048;

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIZE_PX,
  maxHeight: MAX_PHOTO_SIZE_PX,
  // Below 1, both platforms encode HEIC as JPEG. At 1, iOS can return the original bytes under the name of a JPEG.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

function createPhotoFormData(uri: string, reportedType: string | undefined): FormData {
  // Android keeps reporting the source's type, such as image/heic, after it has encoded the photo as JPEG.
  const format = reportedType === 'image/png' ? 'png' : 'jpeg';
  const formData = new FormData();
  formData.append('file', { uri, name: `photo.${format}`, type: `image/${format}` });
  return formData;
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }

    const { uri, type } = assets?.[0] ?? {};
    if (!uri) {
      throw new Error(`Photo source "${source}" failed with errorCode "${errorCode}": ${errorMessage ?? 'no message'}`);
    }
    return { uri, createFormData: () => createPhotoFormData(uri, type) };
  },
};
