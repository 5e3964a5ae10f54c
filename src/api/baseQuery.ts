import type { ErrorResponse } from '@porchplate/contract';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import type { Services } from '../services/types';
import type { ConnectionState } from '../store/connectionSlice';
import { sessionEnded, type SessionState } from '../store/sessionSlice';
import { toRequestError, type RequestError } from './requestError';

const REQUEST_TIMEOUT_MS = 15_000;

export const axiosBaseQuery: BaseQueryFn<AxiosRequestConfig, unknown, RequestError> = async (
  request,
  { getState, dispatch, extra, signal },
) => {
  const getSlices = getState as () => { session: SessionState; connection: ConnectionState };
  const { token } = getSlices().session;
  if (!getSlices().connection.isOnline) {
    return { error: { code: 'offline' } };
  }

  try {
    const response = await axios.request({
      baseURL: (extra as Services).config.serverUrl,
      timeout: REQUEST_TIMEOUT_MS,
      signal,
      ...request,
      headers: { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) },
    });
    return { data: response.data ?? null };
  } catch (caughtError) {
    const { response } = caughtError as AxiosError<Partial<ErrorResponse> | undefined>;
    if (!response) {
      return { error: { code: 'network_error' } };
    }
    const error = toRequestError(response.data?.error);
    // A late answer to an earlier session's request must not end the current session.
    if (error.code === 'unauthenticated' && token === getSlices().session.token) {
      dispatch(sessionEnded('expired'));
    }
    return { error };
  }
};
