import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { useIsOnline } from '../../../hooks/useIsOnline';

interface RemoveButtonProps {
  kind: 'keys' | 'webhooks';
  name: string;
  onRemove: () => Promise<unknown>;
}

export function RemoveButton({
  kind,
  name,
  onRemove,
}: RemoveButtonProps): ReactNode {
  const { t } = useTranslation('integrations');
  const isOnline = useIsOnline();
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <IconButton
        icon='trash-can-outline'
        colour='muted'
        label={t(`${kind}.remove.label`, { name })}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title={t(`${kind}.remove.title`)}
        body={t(`${kind}.remove.body`, { name })}
        confirmLabel={t(`${kind}.remove.confirm`)}
        destructive
        onConfirm={onRemove}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
