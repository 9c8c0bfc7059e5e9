import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftPlaceholder } from '../../components/drafts/DraftPlaceholder';
import { useDraft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../routes/types';
import { AwaitingPages } from './components/AwaitingPages';
import { Workspace } from './components/Workspace';

export function FieldEditorScreen({
  navigation,
  route,
}: ScreenProps<'FieldEditor'>): ReactNode {
  const { t } = useTranslation('editor');
  const { draftId } = route.params;
  const { draft, error, retry, update } = useDraft(draftId);
  const review = (): void => navigation.navigate('Review', { draftId });

  if (!draft) {
    return (
      <DraftPlaceholder
        title={t('title')}
        draftId={draftId}
        error={error}
        onRetry={retry}
      />
    );
  }
  if (draft.fileId === null) {
    return <AwaitingPages draft={draft} onNext={review} />;
  }
  return (
    <Workspace
      // Undo must not bring back fields of a file or a recipient that is gone.
      key={[draft.fileId, ...draft.recipients.map(({ id }) => id)].join()}
      draft={draft}
      fileId={draft.fileId}
      update={update}
      focus={route.params}
      onDone={review}
    />
  );
}
