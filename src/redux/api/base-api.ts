import type { Dispatch } from '@reduxjs/toolkit';
import { type BaseQueryApi, type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { ApiClient, ApiRequest } from '../../services/api/api-client';
import { type ApiError, parseApiError } from '../../services/api/api-error';
import type { Services } from '../../services/services';
import { sessionEnded } from '../session-actions';

export interface ThunkDependencies {
  apiClient: ApiClient;
  services: Services;
}

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

export const CACHE_TAGS = ['Business', 'Entitlement', 'Members'] as const;

export type CacheTag = (typeof CACHE_TAGS)[number];

let settledWriteCount = 0;

export function getDependencies(queryApi: BaseQueryApi): ThunkDependencies {
  return queryApi.extra as ThunkDependencies;
}

export async function captureApiResult<Data>(promise: Promise<Data>): Promise<ApiResult<Data>> {
  try {
    return { data: await promise };
  } catch (error) {
    return { error: parseApiError(error) };
  }
}

/** Also ends the session when the server refuses the stored sign-in code. */
export async function captureSessionResult<Data>(
  promise: Promise<Data>,
  dispatch: Dispatch,
): Promise<ApiResult<Data>> {
  const result = await captureApiResult(promise);
  if (result.error?.code === 'invalid_sign_in_code') {
    dispatch(sessionEnded('revoked'));
  }
  return result;
}

/** Repeats a read that overlapped a write, whose response could otherwise undo that write. */
async function sendRead(apiClient: ApiClient, request: ApiRequest): Promise<unknown> {
  const initialWriteCount = settledWriteCount;
  const data = await apiClient.sendRequest(request);
  return settledWriteCount === initialWriteCount ? data : sendRead(apiClient, request);
}

function sendWrite(apiClient: ApiClient, request: ApiRequest): Promise<unknown> {
  return apiClient.sendRequest(request).finally(() => {
    settledWriteCount += 1;
  });
}

const sendQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (request, queryApi) => {
  const sendRequest = request.method === 'GET' ? sendRead : sendWrite;
  const { apiClient } = getDependencies(queryApi);
  return captureSessionResult(sendRequest(apiClient, request), queryApi.dispatch);
};

export const baseApi = createApi({
  baseQuery: sendQuery,
  tagTypes: [...CACHE_TAGS, 'SignInCode'],
  // The persisted slices are the cache. A second copy here would outlive a deleted member.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});
