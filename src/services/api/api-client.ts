import type { RefreshResult, SignInCode, SignInResult } from '../../types/api';
import type { Services } from '../services';
import { MissingCredentialsError, parseApiError } from './api-error';
import { type Credentials, CredentialStore } from './credential-store';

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
  private accountScope = new AbortController();

  constructor(private readonly services: ApiClientServices) {
    this.credentialStore = new CredentialStore(services.secretStorage);
  }

  async sendRequest<Result>(request: ApiRequest): Promise<Result> {
    const accessToken = await this.getAccessToken();
    try {
      return await this.sendHttpRequest<Result>(request, accessToken);
    } catch (error) {
      if (!isSessionRefusal(error)) {
        throw error;
      }
      return this.sendHttpRequest<Result>(request, await this.renewAccessToken());
    }
  }

  async getAccessToken(): Promise<string> {
    const { tokens } = await this.getCredentials();
    return tokens?.accessToken ?? this.renewAccessToken();
  }

  async getSignInCode(): Promise<string | undefined> {
    return (await this.credentialStore.loadCredentials())?.signInCode;
  }

  /** Creates an account when `signInCode` is undefined. */
  async signIn(signInCode: string | undefined): Promise<void> {
    await this.createSession(signInCode);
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
    this.accountScope.abort();
    this.accountScope = new AbortController();
  }

  private async getCredentials(): Promise<Credentials> {
    const credentials = await this.credentialStore.loadCredentials();
    if (!credentials) {
      throw new MissingCredentialsError();
    }
    return credentials;
  }

  /** Concurrent callers share one renewal. */
  private renewAccessToken(): Promise<string> {
    this.pendingRenewal ??= this.refreshOrRecreateSession().finally(() => {
      this.pendingRenewal = null;
    });
    return this.pendingRenewal;
  }

  private async refreshOrRecreateSession(): Promise<string> {
    const { signInCode, tokens } = await this.getCredentials();
    if (!tokens) {
      return this.createSession(signInCode);
    }
    try {
      return await this.refreshSession(signInCode, tokens.refreshToken);
    } catch (error) {
      if (!isSessionRefusal(error)) {
        throw error;
      }
      return this.createSession(signInCode);
    }
  }

  private async refreshSession(signInCode: string, refreshToken: string): Promise<string> {
    const request: ApiRequest = { method: 'POST', url: '/auth/refresh', data: { refreshToken } };
    const { accessToken } = await this.sendHttpRequest<RefreshResult>(request);
    const tokens = { accessToken, refreshToken };
    await this.credentialStore.saveCredentials({ signInCode, tokens });
    return accessToken;
  }

  private async createSession(existingCode: string | undefined): Promise<string> {
    const data = { deviceId: await this.services.device.getDeviceId(), signInCode: existingCode };
    const request: ApiRequest = { method: 'POST', url: '/auth/sign-in', data };
    const result = await this.sendHttpRequest<SignInResult>(request);
    const { signInCode = existingCode, ...tokens } = result;
    if (!signInCode) {
      throw new Error('POST /auth/sign-in returned no signInCode for a new account.');
    }
    await this.credentialStore.saveCredentials({ signInCode, tokens });
    return tokens.accessToken;
  }

  private async sendHttpRequest<Result>(
    request: ApiRequest,
    accessToken?: string,
  ): Promise<Result> {
    const response = await this.services.apiTransport.httpClient.request<Result>({
      ...request,
      headers: buildHeaders(accessToken),
      signal: this.accountScope.signal,
    });
    return response.data;
  }
}
