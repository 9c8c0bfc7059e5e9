import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { SyncBadge } from '../../../components/drafts/SyncBadge';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { selectSyncState } from '../../../reducers/drafts/selectors';
import { useAppSelector } from '../../../reducers/hooks';
import { isUsable, type TemplateRow } from '../hooks/useTemplateRows';

interface TemplateCardProps {
  template: TemplateRow;
  onOpen: () => void;
  onUse: () => void;
}

export function TemplateCard({
  template,
  onOpen,
  onUse,
}: TemplateCardProps): ReactNode {
  const { t } = useTranslation(['templates', 'drafts']);
  const { id, title, roles, pageCount } = template;
  const syncState = useAppSelector(state => selectSyncState(state, id));
  const facts = [
    pageCount > 0 && t('drafts:pages', { count: pageCount }),
    roles.map(({ name }) => name).join(', '),
  ];

  return (
    <ListCard
      leading={<IconTile icon='layers-outline' />}
      title={title || t('drafts:untitled')}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={
        isUsable(template) && (
          <Button
            compact
            variant='secondary'
            label={t('use')}
            onPress={onUse}
            className='mr-2'
          />
        )
      }
      onPress={onOpen}>
      {syncState !== 'synced' && <SyncBadge draftId={id} />}
    </ListCard>
  );
}
