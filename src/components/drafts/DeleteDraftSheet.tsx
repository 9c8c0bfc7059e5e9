import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteDraft } from '../../reducers/drafts/draftEdits';
import type { LocalDraft } from '../../reducers/drafts/types';
import { useAppDispatch } from '../../reducers/hooks';
import { ConfirmSheet } from '../ConfirmSheet';
import { showToast } from '../toast';

interface DeleteDraftSheetProps {
  draft: Pick<LocalDraft, 'id' | 'purpose' | 'title'>;
  visible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteDraftSheet({
  draft: { id, purpose, title },
  onDeleted,
  ...sheet
}: DeleteDraftSheetProps): ReactNode {
  const { t } = useTranslation('drafts');
  const dispatch = useAppDispatch();

  return (
    <ConfirmSheet
      {...sheet}
      destructive
      title={t(`delete.${purpose}.title`)}
      body={t(`delete.${purpose}.body`, { title: title || t('untitled') })}
      confirmLabel={t(`delete.${purpose}.action`)}
      onConfirm={() => {
        dispatch(deleteDraft(id, purpose));
        showToast(t(`delete.${purpose}.done`));
        onDeleted?.();
      }}
    />
  );
}
