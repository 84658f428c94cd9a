import { v4 as createUuid } from 'uuid';
import { version } from '../../../package.json';
import type { Device } from '../../../src/services/device/device';
import { updatePreviewState } from '../preview-state';

const DEVICE_ID_KEY = 'device-id';

export const device: Device = {
  appVersion: version,
  async getDeviceId() {
    const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? createUuid();
    localStorage.setItem(DEVICE_ID_KEY, deviceId);
    return deviceId;
  },
  getLanguageCodes: () => navigator.languages.map(tag => tag.split('-')[0]),
  openSystemSettings: async () => updatePreviewState({ hasOpenedSystemSettings: true }),
  // The preview has no splash screen and no vibration motor.
  async hideSplashScreen() {},
  vibrate() {},
};
