import type { HourCycle, Language, NotificationSettings, SaveProfileRequest } from '@porchplate/contract';
import { sql, type Selectable } from 'kysely';
import type { UserLocale } from '../../i18n/format';
import type { Database } from '../../infrastructure/database';
import { selectHasVerifiedPoint } from './summary';
import type { UserTables } from './tables';

export interface ProfileRow extends Selectable<UserTables['users']> {
  displayName: string;
  email: string;
  language: Language;
  hourCycle: HourCycle | null;
  isModerator: boolean;
  hasVerifiedPoint: boolean;
}

export function findProfile(database: Database, userId: string): Promise<ProfileRow | undefined> {
  return database
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.id')
    .selectAll('users')
    .select([
      'email',
      'language',
      'hourCycle',
      'isModerator',
      selectHasVerifiedPoint('users.id').as('hasVerifiedPoint'),
    ])
    .where('users.id', '=', userId)
    .$narrowType<{ displayName: string }>()
    .executeTakeFirst();
}

export async function upsertProfile(
  database: Database,
  userId: string,
  profile: SaveProfileRequest,
  now: Date,
): Promise<void> {
  await database
    .insertInto('users')
    .values({ ...profile, id: userId, createdAt: now })
    .onConflict(conflict => conflict.column('id').doUpdateSet(profile))
    .execute();
}

export async function updateLocale(database: Database, userId: string, locale: Partial<UserLocale>): Promise<void> {
  await database.updateTable('accounts').set(locale).where('id', '=', userId).execute();
}

export async function mergeNotificationSettings(
  database: Database,
  userId: string,
  settings: Partial<NotificationSettings>,
): Promise<void> {
  await database
    .updateTable('users')
    .set({ notificationSettings: sql`notification_settings || ${JSON.stringify(settings)}::jsonb` })
    .where('id', '=', userId)
    .execute();
}
