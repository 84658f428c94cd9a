import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as generateUuid } from 'uuid';
import { type Draft, type DraftStep, isDraftExpired } from '../../domain/draft';
import type { MemberFormValues } from '../../domain/forms/member-form';
import { membersApi } from '../api/members-api';
import { isAccountChange } from '../session-actions';
import { clockRead } from './clock-slice';

interface EnrolmentState {
  draft: Draft | null;
}

type DraftIds = Pick<Draft, 'memberId' | 'documentId'>;

const initialState: EnrolmentState = { draft: null };

const { deleteMember, listMembers } = membersApi.endpoints;

function generateIds(): DraftIds {
  return { memberId: generateUuid(), documentId: generateUuid() };
}

function createDraft(overrides: Partial<Draft>): Draft {
  return {
    kind: 'enrol',
    ...generateIds(),
    startedAt: Date.now(),
    step: overrides.kind === 'renew' ? 'document_type' : 'privacy',
    acknowledgement: null,
    signaturePng: null,
    documentType: 'id_card',
    firstSide: null,
    review: null,
    ...overrides,
  };
}

export const enrolmentSlice = createSlice({
  name: 'enrolment',
  initialState,
  reducers: {
    draftStarted: {
      prepare: (overrides: Partial<Draft> = {}) => ({ payload: createDraft(overrides) }),
      reducer: (_, { payload }: PayloadAction<Draft>) => ({ draft: payload }),
    },
    draftChanged(state, { payload }: PayloadAction<Partial<Draft>>) {
      state.draft &&= { ...state.draft, ...payload };
    },
    /**
     * Returns to an earlier step, and drops what was scanned at or after it. The ids change, so the
     * next scan cannot pass as a correction of a submission whose response was lost.
     */
    draftRewound: {
      prepare: (step: DraftStep) => ({ payload: { step, ...generateIds() } }),
      reducer({ draft }, { payload }: PayloadAction<DraftIds & { step: DraftStep }>) {
        if (draft) {
          draft.step = payload.step;
          draft.documentId = payload.documentId;
          draft.memberId = draft.kind === 'enrol' ? payload.memberId : draft.memberId;
          draft.firstSide = payload.step === 'second_photo' ? draft.firstSide : null;
          draft.review = null;
        }
      },
    },
    draftValuesEdited({ draft }, { payload }: PayloadAction<MemberFormValues>) {
      if (draft?.review) {
        draft.review.values = payload;
      }
    },
    draftCleared: () => initialState,
    /** A slow response may arrive after the operator has started another draft. */
    draftConfirmed: (state, { payload: documentId }: PayloadAction<string>) =>
      state.draft?.documentId === documentId ? initialState : state,
  },
  extraReducers: builder =>
    builder
      .addCase(clockRead, (state, { payload: now }) =>
        state.draft && isDraftExpired(state.draft, now) ? initialState : state,
      )
      .addMatcher(isAccountChange, () => initialState)
      .addMatcher(deleteMember.matchFulfilled, (state, { meta }) =>
        state.draft?.memberId === meta.arg.originalArgs ? initialState : state,
      )
      .addMatcher(listMembers.matchFulfilled, (state, { payload: members }) => {
        const isMemberListed = members.some(member => member.id === state.draft?.memberId);
        return state.draft?.kind === 'renew' && !isMemberListed ? initialState : state;
      }),
});

export const {
  draftChanged,
  draftCleared,
  draftConfirmed,
  draftRewound,
  draftStarted,
  draftValuesEdited,
} = enrolmentSlice.actions;
