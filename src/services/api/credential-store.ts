import { createSerialQueue } from '../serial-queue';
import type { KeyValueStorage } from '../storage/storage';

const STORAGE_KEY = 'credentials';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface Credentials {
  signInCode: string;
  /** Null from the moment a replacement code is stored until its first sign-in. */
  tokens: Tokens | null;
}

/** Keeps the credentials in secret storage, with a copy in memory for each request to read. */
export class CredentialStore {
  private cachedCredentials: Credentials | null | undefined;
  private readonly enqueueWrite = createSerialQueue();

  constructor(private readonly secretStorage: KeyValueStorage) {}

  async loadCredentials(): Promise<Credentials | null> {
    if (this.cachedCredentials === undefined) {
      const json = await this.secretStorage.getItem(STORAGE_KEY);
      // A write may have completed during the read.
      if (this.cachedCredentials === undefined) {
        this.cachedCredentials = json ? (JSON.parse(json) as Credentials) : null;
      }
    }
    return this.cachedCredentials;
  }

  /** `credentials` are used only once they are stored, so a code cannot be activated and lost. */
  saveCredentials(credentials: Credentials): Promise<void> {
    return this.enqueueWrite(async () => {
      await this.secretStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
      this.cachedCredentials = credentials;
    });
  }

  /** Stores nothing and returns false when `signInCode` has been replaced or cleared. */
  saveTokens(signInCode: string, tokens: Tokens): Promise<boolean> {
    return this.enqueueWrite(async () => {
      if (this.cachedCredentials?.signInCode !== signInCode) {
        return false;
      }
      this.cachedCredentials = { signInCode, tokens };
      await this.secretStorage.setItem(STORAGE_KEY, JSON.stringify(this.cachedCredentials));
      return true;
    });
  }

  /** Takes effect at once, and again after the writes that are already queued. */
  clearCredentials(): Promise<void> {
    this.cachedCredentials = null;
    return this.enqueueWrite(async () => {
      this.cachedCredentials = null;
      await this.secretStorage.removeItem(STORAGE_KEY);
    });
  }
}
