import { membersApi } from '../../src/redux/api/members-api';
import {
  selectExpiryGroups,
  selectMember,
  selectMembers,
  selectSortedMembers,
} from '../../src/redux/selectors';
import { clockRead } from '../../src/redux/slices/clock-slice';
import { draftStarted } from '../../src/redux/slices/enrolment-slice';
import { refreshCache } from '../../src/redux/thunks/sync';
import { flushTasks } from '../support/api-client';
import { buildMember } from '../support/builders';
import { buildCardSides, DEFAULT_FIELDS } from '../support/documents/side-readings';
import { buildNetworkFailure, createDeferredResponse } from '../support/fake-transport';
import { launchSignedInStore, MEMBER, SIGNATURE_PNG } from '../support/store';

jest.useFakeTimers();

const { deleteMember, updateMember } = membersApi.endpoints;
const { surname, taxCode, documentNumber } = DEFAULT_FIELDS;
const PERSONAL_DATA = new RegExp([surname, taxCode, documentNumber, SIGNATURE_PNG].join('|'));

describe('the member cache', () => {
  it('lists members by surname', async () => {
    const { dispatch, getState, transport } = await launchSignedInStore();
    const firstMember = buildMember({ id: 'member-2', surname: 'Amato' });
    transport.setRoute('GET /members', [MEMBER, firstMember]);

    await dispatch(refreshCache());

    expect(selectSortedMembers(getState())).toEqual([firstMember, MEMBER]);
  });

  it('moves a member from expiring to expired at local midnight', async () => {
    const { dispatch, getState } = await launchSignedInStore();

    dispatch(clockRead(Date.parse('2033-03-14T23:59:59+01:00')));
    const groupsBefore = selectExpiryGroups(getState());
    dispatch(clockRead(Date.parse('2033-03-15T00:00:00+01:00')));

    expect(groupsBefore).toEqual({ expired: [], expiring: [MEMBER] });
    expect(selectExpiryGroups(getState())).toEqual({ expired: [MEMBER], expiring: [] });
  });
});

describe('a list response that predates a write', () => {
  async function launchWithPendingList() {
    const store = await launchSignedInStore();
    const staleResponse = createDeferredResponse();
    store.transport.setRoute('GET /members', staleResponse.promise, buildNetworkFailure());
    store.dispatch(refreshCache());
    await flushTasks();
    return { ...store, staleResponse };
  }

  it('does not undo an edit', async () => {
    const { dispatch, getState, transport, staleResponse } = await launchWithPendingList();
    transport.setRoute('PATCH /members/:id', buildMember({ surname: 'Bianco' }));
    await dispatch(updateMember.initiate({ memberId: MEMBER.id, data: { surname: 'Bianco' } }));

    staleResponse.resolve([MEMBER]);
    await flushTasks();

    expect(selectMember(getState(), MEMBER.id)?.surname).toBe('Bianco');
  });

  it('does not undo a deletion', async () => {
    const { dispatch, getState, transport, staleResponse } = await launchWithPendingList();
    transport.setRoute('DELETE /members/:id', null);
    await dispatch(deleteMember.initiate(MEMBER.id));

    staleResponse.resolve([MEMBER]);
    await flushTasks();

    expect(selectMembers(getState())).toEqual([]);
  });
});

describe('deleting a member who has a cached signature and a renewal draft', () => {
  async function launchWithRenewalDraft() {
    const store = await launchSignedInStore();
    const [firstSide] = buildCardSides();
    store.dispatch(draftStarted({ kind: 'renew', memberId: MEMBER.id, firstSide }));
    await flushTasks();
    expect(store.services.stateStorage.dumpValues()).toContain(SIGNATURE_PNG);
    return store;
  }

  it('leaves no personal data, even when the next list request fails', async () => {
    const { dispatch, dumpStateAndStorage, transport } = await launchWithRenewalDraft();
    transport.setRoute('DELETE /members/:id', null);
    transport.setRoute('GET /members', buildNetworkFailure());

    dispatch(deleteMember.initiate(MEMBER.id));
    await flushTasks();

    expect(dumpStateAndStorage()).not.toMatch(PERSONAL_DATA);
  });

  it('leaves no personal data when the response is lost after the commit', async () => {
    const { dispatch, dumpStateAndStorage, transport } = await launchWithRenewalDraft();
    transport.setRoute('DELETE /members/:id', buildNetworkFailure());
    transport.setRoute('GET /members', []);

    dispatch(deleteMember.initiate(MEMBER.id));
    await flushTasks();

    expect(dumpStateAndStorage()).not.toMatch(PERSONAL_DATA);
  });

  it('leaves no personal data when another device did it', async () => {
    const { dispatch, dumpStateAndStorage, transport } = await launchWithRenewalDraft();
    transport.setRoute('GET /members', []);

    dispatch(refreshCache());
    await flushTasks();

    expect(dumpStateAndStorage()).not.toMatch(PERSONAL_DATA);
  });

  it('keeps the member while offline', async () => {
    const { dispatch, getState, transport } = await launchWithRenewalDraft();
    transport.setRoute('DELETE /members/:id', buildNetworkFailure());
    transport.setRoute('GET /members', buildNetworkFailure());

    dispatch(deleteMember.initiate(MEMBER.id));
    await flushTasks();

    expect(selectMembers(getState())).toEqual([MEMBER]);
  });
});
