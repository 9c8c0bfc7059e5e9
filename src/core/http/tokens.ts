import type { Session } from '@paraph/domain/schemas/accounts';

import { i18n } from '../../i18n';
import { oneAtATime } from '../../utils/oneAtATime';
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
  /** Gives a check that throws once the present sign-in has ended. */
  watchSignIn: () => () => void;
}

export function createTokens(
  keychain: Keychain,
  transport: Transport,
  onLapse: () => void,
): Tokens {
  const inTurn = oneAtATime();
  let signInsEnded = 0;
  let accessToken: string | null = null;
  let refreshing: Promise<string> | null = null;

  function watchSignIn(): () => void {
    const endedBefore = signInsEnded;
    return () => {
      if (signInsEnded !== endedBefore) {
        throw signInNeeded();
      }
    };
  }

  async function keep(session: Session): Promise<void> {
    const assertSignedIn = watchSignIn();
    await inTurn(() => keychain.set(REFRESH_TOKEN, session.refreshToken));
    assertSignedIn();
    accessToken = session.accessToken;
  }

  function forget(): Promise<string | null> {
    signInsEnded += 1;
    accessToken = null;
    // Signing out must work even if the keychain no longer does.
    return inTurn(async () => {
      const refreshToken = await keychain.get(REFRESH_TOKEN).catch(() => null);
      await keychain.remove(REFRESH_TOKEN).catch(() => undefined);
      return refreshToken;
    });
  }

  async function refresh(): Promise<string> {
    const assertSignedIn = watchSignIn();
    const refreshToken = await inTurn(() => keychain.get(REFRESH_TOKEN));
    const session = refreshToken && (await redeem(transport, refreshToken));
    assertSignedIn();

    if (!session) {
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

  return { current, replace, keep, forget, watchSignIn };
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
