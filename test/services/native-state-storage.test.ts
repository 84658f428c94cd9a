import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { createNativeStateStorage } from '../../src/services/storage/native-state-storage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), deleteMMKV: jest.fn() }));

const KEYCHAIN_ERROR = new Error('The Keychain is locked.');

/** The records of every file. As in MMKV, a write appends and only clearAll erases. */
let records;
let secrets;
let secretStorage;

function eraseFile(id) {
  records = records.filter(record => record.id !== id);
}

/** Each call stands for a new launch of the app. */
function launchStorage() {
  return createNativeStateStorage(secretStorage);
}

beforeEach(() => {
  jest.clearAllMocks();
  records = [];
  secrets = new Map();
  secretStorage = {
    getItem: jest.fn(async key => secrets.get(key) ?? null),
    setItem: jest.fn(async (key, value) => secrets.set(key, value)),
  };
  deleteMMKV.mockImplementation(eraseFile);
  createMMKV.mockImplementation(({ id, encryptionKey }) => ({
    clearAll: () => eraseFile(id),
    set: (key, value) => records.push({ id, encryptionKey, key, value }),
    getString: key =>
      records.findLast(
        record => record.id === id && record.encryptionKey === encryptionKey && record.key === key,
      )?.value,
  }));
});

it('reads an item that an earlier launch wrote', async () => {
  await launchStorage().setItem('members', 'Rossi');

  expect(await launchStorage().getItem('members')).toBe('Rossi');
});

it('keeps the other items when it writes one', async () => {
  const storage = launchStorage();
  await storage.setItem('members', 'Rossi');

  await storage.setItem('preferences', 'dark');

  expect(await storage.getItem('members')).toBe('Rossi');
});

describe('the encryption key', () => {
  it('has the 32 bytes of AES-256', async () => {
    await launchStorage().getItem('members');

    expect(createMMKV).toHaveBeenCalledWith({
      id: 'members',
      encryptionKey: expect.stringMatching(/^[\w+/]{32}$/),
      encryptionType: 'AES-256',
    });
  });

  it('is created once for concurrent reads', async () => {
    const storage = launchStorage();

    await Promise.all([storage.getItem('members'), storage.getItem('preferences')]);

    expect(secretStorage.setItem).toHaveBeenCalledTimes(1);
  });

  it('is not used when the Keychain cannot store it', async () => {
    secretStorage.setItem.mockRejectedValue(KEYCHAIN_ERROR);

    await expect(launchStorage().setItem('members', 'Rossi')).rejects.toBe(KEYCHAIN_ERROR);

    expect(records).toEqual([]);
  });

  it('leaves an empty storage when it is lost', async () => {
    await launchStorage().setItem('members', 'Rossi');

    secrets.clear();

    expect(await launchStorage().getItem('members')).toBeNull();
  });
});

describe('erasure', () => {
  it('leaves no overwritten value in the file', async () => {
    const storage = launchStorage();
    await storage.setItem('members', 'Bianchi, Rossi');

    await storage.setItem('members', 'Bianchi');

    expect(JSON.stringify(records)).not.toContain('Rossi');
  });

  it('leaves no removed value in the file', async () => {
    const storage = launchStorage();
    await storage.setItem('members', 'Rossi');

    await storage.removeItem('members');

    expect(records).toEqual([]);
  });

  it('fills the first 16 KiB, which clearAll does not erase, with padding', async () => {
    await launchStorage().setItem('members', 'Rossi');

    expect(records[0].value).toBe(' '.repeat(16384));
  });
});

describe('after a Keychain failure', () => {
  let storage;

  beforeEach(async () => {
    await launchStorage().setItem('members', 'Rossi');
    secretStorage.getItem.mockRejectedValueOnce(KEYCHAIN_ERROR);
    storage = launchStorage();
  });

  it('keeps the stored item for the next launch', async () => {
    await expect(storage.getItem('members')).rejects.toBe(KEYCHAIN_ERROR);

    await expect(storage.setItem('members', '')).rejects.toBe(KEYCHAIN_ERROR);

    expect(await launchStorage().getItem('members')).toBe('Rossi');
  });

  it('still removes an item', async () => {
    await storage.removeItem('members');

    expect(records).toEqual([]);
  });
});
