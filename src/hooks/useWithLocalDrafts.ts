import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import { useMemo } from 'react';

import {
  selectDeletedIds,
  selectUnsyncedRows,
} from '../reducers/drafts/selectors';
import { useAppSelector } from '../reducers/hooks';
import { useUser } from './useUser';

const everyDraft = (): boolean => true;

/** The server's rows, with what has happened to drafts on this phone since. */
export function useWithLocalDrafts(
  rows: DocumentSummary[] | undefined,
  belongs: (draft: DocumentSummary) => boolean = everyDraft,
): DocumentSummary[] {
  const user = useUser();
  const unsynced = useAppSelector(state => selectUnsyncedRows(state, user));
  const deletedIds = useAppSelector(selectDeletedIds);

  return useMemo(() => {
    const outdated = new Set([...deletedIds, ...unsynced.map(({ id }) => id)]);
    return [
      ...unsynced.filter(belongs),
      ...(rows ?? []).filter(({ id }) => !outdated.has(id)),
    ];
  }, [rows, unsynced, deletedIds, belongs]);
}
