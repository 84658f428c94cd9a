import type { ApiRequest } from '../../../src/services/api/api-client';
import { parseApiError } from '../../../src/services/api/api-error';
import {
  createTestClient,
  CREDENTIALS,
  flushTasks,
  INVALID_SESSION,
  INVALID_SIGN_IN_CODE,
  NEW_TOKENS,
  readCredentials,
} from '../../support/api-client';
import {
  buildErrorResponse,
  buildNetworkFailure,
  createDeferredResponse,
} from '../../support/fake-transport';

jest.useFakeTimers();

const LIST_MEMBERS: ApiRequest = { method: 'GET', url: '/members' };
const REFRESH_RESULT = { accessToken: NEW_TOKENS.accessToken };

function createClientWithExpiredToken() {
  const context = createTestClient();
  context.transport.setRoute('GET /members', ({ accessToken }) =>
    accessToken === CREDENTIALS.tokens.accessToken ? INVALID_SESSION : [],
  );
  context.transport.setRoute('POST /auth/refresh', REFRESH_RESULT);
  context.transport.setRoute('POST /auth/sign-in', NEW_TOKENS);
  context.transport.setRoute('POST /auth/sign-in-code', { signInCode: 'code-2' });
  return context;
}

describe('signIn', () => {
  it('stores the code that the server issues for a new account', async () => {
    const { client, transport, secretStorage } = createTestClient(null);
    transport.setRoute('POST /auth/sign-in', { ...NEW_TOKENS, signInCode: 'code-2' });

    await client.signIn(undefined);

    expect(transport.requests[0].body).toEqual({ deviceId: 'device-1' });
    expect(readCredentials(secretStorage)).toEqual({ signInCode: 'code-2', tokens: NEW_TOKENS });
  });

  it('stores a typed code that the server accepts', async () => {
    const { client, transport, secretStorage } = createTestClient(null);
    transport.setRoute('POST /auth/sign-in', NEW_TOKENS);

    await client.signIn('code-2');

    expect(readCredentials(secretStorage)).toEqual({ signInCode: 'code-2', tokens: NEW_TOKENS });
  });

  it('keeps the stored credentials when the server refuses a typed code', async () => {
    const { client, transport, secretStorage } = createTestClient();
    transport.setRoute('POST /auth/sign-in', INVALID_SIGN_IN_CODE);

    await expect(client.signIn('mistyped')).rejects.toThrow();

    expect(readCredentials(secretStorage)).toEqual(CREDENTIALS);
  });

  it('aborts a request of the previous account', async () => {
    const { client, transport } = createClientWithExpiredToken();
    transport.setRoute('GET /members', createDeferredResponse().promise);
    const result = client.sendRequest(LIST_MEMBERS).catch(parseApiError);

    await client.signIn('code-2');

    expect(await result).toEqual({ code: 'unexpected' });
  });
});

