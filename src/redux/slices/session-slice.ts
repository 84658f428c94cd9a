import { createSlice } from '@reduxjs/toolkit';
import {
  sessionEnded,
  type SessionEndReason,
  sessionStarted,
  signInCodeReplaced,
} from '../session-actions';

interface SessionState {
  isSignedIn: boolean;
  isSignInCodeSaved: boolean;
  /** Null while signed in, and before the first sign-in. */
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { isSignedIn: false, isSignInCodeSaved: false, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signInCodeSaved(state) {
      state.isSignInCodeSaved = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_, { payload }) => ({
        isSignedIn: true,
        isSignInCodeSaved: payload.codeSource === 'typed',
        endReason: null,
      }))
      // A request that outlives a sign-out finds no credentials, and must not change the reason.
      .addCase(sessionEnded, (state, { payload }) => ({
        ...initialState,
        endReason: state.endReason ?? payload,
      }))
      .addCase(signInCodeReplaced, state => {
        state.isSignInCodeSaved = false;
      }),
});

export const { signInCodeSaved } = sessionSlice.actions;
