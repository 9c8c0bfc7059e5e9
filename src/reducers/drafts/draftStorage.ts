import { accountStorage } from '../../core/storage/accountStorage';
import { newId } from '../../utils/newId';
import { oneAtATime } from '../../utils/oneAtATime';
import type { AppStore } from '../store';
import type { AppThunk } from '../types';
import { dropAllCodes } from './accessCodes';
import { draftActions } from './draftsSlice';
import { pathsOf } from './sources';
import { syncStateOf } from './syncState';
import type { DraftSource, DraftsState, LocalDraft } from './types';

type Drafts = DraftsState['byId'];

const DRAFT_PREFIX = 'draft:';
const DEVICE_ID = 'device-id';

/** Synced drafts stay on the phone only so that they open offline. */
const MAX_SYNCED_DRAFTS = 50;

const inTurn = oneAtATime();

/** Resolves once every edit so far has had its turn at storage. */
export function draftsWritten(): Promise<void> {
  return inTurn(() => Promise.resolve());
}

function pickedPaths(drafts: Drafts): string[] {
  return Object.values(drafts).flatMap(draft => pathsOf(draft.sources));
}

/** Writes come before removals, so that a kill half way loses nothing. */
function storeChanges(
  userId: string,
  before: Drafts,
  after: Drafts,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const storage = accountStorage(userId);
    const changed = Object.values(after).filter(
      draft => draft !== before[draft.id],
    );
    const goneIds = Object.keys(before).filter(id => !after[id]);
    const inUse = new Set(pickedPaths(after));
    const unusedPaths = pickedPaths(before).filter(path => !inUse.has(path));

    for (const draft of changed) {
      await storage.write(DRAFT_PREFIX + draft.id, draft);
    }
    for (const id of goneIds) {
      await storage.remove(DRAFT_PREFIX + id);
      await dispatch(dropAllCodes(id));
    }
    await Promise.all(unusedPaths.map(path => device.files.remove(path)));
  };
}

async function readDeviceId(userId: string): Promise<string> {
  const storage = accountStorage(userId);
  const stored = await storage.read<string>(DEVICE_ID);
  if (stored) {
    return stored;
  }
  const deviceId = newId();
  await storage.write(DEVICE_ID, deviceId);
  return deviceId;
}

function oldestSynced(drafts: LocalDraft[]): LocalDraft[] {
  return drafts
    .filter(draft => !draft.isDeleted && syncStateOf(draft) === 'synced')
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
    .slice(MAX_SYNCED_DRAFTS);
}

interface StorageOptions {
  userId: string;
  signal: AbortSignal;
  /** The write is tried again with the next change. */
  onWriteFailed: () => void;
}

/** Loads an account's drafts, then stores every change until `signal` aborts. */
export async function keepDraftsStored(
  store: AppStore,
  { userId, signal, onWriteFailed }: StorageOptions,
): Promise<void> {
  const [deviceId, drafts] = await inTurn(() =>
    Promise.all([
      readDeviceId(userId),
      accountStorage(userId).readAll<LocalDraft>(DRAFT_PREFIX),
    ]),
  );
  if (signal.aborted) {
    return;
  }

  let stored = Object.fromEntries(drafts.map(draft => [draft.id, draft]));
  let latest = stored;

  async function writeLatest(): Promise<void> {
    const next = latest;
    await store.dispatch(storeChanges(userId, stored, next));
    stored = next;
  }

  const unsubscribe = store.subscribe(() => {
    const { accountId, byId } = store.getState().drafts;
    // A lapsed sign-in empties the state, and that must not empty the storage.
    if (accountId === userId && byId !== latest) {
      latest = byId;
      inTurn(writeLatest).catch(onWriteFailed);
    }
  });
  signal.addEventListener('abort', unsubscribe);

  store.dispatch(
    draftActions.draftsLoaded({ accountId: userId, deviceId, byId: stored }),
  );
  for (const { id } of oldestSynced(drafts)) {
    store.dispatch(draftActions.draftForgotten({ draftId: id }));
  }
}

/** For picked files that never joined a draft. */
export function removeUnusedFiles(
  sources: DraftSource[],
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { device }) => {
    const inUse = pickedPaths(getState().drafts.byId);
    const unused = pathsOf(sources).filter(path => !inUse.includes(path));
    await Promise.all(unused.map(path => device.files.remove(path)));
  };
}

/** For sign-out: stops all writing, and removes the account's picked files. */
export function abandonDrafts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const paths = pickedPaths(getState().drafts.byId);
    dispatch(draftActions.draftsUnloaded());
    await draftsWritten();
    await Promise.all(paths.map(path => device.files.remove(path)));
  };
}
