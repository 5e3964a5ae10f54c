import type { Listing, PickupWindow, UpdateListingRequest } from '@porchplate/contract';
import { shallowEqual } from 'react-redux';
import { isSameWindow, listUpcomingWindows, sortWindows, toWindowDraft, type WindowDraft } from './windowDraft';

type ListingFields = Omit<UpdateListingRequest, 'windows' | 'published'>;

/** The fields that the chef edited. Sending the others would undo an edit from another device. */
export function pickEditedFields(fields: ListingFields, base: Listing): ListingFields {
  const editedFields: ListingFields = Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !shallowEqual(value, base[name as keyof ListingFields])),
  );
  const { priceMinor, currency } = fields;
  const isPriceEdited = 'priceMinor' in editedFields || 'currency' in editedFields;
  return isPriceEdited ? { ...editedFields, priceMinor, currency } : editedFields;
}

interface WindowVersions {
  /** The stored windows that the drafts were made from. */
  baseWindows: PickupWindow[];
  currentWindows: PickupWindow[];
  now: Date;
}

function isDraftEdited(draft: WindowDraft, baseWindows: PickupWindow[]): boolean {
  const baseWindow = baseWindows.find(({ id }) => id === draft.id);
  return !baseWindow || !isSameWindow(baseWindow, draft) || baseWindow.portions !== draft.portions;
}

/** A three-way merge: a window that the chef added, edited or removed follows drafts, and any other currentWindows. */
export function mergeWindows(
  drafts: WindowDraft[],
  { baseWindows, currentWindows, now }: WindowVersions,
): WindowDraft[] {
  const unlistedWindows = currentWindows.filter(({ id }) => !drafts.some(draft => draft.id === id));

  const keptDrafts = drafts.flatMap<WindowDraft>(draft => {
    const currentWindow = draft.id
      ? currentWindows.find(({ id }) => id === draft.id)
      : unlistedWindows.find(unlistedWindow => isSameWindow(unlistedWindow, draft));
    if (isDraftEdited(draft, baseWindows)) {
      return { ...draft, id: currentWindow?.id };
    }
    return currentWindow ? { ...toWindowDraft(currentWindow), repeatWeekCount: draft.repeatWeekCount } : [];
  });

  const knownIds = new Set([...baseWindows, ...keptDrafts].map(({ id }) => id));
  const addedWindows = listUpcomingWindows(currentWindows, now).filter(({ id }) => !knownIds.has(id));
  return sortWindows([...keptDrafts, ...addedWindows.map(toWindowDraft)]);
}
