import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftPlaceholder } from '../../components/drafts/DraftPlaceholder';
import { DraftScreen } from '../../components/drafts/DraftScreen';
import { useDraft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../routes/types';
import { DocumentReview } from './components/DocumentReview';
import { TemplateReview } from './components/TemplateReview';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation('review');
  const { draftId } = route.params;
  const { draft, error, retry, update } = useDraft(draftId);

  if (!draft) {
    return (
      <DraftPlaceholder
        title={t('title.document')}
        draftId={draftId}
        error={error}
        onRetry={retry}
      />
    );
  }
  const Review = draft.purpose === 'template' ? TemplateReview : DocumentReview;
  return (
    <DraftScreen draft={draft} title={t(`title.${draft.purpose}`)}>
      <Review draft={draft} update={update} />
    </DraftScreen>
  );
}
