import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { keepAsNewDraft, retryDraft } from '../../reducers/drafts/draftEdits';
import { draftActions } from '../../reducers/drafts/draftsSlice';
import type { LocalDraft } from '../../reducers/drafts/types';
import { useAppDispatch } from '../../reducers/hooks';
import { overTabs } from '../../utils/overTabs';
import { Banner } from '../Banner';
import { showErrorToast, showToast } from '../toast';

/** Says what the server answered, where the user has to know or decide. */
export function SyncNotice({ draft }: { draft: LocalDraft }): ReactNode {
  const { t } = useTranslation(['drafts', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { problem, conflictCopyId } = draft;

  function open(draftId: string): void {
    navigation.dispatch(overTabs({ name: 'Recipients', params: { draftId } }));
  }

  async function keepEdits(): Promise<void> {
    open(await dispatch(keepAsNewDraft(draft)));
    showToast(t('problem.kept'));
  }

  function dismissConflict(): void {
    dispatch(draftActions.conflictSeen({ draftId: draft.id }));
  }

  if (problem?.kind === 'refused') {
    return (
      <Banner
        tone='danger'
        title={t('problem.refused')}
        body={problem.message}
        action={{
          label: t('common:retry'),
          onPress: () => dispatch(retryDraft(draft)),
        }}
      />
    );
  }
  if (problem) {
    return (
      <Banner
        tone='warning'
        title={t(`problem.${problem.kind}`)}
        body={t('problem.editsKept')}
        action={{
          label: t('problem.keep'),
          onPress: () => void keepEdits().catch(showErrorToast),
        }}
      />
    );
  }
  if (conflictCopyId) {
    return (
      <Banner
        icon='content-copy'
        title={t('conflict.title')}
        body={t('conflict.body')}
        onDismiss={dismissConflict}
        action={{
          label: t('conflict.open'),
          onPress: () => {
            dismissConflict();
            open(conflictCopyId);
          },
        }}
      />
    );
  }
  return null;
}
