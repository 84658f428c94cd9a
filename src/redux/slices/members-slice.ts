import { createEntityAdapter, createSlice, type EntityState, isAnyOf } from '@reduxjs/toolkit';
import type { Member } from '../../types/api';
import { membersApi } from '../api/members-api';
import { isCacheReset } from '../session-actions';

interface MembersState extends EntityState<Member, string> {
  /** When the whole register was last received. Null before the first time. */
  syncedAt: number | null;
}

export const membersAdapter = createEntityAdapter<Member>();

const initialState: MembersState = membersAdapter.getInitialState({ syncedAt: null });

const { deleteMember, enrolMember, listMembers, renewMember, updateMember } = membersApi.endpoints;

const isWriteResponse = isAnyOf(
  enrolMember.matchFulfilled,
  renewMember.matchFulfilled,
  updateMember.matchFulfilled,
);

export const membersSlice = createSlice({
  name: 'members',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(isCacheReset, () => initialState)
      .addMatcher(listMembers.matchFulfilled, (state, { payload, meta }) => {
        membersAdapter.setAll(state, payload);
        state.syncedAt = meta.fulfilledTimeStamp;
      })
      .addMatcher(isWriteResponse, (state, { payload }) => membersAdapter.setOne(state, payload))
      .addMatcher(deleteMember.matchFulfilled, (state, { meta }) =>
        membersAdapter.removeOne(state, meta.arg.originalArgs),
      ),
});
