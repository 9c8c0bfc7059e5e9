import { CODE_DIGITS } from '@paraph/domain/limits';
import { oneTimeCodeSchema } from '@paraph/domain/schemas/accounts';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useTask } from '../hooks/useTask';
import { useZodForm } from '../hooks/useZodForm';
import { Button } from './Button';
import { CodeInput } from './CodeInput';
import { FormError } from './FormError';
import { showToast } from './toast';

const codeFormSchema = z.object({ code: oneTimeCodeSchema });

interface CodeEntryProps {
  submitLabel: string;
  onSubmit: (code: string) => unknown;
}

function CodeEntry({ submitLabel, onSubmit }: CodeEntryProps): ReactNode {
  const { t } = useTranslation('auth');
  const form = useZodForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
  });

  const { code } = form.values;
  const submit = useEffectEvent(form.submit);
  useEffect(() => {
    if (code.length === CODE_DIGITS) {
      submit();
    }
  }, [code]);

  return (
    <>
      <CodeInput label={t('code.label')} autoFocus {...form.field('code')} />
      <FormError message={form.failure} />
      <Button
        label={submitLabel}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

interface OneTimeCodeFormProps extends CodeEntryProps {
  onResend: () => Promise<unknown>;
}

/** Takes a code, and offers another. The server says if it is too soon. */
export function OneTimeCodeForm({
  onResend,
  ...entry
}: OneTimeCodeFormProps): ReactNode {
  const { t } = useTranslation('auth');
  const [timesResent, setTimesResent] = useState(0);
  const resend = useTask(async () => {
    await onResend();
    setTimesResent(timesResent + 1);
    showToast(t('code.resent'));
  });

  return (
    <>
      <CodeEntry key={timesResent} {...entry} />
      <Button
        variant='plain'
        label={t('code.resend')}
        busy={resend.isRunning}
        onPress={resend.run}
      />
      <FormError message={resend.failure} />
    </>
  );
}
