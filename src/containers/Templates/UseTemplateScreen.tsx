import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftPlaceholder } from '../../components/drafts/DraftPlaceholder';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useDraft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../routes/types';
import { PeopleForm } from './components/PeopleForm';

export function UseTemplateScreen({
  route,
}: ScreenProps<'UseTemplate'>): ReactNode {
  const { t } = useTranslation('templates');
  const { templateId } = route.params;
  const { draft: template, error, retry } = useDraft(templateId, 'template');

  if (!template) {
    return (
      <DraftPlaceholder
        title={t('useTemplate')}
        draftId={templateId}
        error={error}
        onRetry={retry}
      />
    );
  }
  return (
    <Screen>
      <Header title={t('useTemplate')} subtitle={template.title} />
      <OfflineBanner />
      {/* The phone's copy shows first, and the server's may have other roles. */}
      <PeopleForm key={template.recipients.length} template={template} />
    </Screen>
  );
}
