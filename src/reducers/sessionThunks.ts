import type { Session, User } from '@paraph/domain/schemas/accounts';

import { accountSecrets } from '../core/storage/accountSecrets';
import { accountStorage, deviceStorage } from '../core/storage/accountStorage';
import { savedReplies } from '../core/storage/savedReplies';
import { api } from './api';
import { abandonDrafts } from './drafts/draftStorage';
import {
  type Guest,
  guestChanged,
  selectUserId,
  sessionRestored,
  signedIn,
  signedOut,
  userChanged,
} from './sessionSlice';
import type { AppThunk } from './types';

const USER = 'user';
const GUEST = 'guest';

/** Asks nothing of the server, so the app starts signed in with no network. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async dispatch => {
    const [user, guest] = await Promise.all([
      deviceStorage().read<User>(USER),
      deviceStorage().read<Guest>(GUEST),
    ]);
    dispatch(sessionRestored({ user, guest }));
  };
}

export function beginSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    await http.tokens.keep(session);
    await deviceStorage().write(USER, session.user);
    dispatch(signedIn(session.user));
  };
}

export function rememberUser(user: User): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A reply can arrive after its account has signed out.
    if (selectUserId(getState()) === user.id) {
      dispatch(userChanged(user));
      await deviceStorage().write(USER, user);
    }
  };
}

/** Stored first, so that a restart never lets a guest into the host's account. */
export function rememberGuest(guest: Guest | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await deviceStorage().write(GUEST, guest);
    dispatch(guestChanged(guest));
    await device.push.dismissAll();
  };
}

/** Returns to Sign-in. Only the account's drafts stay on the phone. */
export function endSession(how: { lapsed: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, fileCache }) => {
    const userId = selectUserId(getState());
    if (!userId) {
      return;
    }
    dispatch(signedOut(how));
    dispatch(api.util.resetApiState());

    // One part that fails must not leave the others behind.
    await Promise.allSettled([
      dispatch(dropTokens()),
      deviceStorage()
        .remove(USER)
        .then(() => deviceStorage().remove(GUEST)),
      savedReplies(userId).clear(),
      fileCache.clear(),
      device.push.dismissAll(),
    ]);
  };
}

function dropTokens(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { http }) => {
    const refreshToken = await http.tokens.forget();
    if (refreshToken) {
      // Signing out works offline too: the forgotten token then just expires.
      http
        .request({
          url: '/auth/logout',
          method: 'POST',
          data: { refreshToken },
          bearer: null,
        })
        .catch(() => undefined);
    }
  };
}

/** Ends the session and clears all that the phone holds of the account. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const userId = selectUserId(getState());
    if (!userId) {
      return;
    }
    await dispatch(abandonDrafts());
    await dispatch(endSession({ lapsed: false }));

    await Promise.all([
      accountStorage(userId).clear(),
      accountSecrets(device.keychain, userId).clear(),
    ]);
  };
}
