import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import { useMemo } from 'react';

import {
  selectDeletedIds,
  selectSyncedRows,
  selectUnsyncedRows,
} from '../reducers/drafts/selectors';
import { useAppSelector } from '../reducers/hooks';
import { useIsOnline } from './useIsOnline';
import { useUser } from './useUser';

const everyDraft = (): boolean => true;

function isNewerThanAll(
  draft: DocumentSummary,
  rows: DocumentSummary[],
): boolean {
  return rows.every(
    row => Date.parse(row.updatedAt) < Date.parse(draft.updatedAt),
  );
}

/** The server's rows, with what has happened to drafts on this phone since. */
export function useWithLocalDrafts(
  rows: DocumentSummary[] | undefined,
  belongs: (draft: DocumentSummary) => boolean = everyDraft,
): DocumentSummary[] {
  const user = useUser();
  const unsynced = useAppSelector(state => selectUnsyncedRows(state, user));
  const synced = useAppSelector(state => selectSyncedRows(state, user));
  const isOnline = useIsOnline();
  const deletedIds = useAppSelector(selectDeletedIds);

  return useMemo(() => {
    // Offline, the rows may date from before a draft that has since synced.
    const missed =
      rows && !isOnline
        ? synced.filter(draft => isNewerThanAll(draft, rows))
        : [];
    const local = [...unsynced, ...missed];
    const outdated = new Set([...deletedIds, ...local.map(({ id }) => id)]);
    return [
      ...local.filter(belongs),
      ...(rows ?? []).filter(({ id }) => !outdated.has(id)),
    ];
  }, [rows, unsynced, synced, isOnline, deletedIds, belongs]);
}
