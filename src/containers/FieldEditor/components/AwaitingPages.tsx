import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '../../../components/ActionFooter';
import { Button } from '../../../components/Button';
import { DraftNotice } from '../../../components/drafts/DraftNotice';
import { DraftScreen } from '../../../components/drafts/DraftScreen';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollBody } from '../../../components/ScrollBody';
import type { LocalDraft } from '../../../reducers/drafts/types';
import { EDITOR_STEP } from './Dock';

interface AwaitingPagesProps {
  draft: LocalDraft;
  onNext: () => void;
}

/** A draft that was started offline has no pages until its file is uploaded. */
export function AwaitingPages({
  draft,
  onNext,
}: AwaitingPagesProps): ReactNode {
  const { t } = useTranslation(['editor', 'drafts']);

  return (
    <DraftScreen draft={draft} title={t('title')}>
      <ScrollBody>
        <DraftNotice draft={draft} />
        <EmptyState
          icon='file-clock-outline'
          title={t('noPages.title')}
          body={t('noPages.body')}
        />
      </ScrollBody>
      <ActionFooter progress={EDITOR_STEP}>
        <Button label={t('drafts:next')} onPress={onNext} />
      </ActionFooter>
    </DraftScreen>
  );
}
