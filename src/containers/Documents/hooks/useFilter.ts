import type { DocumentFilter } from '@paraph/domain/schemas/lists';
import { useState } from 'react';

import { NO_FILTER } from '../../../hooks/useDocumentPages';
import { useUser } from '../../../hooks/useUser';
import type { TabParams } from '../../../routes/types';

interface FilterState {
  filter: DocumentFilter;
  setFilter: (filter: DocumentFilter) => void;
  canSeeTeam: boolean;
}

/** The list's filter. A count or a pin on Home replaces it as a whole. */
export function useFilter(params: TabParams['Documents']): FilterState {
  const user = useUser();
  const canSeeTeam = user.teamId !== null && user.role === 'admin';
  const [filter, setFilter] = useState(params?.filter ?? NO_FILTER);

  const [seenParams, setSeenParams] = useState(params);
  if (params !== seenParams) {
    setSeenParams(params);
    setFilter(params?.filter ?? filter);
  }

  if (filter.scope === 'team' && !canSeeTeam) {
    setFilter({ ...filter, scope: 'mine' });
  }

  return { filter, setFilter, canSeeTeam };
}
