import type { KeyValueStorage } from '../storage/storage';

const STORAGE_KEY = 'credentials';

export interface Credentials {
  signInCode: string;
  /** Null from the moment a replacement code is stored until its first sign-in. */
  tokens: { accessToken: string; refreshToken: string } | null;
}

/** Keeps the credentials in secret storage, with a copy in memory for each request to read. */
export class CredentialStore {
  private cachedCredentials: Credentials | null | undefined;

  constructor(private readonly secretStorage: KeyValueStorage) {}

  async loadCredentials(): Promise<Credentials | null> {
    if (this.cachedCredentials === undefined) {
      const json = await this.secretStorage.getItem(STORAGE_KEY);
      this.cachedCredentials ??= json ? (JSON.parse(json) as Credentials) : null;
    }
    return this.cachedCredentials;
  }

  async saveCredentials(credentials: Credentials): Promise<void> {
    await this.secretStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
    this.cachedCredentials = credentials;
  }

  async clearCredentials(): Promise<void> {
    this.cachedCredentials = null;
    await this.secretStorage.removeItem(STORAGE_KEY);
  }
}
