import type { Dashboard, DashboardQuery } from '@porchplate/contract';
import { api, OFFLINE_RETENTION_SEC } from './api';

export const dashboardApi = api.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query<Dashboard, DashboardQuery>({
      query: params => ({ url: '/dashboard', params }),
      providesTags: ['OrderList'],
      keepUnusedDataFor: OFFLINE_RETENTION_SEC,
    }),
  }),
});

export const { useGetDashboardQuery } = dashboardApi;
