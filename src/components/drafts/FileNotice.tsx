import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { retryDraft } from '../../reducers/drafts/draftEdits';
import { fileFailure } from '../../reducers/drafts/syncState';
import type { LocalDraft } from '../../reducers/drafts/types';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { FileProgress } from './FileProgress';
import { useSendFlow } from './useSendFlow';

/** Says why a draft has no pages yet. */
export function FileNotice({ draft }: { draft: LocalDraft }): ReactNode {
  const { t } = useTranslation(['drafts', 'common']);
  const dispatch = useAppDispatch();
  const goTo = useSendFlow(draft);
  const isOnline = useIsOnline();
  const stall = useAppSelector(state => state.drafts.stalls[draft.id]);
  const failure = fileFailure(draft);
  const retry = {
    label: t('common:retry'),
    onPress: () => dispatch(retryDraft(draft)),
  };

  if (draft.sources.length === 0) {
    return (
      <Banner
        tone='warning'
        title={t('file.none')}
        body={t('file.noneBody')}
        action={{ label: t('file.add'), onPress: () => goTo({ step: 'file' }) }}
      />
    );
  }
  if (failure) {
    return (
      <Banner
        tone='danger'
        title={t('file.failed')}
        body={failure}
        action={retry}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        icon='cloud-upload-outline'
        title={t('file.waiting')}
        body={t('file.waitingBody')}
      />
    );
  }
  if (stall) {
    return (
      <Banner
        tone='warning'
        title={t('file.waiting')}
        body={stall}
        action={retry}
      />
    );
  }
  return (
    <Card>
      <FileProgress sources={draft.sources} />
    </Card>
  );
}
