import { MIN_PASSWORD_LENGTH } from '@paraph/domain/limits';
import {
  newPasswordSchema,
  oneTimeCodeSchema,
} from '@paraph/domain/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { CodeInput } from '../../../components/CodeInput';
import { FormError } from '../../../components/FormError';
import { Input } from '../../../components/Input';
import { useZodForm } from '../../../hooks/useZodForm';
import { useResetPasswordMutation } from '../../../reducers/accountApi';

/** The link's token, or the address whose mailed code is still to be typed. */
export type ResetMail = { token: string } | { email: string };

export function NewPasswordStep({ mail }: { mail: ResetMail }): ReactNode {
  const { t } = useTranslation('auth');
  const [resetPassword] = useResetPasswordMutation();
  const needsCode = 'email' in mail;
  const form = useZodForm({
    schema: z.object({
      code: needsCode ? oneTimeCodeSchema : z.string(),
      password: newPasswordSchema,
    }),
    initialValues: { code: '', password: '' },
    onSubmit: ({ code, password }) =>
      resetPassword({
        proof: needsCode ? { ...mail, code } : mail,
        password,
      }).unwrap(),
  });

  return (
    <>
      {needsCode && (
        <CodeInput label={t('code.label')} autoFocus {...form.field('code')} />
      )}
      <Input
        label={t('reset.newPassword')}
        hint={t('passwordHint', { length: MIN_PASSWORD_LENGTH })}
        kind='newPassword'
        returnKeyType='go'
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <FormError message={form.failure} />
      <Button
        label={t('reset.submit')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
