import { accountSecrets } from '../../core/storage/accountSecrets';
import { oneAtATime } from '../../utils/oneAtATime';
import { selectUserId } from '../sessionSlice';
import type { AppThunk } from '../types';

/** By recipient id: the codes that the server has yet to be given. */
export type WaitingCodes = Record<string, string>;

const inTurn = oneAtATime();

function changeCodes(
  draftId: string,
  change: (codes: WaitingCodes) => WaitingCodes,
): AppThunk<Promise<WaitingCodes>> {
  return async (_dispatch, getState, { device }) => {
    const userId = selectUserId(getState());
    if (!userId) {
      return {};
    }
    const secrets = accountSecrets(device.keychain, userId);
    const key = `access-codes:${draftId}`;

    return inTurn(async () => {
      const before = (await secrets.get(key)) ?? '{}';
      const codes = change(JSON.parse(before) as WaitingCodes);
      const after = JSON.stringify(codes);
      if (after !== before) {
        await (after === '{}' ? secrets.remove(key) : secrets.set(key, after));
      }
      return codes;
    });
  };
}

export function readCodes(draftId: string): AppThunk<Promise<WaitingCodes>> {
  return changeCodes(draftId, codes => codes);
}

export function keepCodes(
  draftId: string,
  added: WaitingCodes,
): AppThunk<Promise<WaitingCodes>> {
  return changeCodes(draftId, codes => ({ ...codes, ...added }));
}

/** A code that was changed while the save was on its way keeps waiting. */
export function dropSavedCodes(
  draftId: string,
  saved: WaitingCodes,
): AppThunk<Promise<WaitingCodes>> {
  return changeCodes(draftId, codes =>
    Object.fromEntries(
      Object.entries(codes).filter(([id, code]) => saved[id] !== code),
    ),
  );
}

export function dropAllCodes(draftId: string): AppThunk<Promise<WaitingCodes>> {
  return changeCodes(draftId, () => ({}));
}
