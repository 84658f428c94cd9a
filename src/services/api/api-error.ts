import { isAxiosError, isCancel } from 'axios';
import type { ErrorResponse } from '../../types/api';

/** `offline` covers network failures, timeouts and 5xx responses. */
export type ApiErrorCode = ErrorResponse['code'] | 'offline' | 'unexpected';

/** A plain object, because Redux actions carry it. */
export interface ApiError {
  code: ApiErrorCode;
}

export class MissingCredentialsError extends Error {
  constructor() {
    super('secretStorage holds no credentials.');
  }
}

export function parseApiError(error: unknown): ApiError {
  if (error instanceof MissingCredentialsError) {
    return { code: 'invalid_sign_in_code' };
  }
  if (isCancel(error) || !isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    return { code: 'unexpected' };
  }
  if (!error.response || error.response.status >= 500) {
    return { code: 'offline' };
  }
  return { code: error.response.data?.code ?? 'unexpected' };
}
