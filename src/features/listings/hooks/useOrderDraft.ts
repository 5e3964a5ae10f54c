import { createOrderRequestSchema, LIMITS, type PickupWindow } from '@porchplate/contract';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useNow } from '../../../hooks/useNow';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getDefaultWindow } from '../windowAvailability';
import type { ListingView } from './useListing';
import { useOrderSubmission } from './useOrderSubmission';

const CLOCK_INTERVAL_MS = 15_000;

const noteFormSchema = createOrderRequestSchema.pick({ note: true });

export interface OrderDraftOptions {
  listing: ListingView;
  isLoaded: boolean;
  preferredWindowId: string | undefined;
  initialQuantity: number;
  onCreated(orderId: string): void;
}

export interface OrderDraft {
  now: Date;
  upcomingWindows: PickupWindow[];
  /** Undefined when there is no window, or the selected one no longer exists. */
  selectedWindow: PickupWindow | undefined;
  quantity: number;
  maxQuantity: number;
  noteControl: Control<{ note?: string }>;
  error: unknown;
  selectWindow(windowId: string): void;
  changeQuantity(quantity: number): void;
  submit(): Promise<void>;
}

export function useOrderDraft({
  listing,
  isLoaded,
  preferredWindowId,
  initialQuantity,
  onCreated,
}: OrderDraftOptions): OrderDraft {
  const now = useNow(CLOCK_INTERVAL_MS);
  const { submitOrder, error, clearError } = useOrderSubmission();
  const { control, formState, handleSubmit } = useSchemaForm(noteFormSchema, { note: '' });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const [windowId, setWindowId] = useState<string>();
  const [requestedQuantity, setRequestedQuantity] = useState(initialQuantity);

  const upcomingWindows = listing.windows.filter(({ endsAt }) => new Date(endsAt) > now);
  const defaultWindow = getDefaultWindow(upcomingWindows, now, preferredWindowId);
  // The default is fixed once. If it later sells out, the order must not move to another day unnoticed.
  if (isLoaded && defaultWindow && windowId === undefined) {
    setWindowId(defaultWindow.id);
  }
  const selectedWindow = windowId === undefined ? defaultWindow : upcomingWindows.find(({ id }) => id === windowId);
  const orderablePortions = Math.min(selectedWindow?.remainingPortions ?? 0, listing.maxQuantity ?? LIMITS.maxPortions);
  const maxQuantity = Math.max(1, orderablePortions);
  const quantity = Math.min(requestedQuantity, maxQuantity);

  const submit = handleSubmit(async ({ note }) => {
    const price = { expectedPriceMinor: listing.priceMinor, expectedCurrency: listing.currency };
    const order = selectedWindow && (await submitOrder({ windowId: selectedWindow.id, quantity, note, ...price }));
    if (order) {
      allowLeaving();
      onCreated(order.id);
    }
  });

  return {
    now,
    upcomingWindows,
    selectedWindow,
    quantity,
    maxQuantity,
    noteControl: control,
    error,
    submit,
    selectWindow(newWindowId) {
      clearError();
      setWindowId(newWindowId);
    },
    changeQuantity(newQuantity) {
      clearError();
      setRequestedQuantity(newQuantity);
    },
  };
}
