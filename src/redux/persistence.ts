import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type PersistedState,
  persistReducer,
} from 'redux-persist';
import type { PersistPartial } from 'redux-persist/es/persistReducer';
import type { KeyValueStorage } from '../services/storage/storage';

/** Increment it with each change to a persisted shape, and give that slice a migration. */
const PERSISTED_STATE_VERSION = 1;

const MIGRATIONS_BY_SLICE: Record<string, MigrationManifest | undefined> = {};

function getJsonType(value: unknown): string {
  if (value === null) {
    return 'null';
  }
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Compares top-level types only. A field whose initial value is null may hold any value. */
function findInvalidField(state: object, initialState: object): string | undefined {
  return Object.keys(initialState).find(name => {
    const type = getJsonType(Reflect.get(state, name));
    const initialType = getJsonType(Reflect.get(initialState, name));
    return initialType === 'null' ? type === 'undefined' : type !== initialType;
  });
}

async function migrateState(
  sliceName: string,
  storedState: PersistedState,
  initialState: object,
): Promise<PersistedState> {
  const version = storedState?._persist?.version ?? 0;
  if (version > PERSISTED_STATE_VERSION) {
    throw new Error(
      `${sliceName} has version ${version}; the latest is ${PERSISTED_STATE_VERSION}.`,
    );
  }
  const applyMigrations = createMigrate(MIGRATIONS_BY_SLICE[sliceName] ?? {});
  const state = await applyMigrations(storedState, PERSISTED_STATE_VERSION);
  const invalidField = state && findInvalidField(state, initialState);
  if (invalidField) {
    throw new Error(`${sliceName}.${invalidField} is missing or has the wrong type.`);
  }
  return state;
}

/**
 * Stores a slice under its own key. A value that cannot be decrypted, parsed or migrated resets
 * that slice alone, so an unreadable register is refetched without ending the session.
 */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State>; getInitialState(): State },
  storage: KeyValueStorage,
): Reducer<State & PersistPartial> {
  const config = {
    key: slice.name,
    storage,
    version: PERSISTED_STATE_VERSION,
    migrate: (state: PersistedState) => migrateState(slice.name, state, slice.getInitialState()),
    // The default timeout would overwrite the stored value with the initial state.
    timeout: 0,
  };
  return persistReducer(config, slice.reducer);
}
