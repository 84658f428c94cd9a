import { CredentialStore } from '../../../src/services/api/credential-store';
import { createApiServices, CREDENTIALS } from '../../support/api-client';

function createStore() {
  const { secretStorage } = createApiServices();
  return { store: new CredentialStore(secretStorage), secretStorage };
}

describe('CredentialStore', () => {
  it('reads secretStorage once', async () => {
    const { store, secretStorage } = createStore();
    const getItem = jest.spyOn(secretStorage, 'getItem');

    await store.loadCredentials();
    await store.loadCredentials();

    expect(getItem).toHaveBeenCalledTimes(1);
  });

  it('reads secretStorage again after a failure', async () => {
    const { store, secretStorage } = createStore();
    jest.spyOn(secretStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain locked.'));
    await expect(store.loadCredentials()).rejects.toThrow();

    expect(await store.loadCredentials()).toEqual(CREDENTIALS);
  });

  it('does not use a code that secretStorage failed to store', async () => {
    const { store, secretStorage } = createStore();
    jest.spyOn(secretStorage, 'setItem').mockRejectedValueOnce(new Error('Keychain locked.'));

    await expect(store.saveCredentials({ signInCode: 'code-2', tokens: null })).rejects.toThrow();

    expect(await store.loadCredentials()).toEqual(CREDENTIALS);
  });

  it('clears secretStorage after a failed write', async () => {
    const { store, secretStorage } = createStore();
    jest.spyOn(secretStorage, 'setItem').mockRejectedValueOnce(new Error('Keychain locked.'));
    await expect(store.saveCredentials(CREDENTIALS)).rejects.toThrow();

    await store.clearCredentials();

    expect(secretStorage.dumpValues()).toBe('');
  });

  it('discards a read that overlapped clearCredentials', async () => {
    const { store } = createStore();

    await Promise.all([store.loadCredentials(), store.clearCredentials()]);

    expect(await store.loadCredentials()).toBeNull();
  });
});
