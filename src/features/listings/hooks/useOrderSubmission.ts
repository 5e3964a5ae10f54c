import type { CreateOrderRequest, Order } from '@porchplate/contract';
import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useCreateOrderMutation } from '../../../api/orders';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useServices } from '../../../services/ServicesContext';

interface OrderSubmission {
  /** Resolves to undefined after a failure, which error then holds. */
  submitOrder(request: CreateOrderRequest): Promise<Order | undefined>;
  error: unknown;
  clearError(): void;
}

export function useOrderSubmission(): OrderSubmission {
  const { haptics } = useServices();
  const getErrorMessage = useErrorMessage();
  const [createOrder, { error, reset }] = useCreateOrderMutation();
  const idempotencyKeyByBody = useRef(new Map<string, string>());

  /** An equal body gets the same key, so that a retry after a lost response cannot order twice. */
  function getIdempotencyKey(request: CreateOrderRequest): string {
    const body = JSON.stringify(request);
    const idempotencyKey = idempotencyKeyByBody.current.get(body) ?? nanoid();
    idempotencyKeyByBody.current.set(body, idempotencyKey);
    return idempotencyKey;
  }

  async function submitOrder(request: CreateOrderRequest): Promise<Order | undefined> {
    const result = await createOrder({ ...request, idempotencyKey: getIdempotencyKey(request) });
    if (result.error) {
      haptics.trigger('error');
      AccessibilityInfo.announceForAccessibility(getErrorMessage(result.error));
    }
    return result.data;
  }

  return { submitOrder, error, clearError: reset };
}
