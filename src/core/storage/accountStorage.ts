import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Raise it when a stored shape changes, and migrate older values in `unwrap`. */
const FORMAT_VERSION = 1;

/** JSON values in AsyncStorage. Never a token or a code: see `accountSecrets`. */
export interface JsonStorage {
  read: <Value>(key: string) => Promise<Value | null>;
  /** The values of all keys that start with `prefix`. */
  readAll: <Value>(prefix: string) => Promise<Value[]>;
  write: (key: string, value: unknown) => Promise<void>;
  remove: (key: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** Each account has a database of its own, so it never sees another's data. */
export function accountStorage(userId: string): JsonStorage {
  return openDatabase(`account-${userId}`);
}

/** For what belongs to the phone, whoever is signed in. */
export function deviceStorage(): JsonStorage {
  return openDatabase('device');
}

function openDatabase(name: string): JsonStorage {
  const database = createAsyncStorage(name);

  return {
    read: async <Value>(key: string) => {
      const stored = await database.getItem(key);
      return stored === null ? null : unwrap<Value>(stored);
    },
    readAll: async <Value>(prefix: string) => {
      const keys = await database.getAllKeys();
      const entries = await database.getMany(
        keys.filter(key => key.startsWith(prefix)),
      );
      return Object.values(entries)
        .filter(stored => stored !== null)
        .map(stored => unwrap<Value>(stored));
    },
    write: (key, value) =>
      database.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value })),
    remove: key => database.removeItem(key),
    clear: () => database.clear(),
  };
}

function unwrap<Value>(stored: string): Value {
  return (JSON.parse(stored) as { value: Value }).value;
}
