import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { photoSizeSchema, type PhotoSize } from '@porchplate/contract';

export interface PhotoStore {
  write(photoId: string, size: PhotoSize, bytes: Buffer): Promise<void>;
  read(photoId: string, size: PhotoSize): Promise<Buffer>;
  /** Removes every size. Removing a missing photo succeeds. */
  remove(photoId: string): Promise<void>;
}

export function createPhotoStore(photoDirectory: string): PhotoStore {
  // The two-character prefix spreads the files over 256 directories.
  const getPath = (photoId: string, size: PhotoSize): string =>
    path.join(photoDirectory, photoId.slice(0, 2), `${photoId}.${size}.webp`);

  return {
    async write(photoId, size, bytes) {
      const filePath = getPath(photoId, size);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, bytes);
    },
    read: (photoId, size) => readFile(getPath(photoId, size)),
    async remove(photoId) {
      await Promise.all(photoSizeSchema.options.map(size => rm(getPath(photoId, size), { force: true })));
    },
  };
}
