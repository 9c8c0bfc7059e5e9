import type { ReactNode } from 'react';

import { Pill } from '../Pill';
import { useSyncLook } from './useSyncLook';

export function SyncBadge({ draftId }: { draftId: string }): ReactNode {
  return <Pill {...useSyncLook(draftId)} />;
}
