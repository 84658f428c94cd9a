import { signInCodeApi } from '../../src/redux/api/sign-in-code-api';
import { selectAccountStage, selectMembers } from '../../src/redux/selectors';
import { draftStarted } from '../../src/redux/slices/enrolment-slice';
import { preferencesChanged } from '../../src/redux/slices/preferences-slice';
import {
  deleteBusiness,
  signInOrCreateAccount,
  signInWithCode,
  signOut,
} from '../../src/redux/thunks/session';
import { refreshCache } from '../../src/redux/thunks/sync';
import {
  CREDENTIALS,
  flushTasks,
  INVALID_SESSION,
  INVALID_SIGN_IN_CODE,
  NEW_TOKENS,
  readCredentials,
} from '../support/api-client';
import {
  buildErrorResponse,
  buildNetworkFailure,
  createDeferredResponse,
  type FakeTransport,
} from '../support/fake-transport';
import { createStoreServices, launchSignedInStore, launchStore } from '../support/store';

jest.useFakeTimers();

function refuseSession(transport: FakeTransport, signInResponse: object) {
  transport.setRoute('GET /:resource', INVALID_SESSION);
  transport.setRoute('POST /auth/refresh', INVALID_SESSION);
  transport.setRoute('POST /auth/sign-in', signInResponse);
}

describe('signInOrCreateAccount', () => {
  it('leads to setup for a new account', async () => {
    const { dispatch, getState, transport } = await launchStore(createStoreServices(null));
    transport.setRoute('POST /auth/sign-in', { ...NEW_TOKENS, signInCode: 'code-2' });

    await dispatch(signInOrCreateAccount());

    expect(selectAccountStage(getState())).toBe('setup');
  });

  it('uses a code that outlived a reinstallation', async () => {
    const { dispatch, transport } = await launchStore();
    transport.setRoute('POST /auth/sign-in', NEW_TOKENS);

    await dispatch(signInOrCreateAccount());

    expect(transport.requests).toMatchObject([{ body: { signInCode: 'code-1' } }]);
  });

  it.each([
    ['removes the stored code when it is refused', INVALID_SIGN_IN_CODE, null],
    ['keeps the stored code after a network failure', buildNetworkFailure(), CREDENTIALS],
  ])('%s', async (_, response, expectedCredentials) => {
    const { dispatch, services, transport } = await launchStore();
    transport.setRoute('POST /auth/sign-in', response);

    dispatch(signInOrCreateAccount());
    await flushTasks();

    expect(readCredentials(services.secretStorage)).toEqual(expectedCredentials);
  });
});

describe('signInWithCode', () => {
  it('drops the cache of the previous account', async () => {
    const { dispatch, getState, transport } = await launchSignedInStore();
    transport.setRoute('POST /auth/sign-in', NEW_TOKENS);

    await dispatch(signInWithCode('code-2'));

    expect(selectMembers(getState())).toEqual([]);
  });

  it('keeps the current session when the code is mistyped', async () => {
    const { dispatch, getState, transport } = await launchSignedInStore();
    transport.setRoute('POST /auth/sign-in', INVALID_SIGN_IN_CODE);

    await dispatch(signInWithCode('mistyped'));

    expect(selectAccountStage(getState())).toBe('ready');
  });
});

