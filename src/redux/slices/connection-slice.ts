import { createSlice, isRejectedWithValue } from '@reduxjs/toolkit';
import type { ApiError } from '../../services/api/api-error';
import { membersApi } from '../api/members-api';
import { isAccountChange } from '../session-actions';

const initialState = { isOffline: false };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionLost: () => ({ isOffline: true }),
  },
  extraReducers: builder =>
    builder
      .addMatcher(isAccountChange, () => initialState)
      .addMatcher(membersApi.endpoints.listMembers.matchFulfilled, () => initialState)
      .addMatcher(isRejectedWithValue, (state, { payload }) => {
        state.isOffline ||= (payload as ApiError).code === 'offline';
      }),
});

export const { connectionLost } = connectionSlice.actions;
