import type { DraftReview } from '../../src/domain/draft';
import { selectDraft } from '../../src/redux/selectors';
import { cacheDiscarded } from '../../src/redux/session-actions';
import { clockRead } from '../../src/redux/slices/clock-slice';
import { draftConfirmed, draftRewound, draftStarted } from '../../src/redux/slices/enrolment-slice';
import { preferencesChanged } from '../../src/redux/slices/preferences-slice';
import { refreshCache } from '../../src/redux/thunks/sync';
import { flushTasks } from '../support/api-client';
import { buildDraft } from '../support/builders';
import { buildCardSides } from '../support/documents/side-readings';
import { launchSignedInStore, launchStore, SIGNATURE_PNG } from '../support/store';

jest.useFakeTimers();

const DRAFT = buildDraft({
  memberId: 'member-2',
  startedAt: Date.parse('2027-01-10T10:00:00Z'),
  step: 'review',
  signaturePng: SIGNATURE_PNG,
  firstSide: buildCardSides()[0],
  review: {} as DraftReview,
});

async function launchWithDraft() {
  const store = await launchSignedInStore();
  store.dispatch(draftStarted(DRAFT));
  await flushTasks();
  return store;
}

describe('draftStarted', () => {
  it('carries neither ids nor the signature over from the previous draft', async () => {
    const { dispatch, getState } = await launchWithDraft();

    dispatch(draftStarted());

    expect(JSON.stringify(selectDraft(getState()))).not.toMatch(/member-2|document-1|iVBOR/);
  });

  it.each([
    ['enrol', 'privacy'],
    ['renew', 'document_type'],
  ] as const)('starts kind %s at step %s', (kind, expectedStep) => {
    expect(draftStarted({ kind }).payload.step).toBe(expectedStep);
  });
});

describe('an enrolment draft', () => {
  it('survives a restart', async () => {
    const { services } = await launchWithDraft();

    const { getState } = await launchStore(services);

    expect(selectDraft(getState())).toEqual(DRAFT);
  });

  it('survives a refresh of the register', async () => {
    const { dispatch, getState } = await launchWithDraft();

    await dispatch(refreshCache());

    expect(selectDraft(getState())).toEqual(DRAFT);
  });

  it.each([
    ['midnight', clockRead(Date.parse('2027-01-11T00:00:00+01:00'))],
    ['a discarded cache', cacheDiscarded()],
    ['the late confirmation of an earlier draft', draftConfirmed('document-0')],
  ])('survives %s', async (_, action) => {
    const { dispatch, getState } = await launchWithDraft();

    dispatch(action);

    expect(selectDraft(getState())).toEqual(DRAFT);
  });

  it.each([
    ['after 24 hours', clockRead(Date.parse('2027-01-11T10:00:00Z'))],
    ['when confirmed', draftConfirmed(DRAFT.documentId)],
  ])('leaves the state and stateStorage %s', async (_, action) => {
    const { dispatch, dumpStateAndStorage } = await launchWithDraft();

    dispatch(action);
    await flushTasks();

    expect(dumpStateAndStorage()).not.toContain(DRAFT.memberId);
  });
});

describe('draftRewound', () => {
  it.each([
    ['second_photo', 'keeps', DRAFT.firstSide],
    ['first_photo', 'drops', null],
  ] as const)('to %s drops the review and %s the first side', async (step, _, firstSide) => {
    const { dispatch, getState } = await launchWithDraft();

    dispatch(draftRewound(step));

    expect(selectDraft(getState())).toEqual({
      ...DRAFT,
      step,
      firstSide,
      review: null,
      memberId: expect.not.stringMatching(DRAFT.memberId),
      documentId: expect.not.stringMatching(DRAFT.documentId),
    });
  });
});

describe('draftConfirmed', () => {
  it.each([
    ['not_due', 'due'],
    ['shown', 'shown'],
  ] as const)('turns notificationOffer %s into %s', async (notificationOffer, expectedOffer) => {
    const { dispatch, getState } = await launchWithDraft();
    dispatch(preferencesChanged({ notificationOffer }));

    dispatch(draftConfirmed(DRAFT.documentId));

    expect(getState().preferences.notificationOffer).toBe(expectedOffer);
  });
});
