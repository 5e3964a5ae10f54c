import type { Listing } from '@porchplate/contract';
import { useTranslation } from 'react-i18next';
import { useDeleteListingMutation, useUpdateListingMutation } from '../../../api/listings';
import { toRequestError } from '../../../api/requestError';
import { useConfirm } from '../../../components/Confirm';
import { useToast } from '../../../components/Toast';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useNotificationPrompt } from '../../../hooks/useNotificationPrompt';

interface ListingActions {
  setPublished(listing: Listing, published: boolean): Promise<void>;
  /** Asks first, and resolves to whether the listing was deleted. */
  confirmDeletion(listing: Listing): Promise<boolean>;
}

export function useListingActions(): ListingActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const offerNotifications = useNotificationPrompt();
  const [updateListing] = useUpdateListingMutation();
  const [deleteListing] = useDeleteListingMutation();

  async function setPublished(listing: Listing, published: boolean): Promise<void> {
    const { error } = await updateListing({ listingId: listing.id, published });
    if (error) {
      showError(error);
      return;
    }
    showToast({
      kind: 'success',
      message: t(published ? 'listingEditor.done.published' : 'listingEditor.done.unpublished'),
    });
    if (published) {
      await offerNotifications();
    }
  }

  async function confirmDeletion(listing: Listing): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('listingEditor.delete.title'),
      message: t('listingEditor.delete.message', { name: listing.name }),
      confirmLabel: t('listingEditor.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    const { error } = await deleteListing(listing.id);
    if (!error) {
      showToast({ kind: 'success', message: t('listingEditor.done.deleted') });
    } else if (toRequestError(error).code === 'has_open_orders') {
      showToast({ kind: 'error', message: t('listingEditor.delete.hasOpenOrders') });
    } else {
      showError(error);
    }
    return !error;
  }

  return { setPublished, confirmDeletion };
}
