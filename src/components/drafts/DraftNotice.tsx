import type { ReactNode } from 'react';

import type { LocalDraft } from '../../reducers/drafts/types';
import { FileNotice } from './FileNotice';
import { SyncNotice } from './SyncNotice';

/** The most pressing thing to say about a draft, or nothing if all is well. */
export function DraftNotice({ draft }: { draft: LocalDraft }): ReactNode {
  return draft.fileId === null && !draft.problem ? (
    <FileNotice draft={draft} />
  ) : (
    <SyncNotice draft={draft} />
  );
}
