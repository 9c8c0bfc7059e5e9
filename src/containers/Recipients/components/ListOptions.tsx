import { isSelfSigned } from '@paraph/domain/rules/parties';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileRow } from '../../../components/drafts/FileRow';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useUser } from '../../../hooks/useUser';
import type { LocalDraft } from '../../../reducers/drafts/types';

interface ListOptionsProps {
  draft: LocalDraft;
  onOnlyMe: (onlyMe: boolean) => void;
  onEnforceOrder: (enforceOrder: boolean) => void;
}

export function ListOptions({
  draft,
  onOnlyMe,
  onEnforceOrder,
}: ListOptionsProps): ReactNode {
  const { t } = useTranslation('recipients');
  const { purpose, sources, recipients, enforceOrder } = draft;
  const isOnlyMe = isSelfSigned({ sender: useUser(), recipients });

  return (
    <RowGroup>
      {sources.length > 0 && <FileRow draft={draft} />}
      {purpose === 'document' && (
        <SwitchRow title={t('onlyMe')} value={isOnlyMe} onChange={onOnlyMe} />
      )}
      {!isOnlyMe && (
        <SwitchRow
          title={t('enforceOrder')}
          subtitle={t(enforceOrder ? 'orderOnHint' : 'orderOffHint')}
          value={enforceOrder}
          onChange={onEnforceOrder}
        />
      )}
    </RowGroup>
  );
}
