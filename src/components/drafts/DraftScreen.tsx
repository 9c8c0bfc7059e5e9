import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDraft } from '../../reducers/drafts/types';
import { overTabs } from '../../utils/overTabs';
import { Header } from '../Header';
import { IconButton } from '../IconButton';
import { OfflineBanner } from '../OfflineBanner';
import { Screen } from '../Screen';
import { DeleteDraftSheet } from './DeleteDraftSheet';
import { useSyncLook } from './useSyncLook';

interface DraftScreenProps {
  draft: LocalDraft;
  title: string;
  /** The body and the footer. */
  children: ReactNode;
}

/** The frame of a step in the send flow. */
export function DraftScreen({
  draft,
  title,
  children,
}: DraftScreenProps): ReactNode {
  const { t } = useTranslation('drafts');
  const navigation = useNavigation();
  const sync = useSyncLook(draft.id);
  const [isDeleting, setDeleting] = useState(false);

  return (
    <Screen>
      <Header title={title} subtitle={sync.label}>
        <IconButton
          icon='trash-can-outline'
          label={t(`delete.${draft.purpose}.action`)}
          onPress={() => setDeleting(true)}
        />
      </Header>
      <OfflineBanner note={t('offline')} />
      {children}
      <DeleteDraftSheet
        draft={draft}
        visible={isDeleting}
        onClose={() => setDeleting(false)}
        onDeleted={() => navigation.dispatch(overTabs())}
      />
    </Screen>
  );
}
