import { type ApiResult, captureApiResult, captureSessionResult } from '../api/base-api';
import { sessionEnded, sessionStarted } from '../session-actions';
import type { StoreThunk } from '../store';

// These are thunks, not mutations: a change of session resets the API slice, aborting mutations.
type SessionThunk = StoreThunk<Promise<ApiResult<void>>>;

export function signInWithCode(signInCode: string): SessionThunk {
  return async (dispatch, _, { apiClient }) => {
    const result = await captureApiResult(apiClient.signIn(signInCode));
    if (!result.error) {
      dispatch(sessionStarted({ codeSource: 'typed' }));
    }
    return result;
  };
}

/** Uses the stored code, which outlives a reinstall on iOS, or else creates an account. */
export function signInOrCreateAccount(): SessionThunk {
  return async (dispatch, _, { apiClient }) => {
    async function startSession(): Promise<void> {
      const storedCode = await apiClient.getSignInCode();
      await apiClient.signIn(storedCode);
      dispatch(sessionStarted({ codeSource: storedCode ? 'stored' : 'issued' }));
    }
    return captureSessionResult(startSession(), dispatch);
  };
}

/** Clears the device at once, even offline. No other copy of the session's tokens exists. */
export function signOut(): StoreThunk<Promise<void>> {
  return async (dispatch, _, { apiClient }) => {
    const revocation = captureApiResult(apiClient.revokeSession());
    dispatch(sessionEnded('signed_out'));
    await revocation;
  };
}

export function deleteBusiness(): SessionThunk {
  return async (dispatch, _, { apiClient }) => {
    async function deleteAccount(): Promise<void> {
      await apiClient.sendRequest({ method: 'DELETE', url: '/business' });
      dispatch(sessionEnded('business_deleted'));
    }
    return captureSessionResult(deleteAccount(), dispatch);
  };
}
