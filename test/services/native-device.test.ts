import { nativeDevice } from '../../src/services/device/native-device';

jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.3',
  getUniqueId: async () => 'id-restored-from-backup',
  syncUniqueId: async () => 'identifier-for-vendor',
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'de', countryCode: 'IT', languageTag: 'de-IT', isRTL: false },
    { languageCode: 'it', countryCode: 'IT', languageTag: 'it-IT', isRTL: false },
  ],
}));

it("returns this device's own id, not one restored from a backup", async () => {
  expect(await nativeDevice.getDeviceId()).toBe('identifier-for-vendor');
});

it('lists the language codes in order of preference', () => {
  expect(nativeDevice.getLanguageCodes()).toEqual(['de', 'it']);
});
