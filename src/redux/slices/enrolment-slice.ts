import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as generateUuid } from 'uuid';
import { type Draft, type DraftStep, isDraftExpired } from '../../domain/draft';
import type { MemberFormValues } from '../../domain/forms/member-form';
import type { Member } from '../../types/api';
import { membersApi } from '../api/members-api';
import { isAccountChange } from '../session-actions';
import { clockRead } from './clock-slice';

interface EnrolmentState {
  draft: Draft | null;
}

type DraftIds = Pick<Draft, 'memberId' | 'documentId'>;

const initialState: EnrolmentState = { draft: null };

const { deleteMember, listMembers, updateMember } = membersApi.endpoints;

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
    isStored: false,
    ...overrides,
  };
}

function hasDraftDocument(member: Member, draft: Draft | null): boolean {
  return member.documents.some(document => document.id === draft?.documentId);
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
      // Resuming a stored draft would undo the edit.
      .addMatcher(updateMember.matchFulfilled, (state, { payload: member }) =>
        hasDraftDocument(member, state.draft) ? initialState : state,
      )
      .addMatcher(listMembers.matchFulfilled, (state, { payload: members }) => {
        const { draft } = state;
        const member = members.find(({ id }) => id === draft?.memberId);
        if (draft && member) {
          draft.isStored = hasDraftDocument(member, draft);
        } else if (draft?.kind === 'renew' || draft?.isStored) {
          // Another device has deleted the member.
          state.draft = null;
        }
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
