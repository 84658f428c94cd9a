import { ApiClient } from '../../src/services/api/api-client';
import type { Credentials } from '../../src/services/api/credential-store';
import type { Device } from '../../src/services/device/device';
import { FakeStorage } from './fake-storage';
import { buildErrorResponse, FakeTransport } from './fake-transport';

export const CREDENTIALS = {
  signInCode: 'code-1',
  tokens: { accessToken: 'access-1', refreshToken: 'refresh-1' },
};
export const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

export const INVALID_SESSION = buildErrorResponse(401, 'invalid_session');
export const INVALID_SIGN_IN_CODE = buildErrorResponse(401, 'invalid_sign_in_code');

export function createApiServices(credentials: Credentials | null = CREDENTIALS) {
  return {
    apiTransport: new FakeTransport(),
    device: { getDeviceId: async () => 'device-1' } as Device,
    secretStorage: new FakeStorage(credentials ? { credentials: JSON.stringify(credentials) } : {}),
  };
}

export function createTestClient(credentials?: Credentials | null) {
  const services = createApiServices(credentials);
  const { apiTransport, secretStorage } = services;
  return { client: new ApiClient(services), transport: apiTransport, secretStorage };
}

export function readCredentials(secretStorage: FakeStorage): Credentials | null {
  return JSON.parse(secretStorage.items.get('credentials') ?? 'null');
}

/** Runs every pending promise callback and short timer. It needs Jest's fake timers. */
export async function flushTasks() {
  await jest.advanceTimersByTimeAsync(100);
}
