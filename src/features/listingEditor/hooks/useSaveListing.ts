import type { Listing } from '@porchplate/contract';
import { useRef } from 'react';
import { useCreateListingMutation, useRepeatWindowMutation, useUpdateListingMutation } from '../../../api/listings';
import type { ValidListing } from '../listingForm';
import { isSameWindow, type WindowDraft } from '../windowDraft';

/** published is undefined to keep the stored value. */
type SaveRequest = ValidListing & { photoId: string | null; published: boolean | undefined };

interface ListingWriter {
  saveListing(request: SaveRequest): Promise<Listing>;
  /** Adds the weekly copies that the drafts ask for. The server skips the copies that exist. */
  repeatWindows(listing: Listing, drafts: WindowDraft[]): Promise<void>;
}

export function useSaveListing(listingId: string | undefined): ListingWriter {
  const [createListing] = useCreateListingMutation();
  const [updateListing] = useUpdateListingMutation();
  const [repeatWindow] = useRepeatWindowMutation();
  // A save that follows a failed repeat must update the listing that the first save created.
  const savedListingId = useRef(listingId);

  async function saveListing({ windows: drafts, published, ...fields }: SaveRequest): Promise<Listing> {
    const windows = drafts.map(({ id, startsAt, endsAt, portions }) => ({ id, startsAt, endsAt, portions }));
    const listing = await (savedListingId.current
      ? updateListing({ ...fields, windows, published, listingId: savedListingId.current }).unwrap()
      : createListing({ ...fields, windows, published: published ?? false }).unwrap());
    savedListingId.current = listing.id;
    return listing;
  }

  async function repeatWindows(listing: Listing, drafts: WindowDraft[]): Promise<void> {
    for (const { id: windowId, ...times } of listing.windows) {
      const weekCount = drafts.find(draft => isSameWindow(draft, times))?.repeatWeekCount;
      if (weekCount) {
        await repeatWindow({ listingId: listing.id, windowId, weekCount }).unwrap();
      }
    }
  }

  return { saveListing, repeatWindows };
}
