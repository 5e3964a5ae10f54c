import {
  systemCancellationReasonSchema,
  type Language,
  type Notification,
  type NotificationKind,
  type NotificationTarget,
} from '@porchplate/contract';
import { formatClockTime, formatList, formatTimeRange } from '../../i18n/format';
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

function getInterpolationValues(row: NotificationRow, language: Language): Record<string, string | number | null> {
  const translate = getTranslator(language);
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
    pickupWindow: formatTimeRange(startsAt, endsAt, timeZone, language),
    readyTime: formatClockTime(readyAt ?? startsAt, timeZone, language),
    allergens: formatList(
      addedAllergens.map(allergen => translate(`allergens.${allergen}`)),
      language,
    ),
  };
}

export function toNotification(row: NotificationRow, language: Language): Notification {
  const replace = getInterpolationValues(row, language);
  const suffixes = listKeySuffixes(row);
  const renderPart = (part: 'title' | 'body'): string =>
    getTranslator(language)(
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
