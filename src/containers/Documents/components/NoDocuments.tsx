import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';

const ICONS = {
  mine: 'file-document-outline',
  team: 'account-group-outline',
  narrowed: 'file-search-outline',
} as const;

interface NoDocumentsProps {
  reason: keyof typeof ICONS;
  onClear: () => void;
  onStart: () => void;
}

export function NoDocuments({
  reason,
  onClear,
  onStart,
}: NoDocumentsProps): ReactNode {
  const { t } = useTranslation('documents');
  const actions = {
    mine: { label: t('empty.mine.action'), onPress: onStart },
    team: undefined,
    narrowed: { label: t('empty.narrowed.action'), onPress: onClear },
  };
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`empty.${reason}.title`)}
      body={t(`empty.${reason}.body`)}
      action={actions[reason]}
    />
  );
}
