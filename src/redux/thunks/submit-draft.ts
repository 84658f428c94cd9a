import { type Check, isFlag } from '../../domain/document';
import type { Draft } from '../../domain/draft';
import { buildMemberUpdate, type MemberPayload } from '../../domain/forms/member-payload';
import { getCurrentDocument } from '../../domain/member';
import type { Member, MemberUpdateRequest } from '../../types/api';
import { membersApi } from '../api/members-api';
import type { StoreThunk } from '../store';

export interface DraftSubmission {
  draft: Draft;
  payload: MemberPayload;
  /** The operator has reviewed every flag among them. */
  checks: Check[];
  allowEarlierExpiry: boolean;
}

const { enrolMember, renewMember, updateMember } = membersApi.endpoints;

// An untracked mutation leaves no copy of the member in the API slice.
const UNTRACKED = { track: false };

function sendDraft(submission: DraftSubmission): StoreThunk<Promise<Member>> {
  const { draft, payload, checks, allowEarlierExpiry } = submission;
  const overriddenFlags = checks.some(isFlag);
  const { acknowledgement, documentId, memberId, signaturePng } = draft;
  const document = { ...payload.document, id: documentId, checks, overriddenFlags };

  return dispatch => {
    if (draft.kind === 'renew') {
      const data = { ...payload.person, document, allowEarlierExpiry };
      return dispatch(renewMember.initiate({ memberId, data }, UNTRACKED)).unwrap();
    }
    if (!acknowledgement) {
      throw new Error('draft.acknowledgement is null in an enrolment.');
    }
    const consent = { ...acknowledgement, signaturePng };
    const data = { ...payload.person, id: memberId, document, consent };
    return dispatch(enrolMember.initiate(data, UNTRACKED)).unwrap();
  };
}

function buildCorrection(member: Member, submission: DraftSubmission): MemberUpdateRequest | null {
  const { draft, payload } = submission;
  if (getCurrentDocument(member).id !== draft.documentId) {
    // Another device has renewed the member since the first attempt.
    return null;
  }
  const person = { ...payload.person };
  if (draft.kind === 'renew') {
    // The server keeps the stored values of these fields when a renewal omits them.
    person.taxCode ??= member.taxCode;
    person.birthPlace ||= member.birthPlace;
  }
  return buildMemberUpdate(member, { ...payload, person });
}

/**
 * Rejects with an `ApiError`. The server answers a repeated request with the member that it
 * already stored, so fields corrected since the first attempt follow as an update.
 */
export function submitDraft(submission: DraftSubmission): StoreThunk<Promise<Member>> {
  return async dispatch => {
    const member = await dispatch(sendDraft(submission));
    const data = buildCorrection(member, submission);
    if (!data) {
      return member;
    }
    return dispatch(updateMember.initiate({ memberId: member.id, data }, UNTRACKED)).unwrap();
  };
}
