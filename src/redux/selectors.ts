import { createSelector } from '@reduxjs/toolkit';
import { getAccess } from '../domain/access';
import type { IsoDate } from '../domain/dates';
import { type Draft, hasDraftContent } from '../domain/draft';
import { DEFAULT_WARN_DAYS } from '../domain/expiry';
import { groupByExpiry } from '../domain/expiry-groups';
import { getExpiryDate } from '../domain/member';
import { buildSearchIndex } from '../domain/search';
import type { Business, Member } from '../types/api';
import { membersAdapter } from './slices/members-slice';
import type { StoreState } from './store';

export const { selectAll: selectMembers } = membersAdapter.getSelectors(
  (state: StoreState) => state.members,
);

export function selectMember(state: StoreState, memberId: string): Member | undefined {
  return state.members.entities[memberId];
}

export function selectBusiness(state: StoreState): Business | null {
  return state.business.details;
}

export function selectWarnDays(state: StoreState): number {
  return selectBusiness(state)?.warnDays ?? DEFAULT_WARN_DAYS;
}

export function selectToday(state: StoreState): IsoDate {
  return state.clock.today;
}

export function selectIsOffline(state: StoreState): boolean {
  return state.connection.isOffline;
}

export function selectHasLoadedMembers(state: StoreState): boolean {
  return state.members.syncedAt !== null;
}

export function selectDraft(state: StoreState): Draft | null {
  return state.enrolment.draft;
}

export function selectResumableDraft(state: StoreState): Draft | null {
  const draft = selectDraft(state);
  return draft && hasDraftContent(draft) ? draft : null;
}

export function selectRenewedMember(state: StoreState): Member | undefined {
  const draft = selectDraft(state);
  return draft?.kind === 'renew' ? selectMember(state, draft.memberId) : undefined;
}

export function selectAccountStage(
  state: StoreState,
): 'signed_out' | 'loading' | 'setup' | 'ready' {
  if (!state.session.isSignedIn) {
    return 'signed_out';
  }
  if (selectBusiness(state)) {
    return 'ready';
  }
  return state.business.needsSetup ? 'setup' : 'loading';
}

export const selectAccess = createSelector(
  [(state: StoreState) => state.business.entitlement, selectToday],
  (entitlement, today) => entitlement && getAccess(entitlement, today),
);

export const selectExpiryDates = createSelector([selectMembers], members =>
  members.map(getExpiryDate),
);

export const selectSearchIndex = createSelector([selectMembers], buildSearchIndex);

export const selectSortedMembers = createSelector([selectSearchIndex], searchIndex =>
  searchIndex.map(entry => entry.member),
);

export const selectExpiryGroups = createSelector(
  [selectSortedMembers, selectToday, selectWarnDays],
  groupByExpiry,
);
