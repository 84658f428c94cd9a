import { selectIsOffline, selectMembers } from '../../src/redux/selectors';
import { connectionLost } from '../../src/redux/slices/connection-slice';
import { refreshCache, startLiveUpdates } from '../../src/redux/thunks/sync';
import { flushTasks } from '../support/api-client';
import {
  buildErrorResponse,
  buildNetworkFailure,
  createDeferredResponse,
} from '../support/fake-transport';
import { launchSignedInStore, MEMBER } from '../support/store';

jest.useFakeTimers();

const ALL_ROUTES = ['GET /business', 'GET /entitlement', 'GET /members'];

describe('refreshCache', () => {
  it('refetches the business, the entitlement and the members', async () => {
    const { dispatch, transport } = await launchSignedInStore();

    await dispatch(refreshCache());

    expect(transport.requests.map(({ route }) => route).sort()).toEqual(ALL_ROUTES);
  });

  it('keeps the cached members when it fails', async () => {
    const { dispatch, getState, transport } = await launchSignedInStore();
    transport.setRoute('GET /members', buildNetworkFailure());

    await dispatch(refreshCache());

    expect(selectMembers(getState())).toEqual([MEMBER]);
  });

  it.each([
    [true, 'a network failure', buildNetworkFailure()],
    [false, 'a refusal', buildErrorResponse(429, 'throttled')],
  ])('sets isOffline to %s after %s', async (isOffline, _, response) => {
    const { dispatch, getState, transport } = await launchSignedInStore();
    transport.setRoute('GET /members', response);

    await dispatch(refreshCache());

    expect(selectIsOffline(getState())).toBe(isOffline);
  });

  it('clears isOffline when it succeeds', async () => {
    const { dispatch, getState } = await launchSignedInStore();
    dispatch(connectionLost());

    await dispatch(refreshCache());

    expect(selectIsOffline(getState())).toBe(false);
  });
});

describe('startLiveUpdates', () => {
  it.each([
    ['ready', ALL_ROUTES],
    ['members_changed', ['GET /entitlement', 'GET /members']],
    ['entitlement_changed', ['GET /entitlement']],
    ['business_changed', ['GET /business']],
    ['session_ended', ['GET /business']],
    ['event_of_a_newer_server', ALL_ROUTES],
  ])('answers %s with %j', async (eventType, expectedRoutes) => {
    const { dispatch, transport } = await launchSignedInStore();
    dispatch(startLiveUpdates());

    transport.sockets[0].emitEvent(eventType);
    await flushTasks();

    expect(transport.requests.map(({ route }) => route).sort()).toEqual(expectedRoutes);
  });

  it('refetches after an event that arrives during a list request', async () => {
    const { dispatch, getState, transport } = await launchSignedInStore();
    const staleResponse = createDeferredResponse();
    transport.setRoute('GET /members', staleResponse.promise, []);
    dispatch(startLiveUpdates());
    dispatch(refreshCache());
    await flushTasks();

    transport.sockets[0].emitEvent('members_changed');
    staleResponse.resolve([MEMBER]);
    await flushTasks();

    expect(selectMembers(getState())).toEqual([]);
  });
});
