import type { RequestCodeRequest, VerifyCodeRequest, VerifyCodeResponse } from '@porchplate/contract';
import { api } from './api';

const authApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<void, RequestCodeRequest>({
      query: data => ({ method: 'POST', url: '/auth/code', data }),
    }),
    verifyCode: build.mutation<VerifyCodeResponse, VerifyCodeRequest>({
      query: data => ({ method: 'POST', url: '/auth/verify', data }),
    }),
    signOut: build.mutation<void, void>({
      query: () => ({ method: 'POST', url: '/auth/sign-out' }),
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation, useSignOutMutation } = authApi;
