import { Linking, Vibration } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion, syncUniqueId } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { Device } from './device';

/** iOS has one vibration and ignores the duration. */
const VIBRATION_DURATION_MS = 40;

export const nativeDevice: Device = {
  appVersion: getVersion(),
  // ANDROID_ID, or iOS's identifierForVendor. getUniqueId would read a copy from NSUserDefaults,
  // which a backup carries to a second iPhone: both would then count as the plan's one device.
  getDeviceId: () => syncUniqueId(),
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
  openSystemSettings: () => Linking.openSettings(),
  vibrate: () => Vibration.vibrate(VIBRATION_DURATION_MS),
};
