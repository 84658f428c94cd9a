import { buildMemberFormValues } from '../../src/domain/forms/member-form';
import { buildMemberPayload } from '../../src/domain/forms/member-payload';
import { selectMember } from '../../src/redux/selectors';
import { type DraftSubmission, submitDraft } from '../../src/redux/thunks/submit-draft';
import { flushTasks } from '../support/api-client';
import { buildDocument, buildDraft, buildMember } from '../support/builders';
import { buildErrorResponse, buildNetworkFailure } from '../support/fake-transport';
import { launchSignedInStore, MEMBER, SIGNATURE_PNG } from '../support/store';

jest.useFakeTimers();

const ACKNOWLEDGEMENT = { noticeVersion: 3, acknowledgedAt: '2027-01-10T10:00:00Z' };
const ENROLMENT = buildDraft({ acknowledgement: ACKNOWLEDGEMENT, signaturePng: SIGNATURE_PNG });
const RENEWAL = buildDraft({ kind: 'renew' });

function buildSubmission(draft = ENROLMENT, editedValues = {}): DraftSubmission {
  const payload = buildMemberPayload({ ...buildMemberFormValues(MEMBER), ...editedValues });
  return { draft, payload, checks: [], allowEarlierExpiry: false };
}

async function launchWithWriteRoutes() {
  const store = await launchSignedInStore();
  store.transport.setRoute('POST /members', MEMBER);
  store.transport.setRoute('POST /members/:id/renew', MEMBER);
  store.transport.setRoute('PATCH /members/:id', MEMBER);
  return store;
}

describe('submitDraft', () => {
  it('sends an enrolment with the ids and the consent of the draft', async () => {
    const { dispatch, transport } = await launchWithWriteRoutes();
    const submission = buildSubmission();
    const { person, document } = submission.payload;

    await dispatch(submitDraft(submission));

    expect(transport.listRequests('POST /members')[0].body).toEqual({
      ...person,
      id: ENROLMENT.memberId,
      document: { ...document, id: ENROLMENT.documentId, checks: [], overriddenFlags: false },
      consent: { ...ACKNOWLEDGEMENT, signaturePng: SIGNATURE_PNG },
    });
  });

  it('sends a renewal with allowEarlierExpiry and without consent', async () => {
    const { dispatch, transport } = await launchWithWriteRoutes();
    const submission = { ...buildSubmission(RENEWAL), allowEarlierExpiry: true };

    await dispatch(submitDraft(submission));

    expect(transport.listRequests('POST /members/member-1/renew')[0].body).toEqual({
      ...submission.payload.person,
      document: expect.objectContaining({ id: RENEWAL.documentId }),
      allowEarlierExpiry: true,
    });
  });

  it.each([
    ['pass', false],
    ['warn', true],
    ['fail', true],
  ] as const)('sends a %s check with overriddenFlags=%s', async (result, overriddenFlags) => {
    const { dispatch, transport } = await launchWithWriteRoutes();
    const checks = [{ code: 'mrz_checksum' as const, result, detail: '' }];

    await dispatch(submitDraft({ ...buildSubmission(), checks }));

    expect(transport.requests[0].body?.document).toMatchObject({ checks, overriddenFlags });
  });

  it('caches the new member without a list response', async () => {
    const { dispatch, getState, transport } = await launchWithWriteRoutes();
    const newMember = buildMember({ id: 'member-2' });
    transport.setRoute('POST /members', newMember);
    transport.setRoute('GET /members', buildNetworkFailure());

    await dispatch(submitDraft(buildSubmission({ ...ENROLMENT, memberId: newMember.id })));

    expect(selectMember(getState(), newMember.id)).toEqual(newMember);
  });

  it('refetches the entitlement', async () => {
    const { dispatch, transport } = await launchWithWriteRoutes();

    dispatch(submitDraft(buildSubmission()));
    await flushTasks();

    expect(transport.listRequests('GET /entitlement')).toHaveLength(1);
  });

  it('rejects with the ApiError of a refusal', async () => {
    const { dispatch, transport } = await launchWithWriteRoutes();
    transport.setRoute('POST /members', buildErrorResponse(409, 'duplicate_member'));

    const result = dispatch(submitDraft(buildSubmission()));

    await expect(result).rejects.toEqual({ code: 'duplicate_member' });
  });

  it('sends no update when the stored member equals the submission', async () => {
    const { dispatch, transport } = await launchWithWriteRoutes();

    await dispatch(submitDraft(buildSubmission()));

    expect(transport.listRequests('PATCH /members/:id')).toEqual([]);
  });

  it.each(['taxCode', 'birthPlace'])('does not erase the %s that a renewal omits', async name => {
    const { dispatch, transport } = await launchWithWriteRoutes();

    await dispatch(submitDraft(buildSubmission(RENEWAL, { [name]: '' })));

    expect(transport.listRequests('PATCH /members/:id')).toEqual([]);
  });
});

describe('submitDraft after a lost response', () => {
  async function launchWithLostResponse(storedMember = MEMBER) {
    const store = await launchWithWriteRoutes();
    store.transport.setRoute('POST /members', buildNetworkFailure(), storedMember);
    const firstAttempt = store.dispatch(submitDraft(buildSubmission()));
    await expect(firstAttempt).rejects.toEqual({ code: 'offline' });
    return store;
  }

  it('repeats the same request', async () => {
    const { dispatch, transport } = await launchWithLostResponse();

    await dispatch(submitDraft(buildSubmission()));

    const [firstRequest, secondRequest] = transport.listRequests('POST /members');
    expect(secondRequest).toEqual(firstRequest);
  });

  it('sends the corrections made since the first attempt as an update', async () => {
    const { dispatch, transport } = await launchWithLostResponse();
    const corrections = { surname: 'Bianco', documentNumber: 'CA48213KO' };

    await dispatch(submitDraft(buildSubmission(ENROLMENT, corrections)));

    expect(transport.listRequests('PATCH /members/member-1').map(({ body }) => body)).toEqual([
      { surname: 'Bianco', document: { id: ENROLMENT.documentId, number: 'CA48213KO' } },
    ]);
  });

  it('does not overwrite a document that another device has added since', async () => {
    const newerDocument = buildDocument({ id: 'document-2', number: 'YA7730215' });
    const documents = [newerDocument, buildDocument({ current: false })];
    const { dispatch, transport } = await launchWithLostResponse(buildMember({ documents }));

    await dispatch(submitDraft(buildSubmission()));

    expect(transport.listRequests('PATCH /members/:id')).toEqual([]);
  });
});
