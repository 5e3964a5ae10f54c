import type { Photo, PhotoPurpose } from '@porchplate/contract';
import axios, { type AxiosInstance } from 'axios';

/** A signed-in user of the dev server. A refused request rejects with the server's message. */
export interface SeedUser {
  id: string;
  email: string;
  token: string;
  api: AxiosInstance;
}

export async function signInUser(serverUrl: string, email: string): Promise<SeedUser> {
  const api = axios.create({ baseURL: serverUrl, proxy: false });
  api.interceptors.response.use(undefined, ({ config, response, message }) => {
    throw new Error(`${config.method} ${config.url} failed: ${response ? JSON.stringify(response.data) : message}`);
  });
  const { data: session } = await api.post<{ id: string; token: string }>('/dev/sessions', { email });
  api.defaults.headers.common.Authorization = `Bearer ${session.token}`;
  return { ...session, email, api };
}

export async function uploadPhoto(user: SeedUser, purpose: PhotoPurpose, bytes: Buffer): Promise<string> {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'photo.jpg');
  const { data: photo } = await user.api.post<Photo>('/photos', form, { params: { purpose } });
  return photo.id;
}
