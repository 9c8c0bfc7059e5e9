import { accessCodeSchema } from '@paraph/domain/schemas/recipients';
import type { Invitation } from '@paraph/domain/schemas/signing';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { FormBody } from '../../../components/FormBody';
import { FormError } from '../../../components/FormError';
import { Header } from '../../../components/Header';
import { IconTile } from '../../../components/IconTile';
import { Input } from '../../../components/Input';
import { OneTimeCodeForm } from '../../../components/OneTimeCodeForm';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { toApiError } from '../../../core/http/apiError';
import { useTask } from '../../../hooks/useTask';
import { useZodForm } from '../../../hooks/useZodForm';

const accessCodeFormSchema = z.object({ code: accessCodeSchema });

interface CodeProps {
  onSendCode: () => Promise<unknown>;
  onSubmit: (code: string) => Promise<unknown>;
}

function AccessCodeForm({ onSubmit }: CodeProps): ReactNode {
  const { t } = useTranslation('signing');
  const form = useZodForm({
    schema: accessCodeFormSchema,
    initialValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
  });

  return (
    <>
      <Input
        label={t('gate.accessCode')}
        kind='verbatim'
        autoFocus
        returnKeyType='go'
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <FormError message={form.failure} />
      <Button
        label={t('gate.open')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

function SentCodeForm({ onSendCode, onSubmit }: CodeProps): ReactNode {
  const { t } = useTranslation('signing');
  const [isSent, setSent] = useState(false);
  const send = useTask(async () => {
    await onSendCode().catch((error: unknown) => {
      // A code went out moments ago, and that one is still good.
      if (toApiError(error).code !== 'resend_too_soon') {
        throw error;
      }
    });
    setSent(true);
  });

  return isSent ? (
    <OneTimeCodeForm
      submitLabel={t('gate.open')}
      onSubmit={onSubmit}
      onResend={onSendCode}
    />
  ) : (
    <>
      <FormError message={send.failure} />
      <Button label={t('gate.send')} busy={send.isRunning} onPress={send.run} />
    </>
  );
}

interface CodeGateProps extends CodeProps {
  invitation: Invitation;
  onLeave: () => void;
}

export function CodeGate({
  invitation,
  onLeave,
  ...code
}: CodeGateProps): ReactNode {
  const { t } = useTranslation('signing');
  const { title, sender, authType, codeDestination } = invitation;
  const hasAccessCode = authType === 'access_code';

  return (
    <Screen ground='surface'>
      <Header title={title} leading='close' onBack={onLeave} />
      <FormBody>
        <IconTile icon='shield-lock-outline' tone='warning' />
        <Text role='heading' size={26} weight='bold'>
          {t('gate.title')}
        </Text>
        <Text size={14} colour='muted' className='mb-3'>
          {hasAccessCode
            ? t('gate.accessCodeBody', { sender: sender.name })
            : t('gate.sentCodeBody', {
                sender: sender.name,
                destination: codeDestination,
              })}
        </Text>
        {hasAccessCode ? (
          <AccessCodeForm {...code} />
        ) : (
          <SentCodeForm {...code} />
        )}
      </FormBody>
    </Screen>
  );
}
