import { useTranslation } from 'react-i18next';

import { canProgress } from '../../reducers/drafts/draftQueue';
import { selectSyncState } from '../../reducers/drafts/selectors';
import { useAppSelector } from '../../reducers/hooks';
import type { Tone } from '../../styles/tones';
import type { IconName } from '../Icon';

interface SyncLook {
  label: string;
  icon: IconName;
  tone: Tone;
}

const LOOKS = {
  synced: { icon: 'cloud-check-outline', tone: 'neutral' },
  pending: { icon: 'cloud-sync-outline', tone: 'neutral' },
  local: { icon: 'cellphone', tone: 'warning' },
  failed: { icon: 'cloud-alert-outline', tone: 'danger' },
} as const;

export function useSyncLook(draftId: string): SyncLook {
  const { t } = useTranslation('drafts');
  const look = useAppSelector(state => {
    const syncState = selectSyncState(state, draftId);
    return syncState === 'pending' && !canProgress(state, draftId)
      ? 'local'
      : syncState;
  });
  return { ...LOOKS[look], label: t(`sync.${look}`) };
}