describe.each([
  ['signed_out', signOut],
  ['business_deleted', deleteBusiness],
  ['revoked', refreshCache],
])('a session that ends as %s', (endReason, createThunk) => {
  async function launchAndEndSession() {
    const store = await launchSignedInStore();
    store.dispatch(draftStarted({ signaturePng: 'draft-signature' }));
    store.dispatch(preferencesChanged({ language: 'it' }));
    await flushTasks();
    refuseSession(store.transport, INVALID_SIGN_IN_CODE);
    store.transport.setRoute('DELETE /business', null);
    store.dispatch<unknown>(createThunk());
    await flushTasks();
    return store;
  }

  it('records the reason', async () => {
    const { getState } = await launchAndEndSession();

    expect(getState().session).toMatchObject({ isSignedIn: false, endReason });
  });

  it('leaves no data of the account in the state or in stateStorage', async () => {
    const { dumpStateAndStorage } = await launchAndEndSession();

    expect(dumpStateAndStorage()).not.toMatch(/member-1|Aurora|memberCap|draft-signature/);
  });

  it('removes the credentials, the notifications and the exported files', async () => {
    const { services } = await launchAndEndSession();

    expect(readCredentials(services.secretStorage)).toBeNull();
    expect(services.notifications.cancelAll).toHaveBeenCalled();
    expect(services.sharing.removeSharedFiles).toHaveBeenCalled();
  });

  it('keeps the preferences across a restart', async () => {
    const { services } = await launchAndEndSession();

    const { getState } = await launchStore(services);

    expect(getState().preferences.language).toBe('it');
  });
});

describe('signOut', () => {
  it('revokes the session with a fresh access token', async () => {
    const { dispatch, transport } = await launchSignedInStore();
    transport.setRoute('POST /auth/refresh', { accessToken: 'access-2' });
    transport.setRoute('POST /auth/sign-out', null);

    await dispatch(signOut());

    expect(transport.listRequests('POST /auth/sign-out')[0].accessToken).toBe('access-2');
  });

  it('discards a response that arrives afterwards', async () => {
    const { dispatch, dumpStateAndStorage, getState, transport } = await launchSignedInStore();
    const members = selectMembers(getState());
    const lateResponse = createDeferredResponse();
    transport.setRoute('GET /members', lateResponse.promise);
    transport.setRoute('POST /auth/refresh', buildNetworkFailure());
    dispatch(refreshCache());
    await flushTasks();

    await dispatch(signOut());
    lateResponse.resolve(members);
    await flushTasks();

    expect(dumpStateAndStorage()).not.toContain(members[0].surname);
  });

  it('is not reported as a revocation by a later request', async () => {
    const { dispatch, getState, transport } = await launchSignedInStore();
    transport.setRoute('POST /auth/refresh', buildNetworkFailure());

    await dispatch(signOut());
    await dispatch(refreshCache());

    expect(getState().session.endReason).toBe('signed_out');
  });
});

describe('the session survives', () => {
  it.each([
    ['a network failure', buildNetworkFailure()],
    ['a server error', buildErrorResponse(503, 'service_unavailable')],
    ['throttling', buildErrorResponse(429, 'throttled')],
  ])('%s during its renewal', async (_, signInResponse) => {
    const { dispatch, getState, transport } = await launchSignedInStore();
    refuseSession(transport, signInResponse);

    await dispatch(refreshCache());

    expect(selectAccountStage(getState())).toBe('ready');
  });

  it('a failed deletion of the business', async () => {
    const { dispatch, getState, transport } = await launchSignedInStore();
    transport.setRoute('DELETE /business', buildNetworkFailure());

    await dispatch(deleteBusiness());

    expect(selectAccountStage(getState())).toBe('ready');
  });
});

describe('replaceSignInCode', () => {
  it.each([
    ['succeeds', NEW_TOKENS],
    ['loses its response', buildNetworkFailure()],
  ])('asks to save the new code when its first sign-in %s', async (_, signInResponse) => {
    const { dispatch, getState, transport } = await launchSignedInStore();
    transport.setRoute('POST /auth/sign-in-code', { signInCode: 'code-2' });
    transport.setRoute('POST /auth/sign-in', signInResponse);

    await dispatch(signInCodeApi.endpoints.replaceSignInCode.initiate());

    expect(transport.listRequests('POST /auth/sign-in')[0].body?.signInCode).toBe('code-2');
    expect(getState().session).toMatchObject({ isSignedIn: true, isSignInCodeSaved: false });
  });
});
