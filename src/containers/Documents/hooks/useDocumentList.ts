import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import type { DocumentFilter } from '@paraph/domain/schemas/lists';
import { useCallback, useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import type { Pages } from '../../../components/PagedList';
import { NO_FILTER, useDocumentPages } from '../../../hooks/useDocumentPages';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useWithLocalDrafts } from '../../../hooks/useWithLocalDrafts';
import { findOnPhone } from '../findOnPhone';

const PAUSE_IN_TYPING_MS = 250;

interface DocumentList {
  /** Changes whenever the server is asked for another list. */
  key: string;
  pages: Pages;
  rows: DocumentSummary[] | undefined;
  /** The rows were found among those on the phone, so there may be more. */
  isFromPhone: boolean;
}

/**
 * The rows for a filter. The server's answer is the one that counts. Rows on
 * the phone stand in for it while the user types, when it finds nothing for a
 * misspelt search, and when it cannot be reached.
 */
export function useDocumentList(filter: DocumentFilter): DocumentList {
  const isOnline = useIsOnline();
  const typed = filter.search?.trim() || undefined;
  const [paused] = useDebounce(typed, PAUSE_IN_TYPING_MS);
  const asked = { ...filter, search: typed && paused };

  const { pages, rows: askedRows } = useDocumentPages(asked);
  const answer = asked.search === typed ? askedRows : undefined;
  const unsearched = useDocumentPages({ ...filter, search: undefined }).rows;
  const unfiltered = useDocumentPages({
    ...NO_FILTER,
    scope: filter.scope,
  }).rows;

  const needsPhone = typed ? !answer?.length : !answer && !isOnline;
  const found = useMemo(
    () =>
      needsPhone
        ? findOnPhone(
            [...(unfiltered ?? []), ...(unsearched ?? [])],
            filter,
            new Date(),
          )
        : [],
    [needsPhone, unfiltered, unsearched, filter],
  );
  const isFromPhone = found.length > 0;

  const belongs = useCallback(
    (draft: DocumentSummary) =>
      filter.scope === 'mine' &&
      findOnPhone([draft], filter, new Date()).length > 0,
    [filter],
  );
  const rows = useWithLocalDrafts(isFromPhone ? found : answer, belongs);

  return {
    key: JSON.stringify(asked),
    pages,
    rows: answer || rows.length > 0 ? rows : undefined,
    isFromPhone,
  };
}
