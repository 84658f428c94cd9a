import type { RefreshResult, SignInCode, SignInResult } from '../../types/api';
import type { Services } from '../services';
import { MissingCredentialsError, parseApiError } from './api-error';
import { type Credentials, CredentialStore, type Tokens } from './credential-store';

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  data?: object;
}

type ApiClientServices = Pick<Services, 'apiTransport' | 'device' | 'secretStorage'>;

function buildHeaders(accessToken: string | undefined): Record<string, string> {
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
}

function isSessionRefusal(error: unknown): boolean {
  return parseApiError(error).code === 'invalid_session';
}

/** Sends authenticated requests and keeps the session alive. Pass rejections to `parseApiError`. */
export class ApiClient {
  private readonly credentialStore: CredentialStore;
  private pendingRenewal: Promise<string> | null = null;
  // Aborted when the account changes, so that a late response cannot refill a cleared cache.
  private abortController = new AbortController();

  constructor(private readonly services: ApiClientServices) {
    this.credentialStore = new CredentialStore(services.secretStorage);
  }

  async sendRequest<Result>(request: ApiRequest): Promise<Result> {
    const { signal } = this.abortController;
    const accessToken = await this.getAccessToken();
    try {
      return await this.sendHttpRequest<Result>(request, accessToken, signal);
    } catch (error) {
      if (!isSessionRefusal(error)) {
        throw error;
      }
      return this.sendHttpRequest<Result>(
        request,
        await this.renewAccessToken(accessToken),
        signal,
      );
    }
  }

  async getAccessToken(): Promise<string> {
    const { tokens } = await this.getCredentials();
    return tokens?.accessToken ?? this.renewAccessToken();
  }

  async getSignInCode(): Promise<string | undefined> {
    return (await this.credentialStore.loadCredentials())?.signInCode;
  }

  /** Creates an account when `existingCode` is undefined. */
  async signIn(existingCode: string | undefined): Promise<void> {
    const { signInCode = existingCode, ...tokens } = await this.createSession(existingCode);
    if (!signInCode) {
      throw new Error('POST /auth/sign-in returned no signInCode for a new account.');
    }
    await this.credentialStore.saveCredentials({ signInCode, tokens });
    this.abortPendingRequests();
  }

  /** The old code stays valid until the new one is stored and has signed in. */
  async storeReplacementCode(): Promise<void> {
    const request: ApiRequest = { method: 'POST', url: '/auth/sign-in-code' };
    const { signInCode } = await this.sendRequest<SignInCode>(request);
    await this.credentialStore.saveCredentials({ signInCode, tokens: null });
  }

  /** Reads the tokens before it yields and is never aborted, so `clearCredentials` may follow it. */
  async revokeSession(): Promise<void> {
    const { httpClient } = this.services.apiTransport;
    const { tokens } = await this.getCredentials();
    if (tokens) {
      const { data } = await httpClient.post<RefreshResult>('/auth/refresh', {
        refreshToken: tokens.refreshToken,
      });
      await httpClient.post('/auth/sign-out', undefined, {
        headers: buildHeaders(data.accessToken),
      });
    }
  }

  async clearCredentials(): Promise<void> {
    this.abortPendingRequests();
    await this.credentialStore.clearCredentials();
  }

  private abortPendingRequests(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
  }

  private async getCredentials(): Promise<Credentials> {
    const credentials = await this.credentialStore.loadCredentials();
    if (!credentials) {
      throw new MissingCredentialsError();
    }
    return credentials;
  }

  /** Concurrent callers share one renewal. */
  private renewAccessToken(refusedToken?: string): Promise<string> {
    this.pendingRenewal ??= this.renewSession(refusedToken).finally(() => {
      this.pendingRenewal = null;
    });
    return this.pendingRenewal;
  }

  /** Starts again when the sign-in code changes before the new tokens are stored. */
  private async renewSession(refusedToken: string | undefined): Promise<string> {
    const { signInCode, tokens } = await this.getCredentials();
    if (tokens && tokens.accessToken !== refusedToken) {
      return tokens.accessToken;
    }
    const refreshedTokens = tokens && (await this.refreshTokens(tokens));
    const newTokens = refreshedTokens ?? (await this.createSession(signInCode));
    const isSaved = await this.credentialStore.saveTokens(signInCode, newTokens);
    return isSaved ? newTokens.accessToken : this.renewSession(refusedToken);
  }

  /** Returns null when the server refuses `refreshToken`. */
  private async refreshTokens({ refreshToken }: Tokens): Promise<Tokens | null> {
    const request: ApiRequest = { method: 'POST', url: '/auth/refresh', data: { refreshToken } };
    try {
      const { accessToken } = await this.sendHttpRequest<RefreshResult>(request);
      return { accessToken, refreshToken };
    } catch (error) {
      if (isSessionRefusal(error)) {
        return null;
      }
      throw error;
    }
  }

  private async createSession(signInCode: string | undefined): Promise<SignInResult> {
    const data = { deviceId: await this.services.device.getDeviceId(), signInCode };
    return this.sendHttpRequest({ method: 'POST', url: '/auth/sign-in', data });
  }

  private async sendHttpRequest<Result>(
    request: ApiRequest,
    accessToken?: string,
    signal: AbortSignal = this.abortController.signal,
  ): Promise<Result> {
    const response = await this.services.apiTransport.httpClient.request<Result>({
      ...request,
      headers: buildHeaders(accessToken),
      signal,
    });
    return response.data;
  }
}
