import type { Photo, PhotoPurpose } from '@porchplate/contract';
import type { PickedPhoto } from '../services/types';
import { api } from './api';

const UPLOAD_TIMEOUT_MS = 90_000;

const photosApi = api.injectEndpoints({
  endpoints: build => ({
    uploadPhoto: build.mutation<Photo, { purpose: PhotoPurpose; photo: PickedPhoto }>({
      query: ({ purpose, photo }) => ({
        method: 'POST',
        url: '/photos',
        params: { purpose },
        data: photo.createFormData(),
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    }),
  }),
});

export const { useUploadPhotoMutation } = photosApi;
