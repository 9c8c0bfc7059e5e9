import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftPlaceholder } from '../../components/drafts/DraftPlaceholder';
import { useDraftWithPages } from '../../hooks/useDraftWithPages';
import type { ScreenProps } from '../../routes/types';
import { RecipientsStep } from './components/RecipientsStep';

export function RecipientsScreen({
  navigation,
  route,
}: ScreenProps<'Recipients'>): ReactNode {
  const { t } = useTranslation('recipients');
  const { draftId } = route.params;
  const { draft, error, retry, update } = useDraftWithPages(draftId);

  if (!draft) {
    return (
      <DraftPlaceholder
        title={t('document.title')}
        draftId={draftId}
        error={error}
        onRetry={retry}
      />
    );
  }
  return (
    <RecipientsStep
      draft={draft}
      update={update}
      openId={route.params.recipientId}
      onOpen={recipientId => navigation.setParams({ recipientId })}
      onNext={() => navigation.navigate('FieldEditor', { draftId })}
    />
  );
}
