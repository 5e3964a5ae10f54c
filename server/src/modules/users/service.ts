import type { SaveProfileRequest, UpdateSettingsRequest, User } from '@porchplate/contract';
import type { Caller, RequestContext } from '../../context';
import { ApiError } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import { unpublishChefListings } from '../listings/repository';
import { assertNoOpenOrders } from '../orders/openOrders';
import { assertOwnPhoto } from '../photos/service';
import { findProfile, mergeNotificationSettings, updateLocale, upsertProfile, type ProfileRow } from './repository';
import { toUserSummary } from './summary';

function toUser(row: ProfileRow): User {
  return {
    ...toUserSummary(row, row.hasVerifiedPoint),
    displayName: row.displayName,
    email: row.email,
    photoId: row.photoId,
    isChef: row.isChef,
    isModerator: row.isModerator,
    bio: row.bio,
    paymentMethods: row.paymentMethods,
    language: row.language,
    hourCycle: row.hourCycle,
    notificationSettings: row.notificationSettings,
    createdAt: row.createdAt.toISOString(),
  };
}

export function assertChef(caller: Caller): void {
  if (!caller.isChef) {
    throw new ApiError('forbidden', 'this route requires a profile with isChef true');
  }
}

export async function findUser(database: Database, userId: string): Promise<User | null> {
  const row = await findProfile(database, userId);
  return row ? toUser(row) : null;
}

export async function getCurrentUser(context: RequestContext): Promise<User> {
  const user = await findUser(context.database, context.userId);
  if (!user) {
    throw new ApiError('unauthenticated', 'the account was deleted');
  }
  return user;
}

export async function saveProfile(context: RequestContext, profile: SaveProfileRequest): Promise<User> {
  const { userId } = context;
  await context.database.transaction().execute(async transaction => {
    if (profile.photoId) {
      await assertOwnPhoto(transaction, { photoId: profile.photoId, ownerId: userId, purpose: 'avatar' });
    }
    if (context.isChef && !profile.isChef) {
      await unpublishChefListings(transaction, userId);
      await assertNoOpenOrders(transaction, { chefId: userId });
    }
    await upsertProfile(transaction, userId, profile, context.clock.now());
  });
  return getCurrentUser(context);
}

export async function updateSettings(context: RequestContext, settings: UpdateSettingsRequest): Promise<User> {
  const { language, hourCycle } = settings;
  if (language || hourCycle) {
    await updateLocale(context.database, context.userId, { language, hourCycle });
  }
  if (settings.notificationSettings) {
    await mergeNotificationSettings(context.database, context.userId, settings.notificationSettings);
  }
  return getCurrentUser(context);
}
