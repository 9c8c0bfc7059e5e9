import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '../../../components/ActionFooter';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUser } from '../../../hooks/useUser';
import { SecretOnce } from './SecretOnce';

export interface CreateFormProps {
  onCreated: (secret: string) => void;
}

interface CreateFooterProps {
  kind: 'keys' | 'webhooks';
  Form: ComponentType<CreateFormProps>;
}

/** Opens a form, and then shows the secret that only its reply holds. */
export function CreateFooter({ kind, Form }: CreateFooterProps): ReactNode {
  const { t } = useTranslation('integrations');
  const isOnline = useIsOnline();
  const { emailConfirmed } = useUser();
  const [isOpen, setOpen] = useState(false);
  const [secret, setSecret] = useState<string | null>(null);

  const close = (): void => {
    setOpen(false);
    setSecret(null);
  };

  return (
    <ActionFooter>
      <Button
        icon='plus'
        label={t(`${kind}.create`)}
        disabled={!isOnline || !emailConfirmed}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen || secret !== null}
        title={t(secret ? `${kind}.secretTitle` : `${kind}.create`)}
        onClose={close}>
        {secret ? (
          <SecretOnce
            secret={secret}
            advice={t(`${kind}.secretAdvice`)}
            onDone={close}
          />
        ) : (
          <Form onCreated={setSecret} />
        )}
      </Sheet>
    </ActionFooter>
  );
}
