import type { ReactNode } from 'react';

import { selectSyncState } from '../../reducers/drafts/selectors';
import { useAppSelector } from '../../reducers/hooks';
import { Pill } from '../Pill';
import { useSyncLook } from './useSyncLook';

/** Shows only while the server lacks something of the draft. */
export function SyncBadge({ draftId }: { draftId: string }): ReactNode {
  const look = useSyncLook(draftId);
  const syncState = useAppSelector(state => selectSyncState(state, draftId));
  return syncState !== 'synced' && <Pill {...look} />;
}
