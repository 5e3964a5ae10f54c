import type { Listing, PickupWindowInput } from '@porchplate/contract';
import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import {
  useCreateListingMutation,
  useLazyGetListingQuery,
  useRepeatWindowMutation,
  useUpdateListingMutation,
} from '../../../api/listings';
import { useServices } from '../../../services/ServicesContext';
import type { ListingFormValues, ValidListing } from '../listingForm';
import { mergeWindows, pickEditedFields } from '../listingMerge';
import { isSameWindow, type WindowDraft } from '../windowDraft';

/** published is undefined to keep the stored value. */
type SaveRequest = ValidListing & { photoId: string | null; published: boolean | undefined };

interface ListingWriter {
  saveListing(request: SaveRequest): Promise<Listing>;
  /** Adds the weekly copies that the form's windows ask for. The server skips the copies that exist. */
  repeatWindows(listing: Listing): Promise<void>;
}

function toWindowInput({ id, startsAt, endsAt, portions }: WindowDraft): PickupWindowInput {
  return { id, startsAt, endsAt, portions };
}

export function useSaveListing(
  { getValues, setValue }: UseFormReturn<ListingFormValues, unknown, ValidListing>,
  initialListing: Listing | undefined,
): ListingWriter {
  const { clock } = useServices();
  const [fetchListing] = useLazyGetListingQuery();
  const [createListing] = useCreateListingMutation();
  const [updateListing] = useUpdateListingMutation();
  const [repeatWindow] = useRepeatWindowMutation();
  // One key for the life of the form, so that a retry after a lost response creates one listing.
  const [idempotencyKey] = useState(nanoid);
  // The version that the form's edits are relative to. The form stays open after a save whose repeat failed.
  const baseListing = useRef(initialListing);

  // The server replaces the whole list, and its errors name a window by index, so the form takes the merged list too.
  async function refreshWindows(base: Listing, drafts: WindowDraft[]): Promise<WindowDraft[]> {
    const { windows: currentWindows } = await fetchListing(base.id).unwrap();
    const mergedDrafts = mergeWindows(drafts, { baseWindows: base.windows, currentWindows, now: clock.now() });
    baseListing.current = { ...base, windows: currentWindows };
    setValue('windows', mergedDrafts);
    return mergedDrafts;
  }

  async function saveListing({ windows: drafts, published, ...fields }: SaveRequest): Promise<Listing> {
    const base = baseListing.current;
    const windows = (base ? await refreshWindows(base, drafts) : drafts).map(toWindowInput);
    const listing = await (base
      ? updateListing({ ...pickEditedFields(fields, base), windows, published, listingId: base.id }).unwrap()
      : createListing({ ...fields, windows, published: published ?? false, idempotencyKey }).unwrap());
    baseListing.current = { ...listing, ...fields };
    return listing;
  }

  async function repeatWindows(listing: Listing): Promise<void> {
    for (const { id: windowId, ...times } of listing.windows) {
      const weekCount = getValues('windows').find(draft => isSameWindow(draft, times))?.repeatWeekCount;
      if (weekCount) {
        await repeatWindow({ listingId: listing.id, windowId, weekCount }).unwrap();
      }
    }
  }

  return { saveListing, repeatWindows };
}