describe('sendRequest', () => {
  it('sends the stored access token', async () => {
    const { client, transport } = createTestClient();
    transport.setRoute('GET /members', []);

    await client.sendRequest(LIST_MEMBERS);

    expect(transport.requests).toEqual([{ route: 'GET /members', accessToken: 'access-1' }]);
  });

  it('refreshes a refused access token and repeats the request', async () => {
    const { client, transport } = createClientWithExpiredToken();

    await client.sendRequest(LIST_MEMBERS);

    expect(transport.requests.slice(1)).toEqual([
      { route: 'POST /auth/refresh', body: { refreshToken: 'refresh-1' } },
      { route: 'GET /members', accessToken: 'access-2' },
    ]);
  });

  it('shares one refresh between concurrent requests', async () => {
    const { client, transport } = createClientWithExpiredToken();

    await Promise.all([client.sendRequest(LIST_MEMBERS), client.sendRequest(LIST_MEMBERS)]);

    expect(transport.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('reuses the refreshed token for a refusal that arrives after the refresh', async () => {
    const { client, transport } = createClientWithExpiredToken();
    const lateResponse = createDeferredResponse();
    transport.setRoute('GET /business', lateResponse.promise, {});
    const lateRequest = client.sendRequest({ method: 'GET', url: '/business' });
    await client.sendRequest(LIST_MEMBERS);

    lateResponse.resolve(INVALID_SESSION);
    await lateRequest;

    expect(transport.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('signs in with the stored code when the refresh is refused', async () => {
    const { client, transport, secretStorage } = createClientWithExpiredToken();
    transport.setRoute('POST /auth/refresh', INVALID_SESSION);

    await client.sendRequest(LIST_MEMBERS);

    expect(transport.listRequests('POST /auth/sign-in')[0].body?.signInCode).toBe('code-1');
    expect(readCredentials(secretStorage)).toEqual({ signInCode: 'code-1', tokens: NEW_TOKENS });
  });

  it('repeats a request at most once', async () => {
    const { client, transport } = createClientWithExpiredToken();
    transport.setRoute('GET /members', INVALID_SESSION);

    await expect(client.sendRequest(LIST_MEMBERS)).rejects.toThrow();

    expect(transport.listRequests('GET /members')).toHaveLength(2);
  });

  it('does not repeat a request that fails for another reason', async () => {
    const { client, transport } = createTestClient();
    transport.setRoute('GET /members', buildErrorResponse(429, 'throttled'));

    await expect(client.sendRequest(LIST_MEMBERS)).rejects.toThrow();

    expect(transport.requests).toHaveLength(1);
  });

  it.each([
    ['POST /auth/refresh', REFRESH_RESULT],
    ['POST /auth/sign-in', NEW_TOKENS],
  ])('recovers on the next request after a lost response to %s', async (route, response) => {
    const { client, transport } = createClientWithExpiredToken();
    transport.setRoute('POST /auth/refresh', INVALID_SESSION);
    transport.setRoute(route, buildNetworkFailure(), response);

    const firstResult = await client.sendRequest(LIST_MEMBERS).catch(parseApiError);
    const secondResult = await client.sendRequest(LIST_MEMBERS);

    expect([firstResult, secondResult]).toEqual([{ code: 'offline' }, []]);
  });
});

describe('storeReplacementCode', () => {
  it('stores the new code before any sign-in activates it', async () => {
    const { client, transport, secretStorage } = createClientWithExpiredToken();

    await client.storeReplacementCode();

    expect(readCredentials(secretStorage)).toEqual({ signInCode: 'code-2', tokens: null });
    expect(transport.listRequests('POST /auth/sign-in')).toEqual([]);
  });

  it('keeps the old credentials when its response is lost', async () => {
    const { client, transport, secretStorage } = createTestClient();
    transport.setRoute('POST /auth/sign-in-code', buildNetworkFailure());

    await expect(client.storeReplacementCode()).rejects.toThrow();

    expect(readCredentials(secretStorage)).toEqual(CREDENTIALS);
  });

  it('signs in with the new code again when the first sign-in response is lost', async () => {
    const { client, transport, secretStorage } = createClientWithExpiredToken();
    transport.setRoute('POST /auth/sign-in', buildNetworkFailure(), NEW_TOKENS);
    await client.storeReplacementCode();
    await expect(client.getAccessToken()).rejects.toThrow();

    await client.sendRequest(LIST_MEMBERS);

    expect(readCredentials(secretStorage)).toEqual({ signInCode: 'code-2', tokens: NEW_TOKENS });
  });

  it('is not undone by a concurrent refresh of the old session', async () => {
    const { client, transport, secretStorage } = createClientWithExpiredToken();
    const refreshResponse = createDeferredResponse();
    transport.setRoute('POST /auth/refresh', refreshResponse.promise);
    client.sendRequest(LIST_MEMBERS);
    await flushTasks();

    await client.storeReplacementCode();
    refreshResponse.resolve({ accessToken: 'access-of-old-session' });
    await client.getAccessToken();

    expect(readCredentials(secretStorage)).toEqual({ signInCode: 'code-2', tokens: NEW_TOKENS });
  });
});

describe('clearCredentials', () => {
  it('aborts a request that has read its token but is not yet sent', async () => {
    const { client, transport } = createTestClient();
    transport.setRoute('GET /members', []);
    await client.getAccessToken();

    const result = client.sendRequest(LIST_MEMBERS).catch(parseApiError);
    await client.clearCredentials();

    expect(await result).toEqual({ code: 'unexpected' });
  });

  it('is not undone by a refresh that is writing to secretStorage', async () => {
    const { client, secretStorage } = createClientWithExpiredToken();
    const write = createDeferredResponse();
    jest.spyOn(secretStorage, 'setItem').mockImplementation(async (key, value) => {
      await write.promise;
      secretStorage.items.set(key, value);
    });
    const request = client.sendRequest(LIST_MEMBERS);
    await flushTasks();

    const removal = client.clearCredentials();
    write.resolve();
    await Promise.allSettled([request, removal]);

    expect(readCredentials(secretStorage)).toBeNull();
    expect(await client.getSignInCode()).toBeUndefined();
  });
});
