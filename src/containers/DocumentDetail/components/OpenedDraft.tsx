import type { ReactNode } from 'react';

import { DraftNotice } from '../../../components/drafts/DraftNotice';
import { useDraftWithPages } from '../../../hooks/useDraftWithPages';

/** Keeps a draft on the phone for editing offline, and shows news of its sync. */
export function OpenedDraft({ draftId }: { draftId: string }): ReactNode {
  const { draft } = useDraftWithPages(draftId);
  return draft && <DraftNotice draft={draft} />;
}
