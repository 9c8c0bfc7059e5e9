import { emailRequestSchema } from '@paraph/domain/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FormError } from '../../../components/FormError';
import { Input } from '../../../components/Input';
import { useZodForm } from '../../../hooks/useZodForm';

interface EmailStepProps {
  email?: string;
  onSubmit: (email: string) => Promise<unknown>;
}

export function EmailStep({ email = '', onSubmit }: EmailStepProps): ReactNode {
  const { t } = useTranslation('auth');
  const form = useZodForm({
    schema: emailRequestSchema,
    initialValues: { email },
    onSubmit: values => onSubmit(values.email),
  });

  return (
    <>
      <Input
        label={t('email')}
        kind='email'
        returnKeyType='send'
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <FormError message={form.failure} />
      <Button
        label={t('sendLink')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
