import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { oneAtATime } from '../../utils/oneAtATime';

/** Raise it when a stored shape changes, and migrate older values in `read`. */
const FORMAT_VERSION = 1;

// Android writes a row of any size, but cannot read back one over 2 MB. So a
// long value, such as a draft with thousands of fields, takes several rows.
const ROW_LENGTH = 400_000;

/** The row under a value's own key. */
interface Head {
  version: number;
  /** The start of the value's JSON. */
  json: string;
  /** The keys of the rows that hold the rest, in order. */
  rest: string[];
}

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

/** For what the server can give again, so that it can be cleared by itself. */
export function replyStorage(userId: string): JsonStorage {
  return openDatabase(`replies-${userId}`);
}

/** For what belongs to the phone, whoever is signed in. */
export function deviceStorage(): JsonStorage {
  return openDatabase('device');
}

const inTurn = oneAtATime();

function openDatabase(name: string): JsonStorage {
  const database = createAsyncStorage(name);

  async function readHead(key: string): Promise<Head | null> {
    return JSON.parse((await database.getItem(key)) ?? 'null') as Head | null;
  }

  async function read<Value>(key: string): Promise<Value | null> {
    const head = await readHead(key);
    if (!head) {
      return null;
    }
    const rest = await Promise.all(head.rest.map(row => database.getItem(row)));
    return JSON.parse(head.json + rest.join('')) as Value;
  }

  async function readAll<Value>(prefix: string): Promise<Value[]> {
    const keys = await database.getAllKeys();
    const values = await Promise.all(
      keys.filter(key => key.startsWith(prefix)).map(key => read<Value>(key)),
    );
    return values.filter(value => value !== null);
  }

  async function write(key: string, value: unknown): Promise<void> {
    const earlier = await readHead(key);
    const [json = '', ...pieces] = cutIntoRows(JSON.stringify(value));
    const rows = Object.fromEntries(
      pieces.map((piece, index) => [`rest/${index}/${key}`, piece]),
    );
    const head: Head = {
      version: FORMAT_VERSION,
      json,
      rest: Object.keys(rows),
    };

    // One transaction, so that a kill leaves the old value or the new one.
    await database.setMany({ ...rows, [key]: JSON.stringify(head) });
    for (const surplus of earlier?.rest.slice(pieces.length) ?? []) {
      await database.removeItem(surplus);
    }
  }

  async function remove(key: string): Promise<void> {
    const head = await readHead(key);
    await database.removeMany([key, ...(head?.rest ?? [])]);
  }

  return {
    read: key => inTurn(() => read(key)),
    readAll: prefix => inTurn(() => readAll(prefix)),
    write: (key, value) => inTurn(() => write(key, value)),
    remove: key => inTurn(() => remove(key)),
    clear: () => inTurn(() => database.clear()),
  };
}

/** Cuts only at commas, so that no cut falls inside an emoji. */
function cutIntoRows(json: string): string[] {
  const cut = json.indexOf(',', ROW_LENGTH);
  return cut < 0
    ? [json]
    : [json.slice(0, cut), ...cutIntoRows(json.slice(cut))];
}
