import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import {
  type DocumentFilter,
  documentFilterSchema,
} from '@paraph/domain/schemas/lists';
import { useMemo } from 'react';

import type { Pages } from '../components/PagedList';
import { useDevice } from '../core/device/DeviceContext';
import { useDocumentsInfiniteQuery } from '../reducers/documentsApi';
import { itemsOf } from '../reducers/paging';

/** All of the user's own documents, with the latest change first. */
export const NO_FILTER: DocumentFilter = documentFilterSchema.parse({});

interface DocumentPages {
  pages: Pages;
  /** Undefined until the server or the saved replies have answered. */
  rows: DocumentSummary[] | undefined;
}

/** What the server lists for a filter, as far as it has been paged. */
export function useDocumentPages(filter: DocumentFilter): DocumentPages {
  const { config } = useDevice();
  const hasDates = filter.from ?? filter.to ?? filter.lastDays;
  const pages = useDocumentsInfiniteQuery({
    ...filter,
    // Only dates need it, and a saved list must still be found after a flight.
    timeZone: hasDates ? config.timeZone() : undefined,
  });
  const { currentData } = pages;
  const rows = useMemo(
    () => currentData && itemsOf(currentData),
    [currentData],
  );
  return { pages, rows };
}
