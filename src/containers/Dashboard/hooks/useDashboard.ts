import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import type { Dashboard } from '@paraph/domain/schemas/lists';

import type { Query } from '../../../components/Loaded';
import { NO_FILTER, useDocumentPages } from '../../../hooks/useDocumentPages';
import { useWithLocalDrafts } from '../../../hooks/useWithLocalDrafts';
import { useDashboardQuery } from '../../../reducers/dashboardApi';
import { selectDraftCountChange } from '../../../reducers/drafts/selectors';
import { useAppSelector } from '../../../reducers/hooks';

const RECENT_ROWS = 3;

interface ShownDashboard extends Dashboard {
  recent: DocumentSummary[];
}

/** The server's dashboard, with the drafts that only this phone knows of. */
export function useDashboard(): Query<ShownDashboard> {
  const {
    currentData: dashboard,
    error,
    isFetching,
    refetch,
  } = useDashboardQuery();
  const latest = useDocumentPages(NO_FILTER);
  const rows = useWithLocalDrafts(latest.rows);
  const draftCountChange = useAppSelector(selectDraftCountChange);

  return {
    currentData: dashboard && {
      ...dashboard,
      counts: {
        ...dashboard.counts,
        drafts: Math.max(0, dashboard.counts.drafts + draftCountChange),
      },
      hasDocuments: dashboard.hasDocuments || rows.length > 0,
      recent: rows
        .filter(({ id }) => id !== dashboard.nextForMe?.id)
        .slice(0, RECENT_ROWS),
    },
    error,
    isFetching,
    refetch: () =>
      Promise.all([
        refetch(),
        latest.pages.refetch({ refetchCachedPages: false }),
      ]),
  };
}
