import {
  FREE_PLAN_YEARLY_SENDS,
  MIN_PASSWORD_LENGTH,
} from '@paraph/domain/limits';
import { signUpSchema } from '@paraph/domain/schemas/accounts';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { Input } from '../../components/Input';
import { useZodForm } from '../../hooks/useZodForm';
import { useSignUpMutation } from '../../reducers/accountApi';
import { AuthFrame } from './components/AuthFrame';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const [signUp] = useSignUpMutation();
  const form = useZodForm({
    schema: signUpSchema,
    initialValues: { name: '', email: '', password: '' },
    onSubmit: values => signUp(values).unwrap(),
  });

  return (
    <AuthFrame
      title={t('signUp.title')}
      subtitle={t('signUp.subtitle', { limit: FREE_PLAN_YEARLY_SENDS })}>
      <Input
        label={t('signUp.name')}
        kind='name'
        returnKeyType='next'
        submitBehavior='submit'
        onSubmitEditing={() => email.current?.focus()}
        {...form.field('name')}
      />
      <Input
        ref={email}
        label={t('email')}
        kind='email'
        returnKeyType='next'
        submitBehavior='submit'
        onSubmitEditing={() => password.current?.focus()}
        {...form.field('email')}
      />
      <Input
        ref={password}
        label={t('password')}
        hint={t('passwordHint', { length: MIN_PASSWORD_LENGTH })}
        kind='newPassword'
        returnKeyType='go'
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <FormError message={form.failure} />
      <Button
        label={t('signUp.submit')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </AuthFrame>
  );
}
