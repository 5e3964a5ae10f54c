import { isWindowStartInPast, LIMITS, type Listing } from '@porchplate/contract';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../../api/requestError';
import { useToast } from '../../../components/Toast';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useServices } from '../../../services/ServicesContext';
import type { ListingFormValues, ValidListing } from '../listingForm';
import { listUpcomingWindows, sortWindows, toWindowDraft, type WindowDraft } from '../windowDraft';

const TEXT_FIELD_NAMES = [
  'name',
  'description',
  'priceMinor',
  'currency',
  'preparationMinutes',
  'maxQuantity',
] as const;

/** Returns a function that puts the server's refusal at its field. A toast also shows it, as some have no field. */
export function useShowSaveError(
  { setError, getValues, setValue }: UseFormReturn<ListingFormValues, unknown, ValidListing>,
  listing: Listing | undefined,
): (error: unknown) => void {
  const { t } = useTranslation();
  const { clock } = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  function describeStartError({ startsAt }: WindowDraft): string {
    const isPast = isWindowStartInPast(new Date(startsAt), clock.now());
    return t(isPast ? 'listingEditor.window.errors.startInPast' : 'listingEditor.window.errors.startTooLate');
  }

  // The refusal does not name the window, and its order arrived after the form opened.
  function restoreRemovedWindows(): void {
    const drafts = getValues('windows');
    const removedWindows = listUpcomingWindows(listing?.windows ?? [], clock.now())
      .map(toWindowDraft)
      .filter(({ id }) => !drafts.some(draft => draft.id === id));
    setValue('windows', sortWindows([...drafts, ...removedWindows]));
  }

  function setFieldError(error: unknown): string {
    const { code, field = '' } = toRequestError(error);
    const [fieldName, windowIndex, windowFieldName] = field.split('.');
    const textFieldName = TEXT_FIELD_NAMES.find(name => name === fieldName);
    const draft = getValues('windows')[Number(windowIndex)];
    let message = getErrorMessage(error);

    if (textFieldName) {
      setError(textFieldName, { message }, { shouldFocus: true });
    } else if (code === 'pickup_point_revoked' || fieldName === 'pickupPointId') {
      setError('pickupPointId', { message }, { shouldFocus: true });
    } else if (code === 'has_open_orders') {
      restoreRemovedWindows();
      message = t('listingEditor.windows.hasOpenOrders');
      setError('windows', { message }, { shouldFocus: true });
    } else if (fieldName === 'windows' && draft) {
      message = windowFieldName === 'startsAt' ? describeStartError(draft) : message;
      setError(`windows.${Number(windowIndex)}`, { message });
    } else if (fieldName === 'windows') {
      message = t('listingEditor.windows.tooMany', { count: LIMITS.maxUpcomingWindowCount });
      setError('windows', { message }, { shouldFocus: true });
    }
    return message;
  }

  return error => showToast({ kind: 'error', message: setFieldError(error) });
}
