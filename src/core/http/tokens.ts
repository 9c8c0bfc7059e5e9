import type { Session } from '@paraph/domain/schemas/accounts';

import { i18n } from '../../i18n';
import type { Keychain } from '../device/types';
import { RequestFailure, toApiError } from './apiError';
import type { Transport } from './transport';

const REFRESH_TOKEN = 'refresh-token';

/** The access token lives in memory, and the refresh token in the keychain. */
export interface Tokens {
  /** The access token, refreshed first if the app has only just started. */
  current: () => Promise<string>;
  /** A token in place of one that was refused. Callers share one refresh. */
  replace: (refused: string) => Promise<string>;
  keep: (session: Session) => Promise<void>;
  /** Gives back the refresh token, so that the server can drop it too. */
  forget: () => Promise<string | null>;
}

export function createTokens(
  keychain: Keychain,
  transport: Transport,
  onLapse: () => void,
): Tokens {
  let accessToken: string | null = null;
  let refreshing: Promise<string> | null = null;

  async function keep(session: Session): Promise<void> {
    await keychain.set(REFRESH_TOKEN, session.refreshToken);
    accessToken = session.accessToken;
  }

  async function forget(): Promise<string | null> {
    // Signing out must work even if the keychain can no longer be read.
    const refreshToken = await keychain.get(REFRESH_TOKEN).catch(() => null);
    await keychain.remove(REFRESH_TOKEN);
    accessToken = null;
    return refreshToken;
  }

  async function refresh(): Promise<string> {
    const refreshToken = await keychain.get(REFRESH_TOKEN);
    const session = refreshToken && (await redeem(transport, refreshToken));

    // Someone signed out or in meanwhile, and this reply is not theirs.
    if ((await keychain.get(REFRESH_TOKEN)) !== refreshToken) {
      throw signInNeeded();
    }
    if (!session) {
      await forget();
      onLapse();
      throw signInNeeded();
    }
    await keep(session);
    return session.accessToken;
  }

  async function current(): Promise<string> {
    if (accessToken) {
      return accessToken;
    }
    refreshing ??= refresh().finally(() => {
      refreshing = null;
    });
    return refreshing;
  }

  function replace(refused: string): Promise<string> {
    if (accessToken === refused) {
      accessToken = null;
    }
    return current();
  }

  return { current, replace, keep, forget };
}

/** Null only if the server refuses the token: no network is not a refusal. */
async function redeem(
  transport: Transport,
  refreshToken: string,
): Promise<Session | null> {
  try {
    return await transport.request<Session>(
      { url: '/auth/refresh', method: 'POST', data: { refreshToken } },
      null,
    );
  } catch (error) {
    if (toApiError(error).status === 401) {
      return null;
    }
    throw error;
  }
}

function signInNeeded(): RequestFailure {
  return new RequestFailure({
    status: 401,
    code: 'sign_in_needed',
    message: i18n.t('core:errors.signInNeeded'),
  });
}
