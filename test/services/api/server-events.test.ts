import { subscribeToServerEvents } from '../../../src/services/api/server-events';
import { createTestClient } from '../../support/api-client';
import {
  buildNetworkFailure,
  createDeferredResponse,
  type FakeSocket,
} from '../../support/fake-transport';

jest.useFakeTimers();

afterEach(() => {
  jest.clearAllTimers();
});

function startSubscription({ client, transport } = createTestClient()) {
  const listener = jest.fn();
  const unsubscribe = subscribeToServerEvents(transport, client, listener);
  return { listener, sockets: transport.sockets, transport, unsubscribe };
}

/** Drops the latest connection and returns the fake time until the next one opens. */
function measureRetryDelayMs(sockets: FakeSocket[]) {
  const closedAt = Date.now();
  sockets[sockets.length - 1].emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

describe('subscribeToServerEvents', () => {
  it('sends the access token as the first message', async () => {
    const { sockets } = startSubscription();

    await sockets[0].emitOpen();

    expect(sockets[0].sentMessages).toEqual([{ accessToken: 'access-1' }]);
  });

  it('closes a socket for which no access token is available', async () => {
    const { sockets } = startSubscription(createTestClient(null));

    await sockets[0].emitOpen();

    expect(sockets[0].isClosed).toBe(true);
  });

  it('keeps a new socket open when the authentication of the previous one fails', async () => {
    const context = createTestClient({ signInCode: 'code-1', tokens: null });
    const { sockets, transport } = startSubscription(context);
    const signInResponse = createDeferredResponse();
    transport.setRoute('POST /auth/sign-in', signInResponse.promise);
    const authentication = sockets[0].emitOpen();
    sockets[0].emitClose();
    jest.advanceTimersToNextTimer();

    signInResponse.resolve(buildNetworkFailure());
    await authentication;

    expect(sockets[1].isClosed).toBe(false);
  });

  it('passes each event type to the listener', () => {
    const { listener, sockets } = startSubscription();

    sockets[0].emitEvent('ready');
    sockets[0].emitEvent('members_changed');

    expect(listener.mock.calls).toEqual([['ready'], ['members_changed']]);
  });

  it.each([
    [4401, [['session_ended']]],
    [1006, []],
  ])('reports close code %i as %j', (closeCode, expectedCalls) => {
    const { listener, sockets } = startSubscription();

    sockets[0].emitClose(closeCode);

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  it('doubles the retry delay up to 30 seconds', () => {
    const { sockets } = startSubscription();

    const delaysMs = Array.from({ length: 7 }, () => measureRetryDelayMs(sockets));

    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  it('resets the retry delay after the ready event', () => {
    const { sockets } = startSubscription();
    measureRetryDelayMs(sockets);

    sockets[1].emitEvent('ready');

    expect(measureRetryDelayMs(sockets)).toBe(1000);
  });

  it('closes the socket without reconnecting when unsubscribed', () => {
    const { sockets, unsubscribe } = startSubscription();

    unsubscribe();
    jest.runAllTimers();

    expect(sockets).toMatchObject([{ isClosed: true }]);
  });

  it('cancels a pending retry when unsubscribed', () => {
    const { sockets, unsubscribe } = startSubscription();
    sockets[0].emitClose();

    unsubscribe();
    jest.runAllTimers();

    expect(sockets).toHaveLength(1);
  });

  it('ignores an event that arrives after unsubscribing', () => {
    const { listener, sockets, unsubscribe } = startSubscription();

    unsubscribe();
    sockets[0].emitEvent('members_changed');

    expect(listener).not.toHaveBeenCalled();
  });
});
