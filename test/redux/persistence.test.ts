import { reconcileSides } from '../../src/domain/document-parser/reconcile-sides';
import type { Draft } from '../../src/domain/draft';
import { buildMemberPayload } from '../../src/domain/forms/member-payload';
import { getMemberFields } from '../../src/domain/member';
import {
  selectAccess,
  selectAccountStage,
  selectDraft,
  selectHasLoadedMembers,
  selectMembers,
  selectSortedMembers,
} from '../../src/redux/selectors';
import { refreshCache } from '../../src/redux/thunks/sync';
import { flushTasks } from '../support/api-client';
import { buildCardSides, DEFAULT_FIELDS } from '../support/documents/side-readings';
import { FakeStorage } from '../support/fake-storage';
import { createStoreServices, launchStore, MEMBER, SIGNATURE_PNG } from '../support/store';
import version1Storage from './storage-version-1.json';

jest.useFakeTimers();

function createVersion1Services() {
  return {
    ...createStoreServices(),
    secretStorage: new FakeStorage(version1Storage.secretStorage),
    stateStorage: new FakeStorage(version1Storage.stateStorage),
  };
}

// Installed apps hold this data. Never regenerate the fixture: add a migration instead.
describe('storage written by version 1', () => {
  async function loadState() {
    return (await launchStore(createVersion1Services())).getState();
  }

  it('restores the session', async () => {
    expect((await loadState()).session).toMatchObject({
      isSignedIn: true,
      isSignInCodeSaved: true,
    });
  });

  it('restores the credentials', async () => {
    const { dispatch, transport } = await launchStore(createVersion1Services());

    await dispatch(refreshCache());

    expect(transport.requests[0].accessToken).toBe('access-1');
  });

  it('restores the preferences', async () => {
    expect((await loadState()).preferences).toMatchObject({
      language: 'it',
      appearance: 'light',
      notificationOffer: 'shown',
    });
  });

  it('restores the business and its notice', async () => {
    expect((await loadState()).business).toMatchObject({
      details: { name: 'Palestra Aurora', warnDays: 30 },
      noticeTextsByVersion: { 1: expect.stringContaining('identity details') },
    });
  });

  it('restores the entitlement', async () => {
    expect(selectAccess(await loadState())).toMatchObject({ planState: 'none', canVerify: true });
  });

  it('restores the members', async () => {
    expect(selectSortedMembers(await loadState()).map(getMemberFields)).toEqual([DEFAULT_FIELDS]);
  });

  it('restores the signatures', async () => {
    expect((await loadState()).signatures.byMemberId).toEqual({ 'member-1': SIGNATURE_PNG });
  });

  it('restores a draft that can be submitted', async () => {
    const { acknowledgement, review } = selectDraft(await loadState()) as Draft;

    expect(acknowledgement?.noticeVersion).toBe(1);
    expect(buildMemberPayload(review!.values).document.number).toBe('CA48213KD');
  });

  it('restores a first side that can be reconciled with the second', async () => {
    const { firstSide } = selectDraft(await loadState()) as Draft;
    const [frontSide] = buildCardSides();

    const reading = reconcileSides([firstSide!, frontSide], 'id_card', '2027-01-10');

    expect(reading).toMatchObject({ fields: DEFAULT_FIELDS, mrzStatus: 'valid' });
  });
});

function replaceField(json: string, name: string, value: unknown) {
  return JSON.stringify({ ...JSON.parse(json), [name]: JSON.stringify(value) });
}

describe.each<[string, (json: string, fieldName: string) => string | Promise<string>]>([
  ['invalid JSON', json => json.slice(0, -10)],
  ['a JSON array', () => '[]'],
  ['a JSON null', () => 'null'],
  ['a field of the wrong type', (json, fieldName) => replaceField(json, fieldName, {})],
  ['a null field', (json, fieldName) => replaceField(json, fieldName, null)],
  ['a missing field', (json, fieldName) => replaceField(json, fieldName, undefined)],
  ['a newer version', json => replaceField(json, '_persist', { version: 999, rehydrated: true })],
  ['a storage error', () => Promise.reject(new Error('The file cannot be read.'))],
])('after reading %s', (_, corruptItem) => {
  beforeEach(() => {
    // redux-persist logs each rejected migration in development.
    jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => {
    jest.restoreAllMocks();
  });

  async function launchWithCorruptSlice(
    sliceName: string,
    fieldName: string,
    services = createVersion1Services(),
  ) {
    const { stateStorage } = services;
    const getItem = jest.spyOn(stateStorage, 'getItem').mockImplementation(async key => {
      const json = stateStorage.items.get(key) as string;
      return key === `persist:${sliceName}` ? corruptItem(json, fieldName) : json;
    });
    const store = await launchStore(services);
    getItem.mockRestore();
    return store;
  }

  it('resets the members slice alone', async () => {
    const { getState } = await launchWithCorruptSlice('members', 'ids');

    expect(selectHasLoadedMembers(getState())).toBe(false);
    expect(selectAccountStage(getState())).toBe('ready');
  });

  it('refetches the members and stores them readably', async () => {
    const { dispatch, services } = await launchWithCorruptSlice('members', 'ids');

    dispatch(refreshCache());
    await flushTasks();

    expect(selectMembers((await launchStore(services)).getState())).toEqual([MEMBER]);
  });

  it('restores the session from the credentials', async () => {
    const { getState } = await launchWithCorruptSlice('session', 'isSignedIn');

    expect(selectAccountStage(getState())).toBe('ready');
  });

  it('restores no session without credentials', async () => {
    const services = { ...createVersion1Services(), secretStorage: new FakeStorage() };

    const { getState } = await launchWithCorruptSlice('session', 'isSignedIn', services);

    expect(selectAccountStage(getState())).toBe('signed_out');
  });
});
