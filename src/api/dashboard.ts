import type {
  Dashboard,
  DashboardQuery,
  DelaySlotRequest,
  MessageSlotRequest,
  PickupSlotKey,
  SlotActionResult,
} from '@porchplate/contract';
import { api, OFFLINE_RETENTION_SEC } from './api';

export type SlotAction = { slot: PickupSlotKey } & (
  | { action: 'accept' | 'prepare' | 'ready'; idempotencyKey?: undefined }
  | ({ action: 'delay'; idempotencyKey: string } & Pick<DelaySlotRequest, 'delayMinutes'>)
  | ({ action: 'message'; idempotencyKey: string } & Pick<MessageSlotRequest, 'body'>)
);

export const dashboardApi = api.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query<Dashboard, DashboardQuery>({
      query: params => ({ url: '/dashboard', params }),
      providesTags: ['OrderList'],
      keepUnusedDataFor: OFFLINE_RETENTION_SEC,
    }),
    runSlotAction: build.mutation<SlotActionResult, SlotAction>({
      query: ({ action, idempotencyKey, slot: { pickupPointId, startsAt, endsAt }, ...fields }) => ({
        method: 'POST',
        url: `/pickup-slots/${action}`,
        data: { pickupPointId, startsAt, endsAt, ...fields },
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
      invalidatesTags: ['Order', 'OrderList', 'Message'],
    }),
  }),
});

export const { useGetDashboardQuery, useRunSlotActionMutation } = dashboardApi;
