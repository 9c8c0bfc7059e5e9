import { oneAtATime } from '../../utils/oneAtATime';
import type { Keychain } from '../device/types';

type Secrets = Record<string, string | undefined>;

export interface AccountSecrets extends Keychain {
  clear: () => Promise<void>;
}

const inTurn = oneAtATime();

/** One keychain item holds them all, so that sign-out leaves none behind. */
export function accountSecrets(
  keychain: Keychain,
  userId: string,
): AccountSecrets {
  const item = `secrets-${userId}`;

  async function readAll(): Promise<Secrets> {
    return JSON.parse((await keychain.get(item)) ?? '{}') as Secrets;
  }

  async function change(changes: Secrets): Promise<void> {
    await keychain.set(
      item,
      JSON.stringify({ ...(await readAll()), ...changes }),
    );
  }

  return {
    get: async key => (await inTurn(readAll))[key] ?? null,
    set: (key, secret) => inTurn(() => change({ [key]: secret })),
    remove: key => inTurn(() => change({ [key]: undefined })),
    clear: () => inTurn(() => keychain.remove(item)),
  };
}
