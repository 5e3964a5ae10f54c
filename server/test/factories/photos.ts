import sharp from 'sharp';
import { getBody } from '../client';

export function createImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export function uploadFile(user, purpose: string, bytes: Buffer) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'photo.jpg');
  return user.post(`/photos?purpose=${purpose}`, form);
}

export async function createPhoto(user, purpose: string) {
  return getBody(uploadFile(user, purpose, await createImage().jpeg().toBuffer()));
}
