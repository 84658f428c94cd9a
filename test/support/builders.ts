import type { Draft } from '../../src/domain/draft';
import type { Business, Entitlement, Member, MemberDocument } from '../../src/types/api';
import { DEFAULT_FIELDS } from './documents/fields';

const CREATED_AT = '2027-01-05T09:30:00Z';

const { documentNumber, issuingCountry, issueDate, expiryDate, ...DEFAULT_PERSON } = DEFAULT_FIELDS;

/** Pass it to `buildEntitlement` for a monthly plan that this device holds. */
export const ACTIVE_PLAN = {
  plan: 'starter_monthly',
  status: 'active',
  expiresAt: '2099-02-05T09:30:00Z',
  isActiveDevice: true,
  hasActiveDevice: true,
} satisfies Partial<Entitlement>;

export function buildDocument(overrides: Partial<MemberDocument> = {}): MemberDocument {
  return {
    id: 'document-1',
    type: 'id_card',
    number: documentNumber,
    issuingCountry,
    issueDate,
    expiryDate,
    current: true,
    checks: [],
    overriddenFlags: false,
    verifiedAt: CREATED_AT,
    editedAt: null,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    ...DEFAULT_PERSON,
    id: 'member-1',
    guardianName: '',
    status: 'confirmed',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    documents: [buildDocument()],
    consent: { id: 'consent-1', noticeVersion: 1, acknowledgedAt: CREATED_AT, hasSignature: false },
    ...overrides,
  };
}

export function buildBusiness(overrides: Partial<Business> = {}): Business {
  return {
    id: 'business-1',
    ownerUserId: 'user-1',
    name: 'Palestra Aurora',
    type: 'gym',
    privacyNoticeText: 'Palestra Aurora keeps your identity details to manage your membership.',
    privacyNoticeVersion: 1,
    warnDays: 30,
    trialStartedAt: CREATED_AT,
    verificationsUsed: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** The default is an unused trial without a plan. */
export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    plan: 'none',
    status: 'expired',
    expiresAt: null,
    isActiveDevice: false,
    hasActiveDevice: false,
    verificationsUsed: 0,
    verificationLimit: 10,
    verificationsLeft: 10,
    trialEndsAt: '2027-02-04T09:30:00Z',
    trialDaysLeft: 30,
    memberCount: 0,
    memberCap: 150,
    ...overrides,
  };
}

/** The default is an enrolment at its first step. */
export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    kind: 'enrol',
    memberId: 'member-1',
    documentId: 'document-1',
    startedAt: Date.parse(CREATED_AT),
    step: 'privacy',
    acknowledgement: null,
    signaturePng: null,
    documentType: 'id_card',
    firstSide: null,
    review: null,
    isStored: false,
    ...overrides,
  };
}
