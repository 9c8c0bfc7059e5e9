import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTask } from '../hooks/useTask';
import { Button } from './Button';
import { FormError } from './FormError';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationProps {
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The sheet closes when this succeeds, and shows why if it fails. */
  onConfirm: () => unknown;
  onClose: () => void;
}

function Confirmation({
  body,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onConfirm,
  onClose,
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useTask(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <>
      <Text colour='muted' className='mb-2'>
        {body}
      </Text>
      <FormError message={confirm.failure} />
      <Button
        variant={destructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        busy={confirm.isRunning}
        onPress={confirm.run}
      />
      <Button
        variant='secondary'
        label={cancelLabel ?? t('cancel')}
        onPress={onClose}
      />
    </>
  );
}

interface ConfirmSheetProps extends ConfirmationProps {
  visible: boolean;
  title: string;
}

export function ConfirmSheet({
  visible,
  title,
  ...confirmation
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet visible={visible} title={title} onClose={confirmation.onClose}>
      <Confirmation {...confirmation} />
    </Sheet>
  );
}
