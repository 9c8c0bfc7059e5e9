import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardQuestion } from './DiscardQuestion';
import { Sheet } from './Sheet';

/** While a screen has edits, it asks before the user leaves. */
export function LeaveGuard({ hasEdits }: { hasEdits: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(hasEdits, ({ data }) => setLeaving(data.action));

  const stay = (): void => setLeaving(null);
  return (
    <Sheet visible={leaving !== null} title={t('discard.title')} onClose={stay}>
      {leaving && (
        <DiscardQuestion
          onKeep={stay}
          onDiscard={() => {
            setLeaving(null);
            navigation.dispatch(leaving);
          }}
        />
      )}
    </Sheet>
  );
}
