export interface Device {
  appVersion: string;
  getDeviceId(): Promise<string>;
  /** ISO 639-1 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  hideSplashScreen(): Promise<void>;
  openSystemSettings(): Promise<void>;
  vibrate(): void;
}
