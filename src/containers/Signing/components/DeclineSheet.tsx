import type { Person } from '@paraph/domain/schemas/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '../../../components/ReasonSheet';
import type { Act } from '../hooks/useSigningSession';

interface DeclineSheetProps {
  visible: boolean;
  sender: Person;
  act: Act;
  onClose: () => void;
}

export function DeclineSheet({
  sender,
  act,
  ...sheet
}: DeclineSheetProps): ReactNode {
  const { t } = useTranslation('signing');
  return (
    <ReasonSheet
      {...sheet}
      title={t('decline.title')}
      body={t('decline.body', { sender: sender.name })}
      confirmLabel={t('decline.confirm')}
      onConfirm={reason => act('decline', { reason })}
    />
  );
}
