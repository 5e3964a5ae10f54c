import { randomUUID } from 'node:crypto';
import { photoSizeSchema, type Photo, type PhotoPurpose, type PhotoSize } from '@porchplate/contract';
import type { AppContext, Caller, RequestContext } from '../../context';
import { ApiError, createNotFoundError, createValidationError } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import { consumeRateLimit } from '../../infrastructure/rateLimit';
import { runForActiveAccount } from '../users/locks';
import { encodePhoto } from './encoding';
import { findPhoto, insertPhoto, isHandoffCustomer, isHandoffReported } from './repository';
import type { PhotoRow } from './tables';
import { getPhotoUrl } from './url';

const PUBLIC_PURPOSES: PhotoPurpose[] = ['listing', 'avatar'];

export async function createPhoto(context: RequestContext, purpose: PhotoPurpose, bytes: Buffer): Promise<Photo> {
  const now = context.clock.now();
  await consumeRateLimit(context.database, 'uploads', context.userId, now);

  const bytesBySize = await encodePhoto(bytes);
  const id = randomUUID();
  // The row commits first: deletion and retention find files through rows, so no file may exist without one.
  await runForActiveAccount(context, transaction =>
    insertPhoto(transaction, { id, ownerId: context.userId, purpose, createdAt: now }),
  );
  await runForActiveAccount(context, () =>
    Promise.all(photoSizeSchema.options.map(size => context.photoStore.write(id, size, bytesBySize[size]))),
  );
  return { id, url: getPhotoUrl(id) };
}

async function canReadPrivatePhoto(database: Database, photo: PhotoRow, caller: Caller): Promise<boolean> {
  if (photo.ownerId === caller.userId) {
    return true;
  }
  if (photo.purpose === 'verification') {
    return caller.isModerator;
  }
  if (await isHandoffCustomer(database, photo.id, caller.userId)) {
    return true;
  }
  return caller.isModerator && isHandoffReported(database, photo.id);
}

export async function readPhoto(
  context: AppContext,
  { photoId, size, caller }: { photoId: string; size: PhotoSize; caller: Caller | undefined },
): Promise<{ bytes: Buffer; isPublic: boolean }> {
  const photo = await findPhoto(context.database, photoId);
  if (!photo) {
    throw createNotFoundError('photo', photoId);
  }
  const isPublic = PUBLIC_PURPOSES.includes(photo.purpose);
  if (!isPublic) {
    if (!caller) {
      throw new ApiError('unauthenticated', `photo ${photoId} requires a bearer token`);
    }
    if (!(await canReadPrivatePhoto(context.database, photo, caller))) {
      throw createNotFoundError('photo', photoId);
    }
  }
  // A deletion removes the files before its transaction removes the row.
  const bytes = await context.photoStore.read(photoId, size).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? createNotFoundError('photo', photoId) : error;
  });
  return { bytes, isPublic };
}

export async function assertOwnPhoto(
  database: Database,
  { photoId, ownerId, purpose }: { photoId: string; ownerId: string; purpose: PhotoPurpose },
): Promise<void> {
  const photo = await findPhoto(database, photoId);
  if (photo?.ownerId !== ownerId || photo.purpose !== purpose) {
    throw createValidationError('photoId', `must be the caller's own upload with purpose "${purpose}"`);
  }
}
