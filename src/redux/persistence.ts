import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, type MigrationManifest, persistReducer } from 'redux-persist';
import type { PersistPartial } from 'redux-persist/es/persistReducer';
import type { KeyValueStorage } from '../services/storage/storage';

/** Increment it with each change to a persisted shape, and give that slice a migration. */
const PERSISTED_STATE_VERSION = 1;

const MIGRATIONS_BY_SLICE: Record<string, MigrationManifest | undefined> = {};

/**
 * Stores a slice under its own key. A value that cannot be decrypted, parsed or migrated resets
 * that slice alone, so an unreadable register is refetched without ending the session.
 */
export function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  storage: KeyValueStorage,
): Reducer<State & PersistPartial> {
  const config = {
    key: slice.name,
    storage,
    version: PERSISTED_STATE_VERSION,
    migrate: createMigrate(MIGRATIONS_BY_SLICE[slice.name] ?? {}),
    // The default timeout would overwrite the stored value with the initial state.
    timeout: 0,
  };
  return persistReducer(config, slice.reducer);
}
