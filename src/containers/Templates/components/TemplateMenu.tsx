import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { useDraft } from '../../../hooks/useDraft';
import { isUsable, type TemplateRow } from '../hooks/useTemplateRows';

interface TemplateMenuProps {
  template: TemplateRow;
  onUse: () => void;
  onEdit: () => void;
  onDelete: () => void;
}

export function TemplateMenu({
  template,
  onUse,
  onEdit,
  onDelete,
}: TemplateMenuProps): ReactNode {
  const { t } = useTranslation(['templates', 'drafts']);
  // The send flow edits the phone's copy, so Edit waits until there is one.
  const { draft, error, retry } = useDraft(template.id, 'template');

  return (
    <>
      {isUsable(template) && (
        <Row icon='send-outline' title={t('useTemplate')} onPress={onUse} />
      )}
      <Row
        icon='pencil-outline'
        title={t('edit')}
        subtitle={error?.message}
        busy={!draft && !error}
        onPress={draft ? onEdit : retry}
      />
      <Row
        destructive
        icon='trash-can-outline'
        title={t('drafts:delete.template.action')}
        trailing={null}
        onPress={onDelete}
      />
    </>
  );
}
