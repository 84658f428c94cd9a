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
    /** This slice was unreadable, but secret storage holds credentials. */
    sessionRestored(state) {
      state.isSignedIn = true;
    },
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

export const { sessionRestored, signInCodeSaved } = sessionSlice.actions;
