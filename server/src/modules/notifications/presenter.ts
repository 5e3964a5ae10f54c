import {
  systemCancellationReasonSchema,
  type Notification,
  type NotificationKind,
  type NotificationTarget,
} from '@porchplate/contract';
import { formatClockTime, formatList, formatTimeRange, type UserLocale } from '../../i18n/format';
import { getTranslator } from '../../i18n/translator';
import type { NotificationRow } from './repository';

const TARGET_TYPE_BY_KIND: Partial<Record<NotificationKind, NotificationTarget['type']>> = {
  message: 'chat',
  verification_approved: 'pickup_point',
  verification_rejected: 'pickup_point',
  listing_removed: 'listing',
  followed_chef_update: 'listing',
};

/** The suffixes of the translation keys to try, most specific first. A party's own words are never quoted. */
function listKeySuffixes(row: NotificationRow): string[] {
  const roleSuffix = row.isRecipientChef ? '_chef' : '';
  if (row.cancellation?.actor === 'system') {
    const reason = systemCancellationReasonSchema.catch('party_unavailable').parse(row.cancellation.reason);
    return [`_${reason}${roleSuffix}`, `_${reason}`, ''];
  }
  if (row.kind === 'allergens_added' && row.addedAllergens?.length === 0) {
    return ['_withdrawn', ''];
  }
  return [roleSuffix, ''];
}

function getInterpolationValues(row: NotificationRow, locale: UserLocale): Record<string, string | number | null> {
  const translate = getTranslator(locale.language);
  const { startsAt, endsAt, readyAt, timeZone, addedAllergens } = row;
  const values = {
    name: row.counterpartName ?? translate('deletedUser'),
    listingName: row.listingName,
    pickupLabel: row.pickupLabel,
    quantity: row.quantity,
  };
  if (!startsAt || !endsAt || !timeZone || !addedAllergens) {
    return values;
  }
  return {
    ...values,
    pickupWindow: formatTimeRange(startsAt, endsAt, timeZone, locale),
    readyTime: formatClockTime(readyAt ?? startsAt, timeZone, locale),
    allergens: formatList(
      addedAllergens.map(allergen => translate(`allergens.${allergen}`)),
      locale.language,
    ),
  };
}

export function toNotification(row: NotificationRow, locale: UserLocale): Notification {
  const replace = getInterpolationValues(row, locale);
  const suffixes = listKeySuffixes(row);
  const renderPart = (part: 'title' | 'body'): string =>
    getTranslator(locale.language)(
      suffixes.map(suffix => `notifications.${row.kind}.${part}${suffix}`),
      { replace },
    );
  return {
    id: row.id,
    kind: row.kind,
    title: renderPart('title'),
    body: renderPart('body'),
    target: { type: TARGET_TYPE_BY_KIND[row.kind] ?? 'order', id: row.subjectId },
    isRead: row.isRead,
    createdAt: row.createdAt.toISOString(),
  };
}
