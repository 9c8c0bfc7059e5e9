import type { NotificationPreferences } from '@paraph/domain/schemas/accounts';
import { useState } from 'react';

import { showErrorToast } from '../../../components/toast';
import { useUser } from '../../../hooks/useUser';
import { useChangeProfileMutation } from '../../../reducers/accountApi';
import { oneAtATime } from '../../../utils/oneAtATime';

// Each save holds every preference, so quick changes must arrive in order.
const inTurn = oneAtATime();

/** A change shows at once, and is taken back if the server refuses it. */
export function useNotificationPreferences(): [
  NotificationPreferences,
  (next: NotificationPreferences) => void,
] {
  const saved = useUser().notificationPreferences;
  const [changeProfile] = useChangeProfileMutation();
  const [unsaved, setUnsaved] = useState<NotificationPreferences | null>(null);

  const change = (next: NotificationPreferences): void => {
    setUnsaved(next);
    void inTurn(() => changeProfile({ notificationPreferences: next }).unwrap())
      .catch(showErrorToast)
      .finally(() => setUnsaved(latest => (latest === next ? null : latest)));
  };

  return [unsaved ?? saved, change];
}
