import {
  getCaptureTarget,
  hasDraftContent,
  isDraftExpired,
  listDraftSteps,
} from '../../src/domain/draft';
import { buildDraft } from '../support/builders';
import { buildCardSides } from '../support/documents/side-readings';

const [FRONT_SIDE, BACK_SIDE] = buildCardSides();

describe('isDraftExpired', () => {
  const draft = buildDraft({ startedAt: Date.parse('2027-01-10T10:00:00Z') });

  it('returns false just before 24 hours', () => {
    expect(isDraftExpired(draft, Date.parse('2027-01-11T09:59:59Z'))).toBe(false);
  });

  it('returns true at 24 hours', () => {
    expect(isDraftExpired(draft, Date.parse('2027-01-11T10:00:00Z'))).toBe(true);
  });
});

describe('hasDraftContent', () => {
  it('returns false for a new draft', () => {
    expect(hasDraftContent(buildDraft())).toBe(false);
  });

  it.each([
    ['acknowledgement', { noticeVersion: 1, acknowledgedAt: '2027-01-10T10:00:00Z' }],
    ['signaturePng', 'iVBORw0KGgo='],
    ['firstSide', FRONT_SIDE],
    ['review', {}],
  ])('returns true when %s is set', (name, value) => {
    expect(hasDraftContent(buildDraft({ [name]: value }))).toBe(true);
  });
});

describe('listDraftSteps', () => {
  it('lists five steps for an enrolment with an ID card', () => {
    const steps = listDraftSteps(buildDraft());

    expect(steps).toEqual(['privacy', 'document_type', 'first_photo', 'second_photo', 'review']);
  });

  it('omits privacy in a renewal', () => {
    expect(listDraftSteps(buildDraft({ kind: 'renew' }))).not.toContain('privacy');
  });

  it('omits the second photo for a passport', () => {
    expect(listDraftSteps(buildDraft({ documentType: 'passport' }))).not.toContain('second_photo');
  });

  it('omits the second photo for a card that reached review with one', () => {
    expect(listDraftSteps(buildDraft({ step: 'review' }))).not.toContain('second_photo');
  });

  it('adds the second photo when a card was scanned in place of a passport', () => {
    const draft = buildDraft({ documentType: 'passport', firstSide: FRONT_SIDE });

    expect(listDraftSteps(draft)).toContain('second_photo');
  });
});

describe('getCaptureTarget', () => {
  it.each([
    ['card_front', 'first for an ID card', {}],
    ['passport_page', 'for a passport', { documentType: 'passport' }],
    ['card_back', 'after the front', { firstSide: FRONT_SIDE }],
    ['card_front', 'after the back', { firstSide: BACK_SIDE }],
  ] as const)('returns %s %s', (expectedTarget, _, overrides) => {
    expect(getCaptureTarget(buildDraft(overrides))).toBe(expectedTarget);
  });
});
