import { createSlice } from '@reduxjs/toolkit';
import { membersApi } from '../api/members-api';
import { isCacheReset } from '../session-actions';

/** Separate from the members, so that a refresh of the register does not rewrite every image. */
interface SignaturesState {
  byMemberId: Record<string, string | undefined>;
}

const initialState: SignaturesState = { byMemberId: {} };

const { deleteMember, getMember, listMembers } = membersApi.endpoints;

export const signaturesSlice = createSlice({
  name: 'signatures',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(isCacheReset, () => initialState)
      .addMatcher(getMember.matchFulfilled, (state, { payload }) => {
        if (payload.consent.signaturePng) {
          state.byMemberId[payload.id] = payload.consent.signaturePng;
        }
      })
      .addMatcher(listMembers.matchFulfilled, (state, { payload }) => {
        const memberIds = new Set(payload.map(member => member.id));
        for (const memberId of Object.keys(state.byMemberId)) {
          if (!memberIds.has(memberId)) {
            delete state.byMemberId[memberId];
          }
        }
      })
      .addMatcher(deleteMember.matchFulfilled, (state, { meta }) => {
        delete state.byMemberId[meta.arg.originalArgs];
      }),
});
