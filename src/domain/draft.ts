import type { CaptureTarget, DocumentReading, DocumentType } from './document';
import { assessCapture } from './document-parser/assess-capture';
import type { SideReading } from './document-parser/parse-side';
import type { MemberFormValues } from './forms/member-form';

const DRAFT_LIFETIME_MS = 24 * 60 * 60 * 1000;

export type DraftStep = 'privacy' | 'document_type' | 'first_photo' | 'second_photo' | 'review';

export interface Acknowledgement {
  noticeVersion: number;
  acknowledgedAt: string;
}

export interface DraftReview {
  reading: DocumentReading;
  values: MemberFormValues;
}

/** An enrolment or a renewal in progress. It is persisted, so it never holds a photo. */
export interface Draft {
  kind: 'enrol' | 'renew';
  /** The app generates both ids, so that the server recognises a repeated request. */
  memberId: string;
  documentId: string;
  startedAt: number;
  step: DraftStep;
  acknowledgement: Acknowledgement | null;
  signaturePng: string | null;
  documentType: DocumentType;
  /** Null until a photo that needs a second one is accepted. */
  firstSide: SideReading | null;
  review: DraftReview | null;
  /** True once the register lists its document: the response to its submission was lost. */
  isStored: boolean;
}

export function isDraftExpired(draft: Draft, now: number): boolean {
  return now - draft.startedAt >= DRAFT_LIFETIME_MS;
}

export function hasDraftContent(draft: Draft): boolean {
  return Boolean(draft.acknowledgement || draft.signaturePng || draft.firstSide || draft.review);
}

export function listDraftSteps(draft: Draft): DraftStep[] {
  const expectsCard = draft.documentType === 'id_card' && draft.step !== 'review';
  return [
    ...(draft.kind === 'enrol' ? (['privacy'] as const) : []),
    'document_type',
    'first_photo',
    ...(draft.firstSide || expectsCard ? (['second_photo'] as const) : []),
    'review',
  ];
}

export function getCaptureTarget({ documentType, firstSide }: Draft): CaptureTarget {
  const assessment = firstSide && assessCapture(documentType, [firstSide]);
  if (assessment?.status === 'incomplete') {
    return assessment.nextTarget;
  }
  return documentType === 'passport' ? 'passport_page' : 'card_front';
}
