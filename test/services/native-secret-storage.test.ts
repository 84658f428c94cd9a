import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { nativeSecretStorage } from '../../src/services/storage/native-secret-storage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('reads the password of the service named key', async () => {
  getGenericPassword.mockImplementation(
    async ({ service }) => service === 'credentials' && { password: 'secret' },
  );

  expect(await nativeSecretStorage.getItem('credentials')).toBe('secret');
});

it('returns null for a missing item', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await nativeSecretStorage.getItem('credentials')).toBeNull();
});

it('does not report a Keychain failure as a missing item', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(nativeSecretStorage.getItem('credentials')).rejects.toThrow('not allowed');
});

it('stores an item for this device only, without a biometric prompt', async () => {
  setGenericPassword.mockResolvedValue({ service: 'credentials', storage: 'keychain' });

  await nativeSecretStorage.setItem('credentials', 'secret');

  expect(setGenericPassword).toHaveBeenLastCalledWith('credentials', 'secret', {
    service: 'credentials',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the item was not stored', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(nativeSecretStorage.setItem('credentials', 'secret')).rejects.toThrow(
    'did not store',
  );
});

it('removes the service named key', async () => {
  await nativeSecretStorage.removeItem('credentials');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'credentials' });
});
