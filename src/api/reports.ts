import type { CreateReportRequest, Report } from '@porchplate/contract';
import { api } from './api';

const reportsApi = api.injectEndpoints({
  endpoints: build => ({
    createReport: build.mutation<Report, CreateReportRequest>({
      query: data => ({ method: 'POST', url: '/reports', data }),
    }),
  }),
});

export const { useCreateReportMutation } = reportsApi;
