import { logInSchema } from '@paraph/domain/schemas/accounts';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { Input } from '../../components/Input';
import { Text } from '../../components/Text';
import { useZodForm } from '../../hooks/useZodForm';
import { useLogInMutation } from '../../reducers/accountApi';
import { useAppSelector } from '../../reducers/hooks';
import type { ScreenProps } from '../../routes/types';
import { AuthFrame } from './components/AuthFrame';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('auth');
  const hasLapsed = useAppSelector(state => state.session.lapsed);
  const password = useRef<TextInput>(null);
  const [logIn] = useLogInMutation();
  const form = useZodForm({
    schema: logInSchema,
    initialValues: { email: '', password: '' },
    onSubmit: values => logIn(values).unwrap(),
  });
  const { email } = form.values;

  return (
    <AuthFrame
      isFirstScreen
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}>
      {hasLapsed && (
        <Banner title={t('lapsed.title')} body={t('lapsed.body')} />
      )}
      <Input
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
        kind='password'
        returnKeyType='go'
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Button
        compact
        variant='plain'
        label={t('signIn.forgot')}
        onPress={() => navigation.navigate('ResetPassword', { email })}
        className='-mr-4 -mt-6 self-end'
      />
      <FormError message={form.failure} />
      <Button
        label={t('signIn.submit')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <Button
        variant='plain'
        icon='email-outline'
        label={t('signIn.magicLink')}
        onPress={() => navigation.navigate('MagicLink', { email })}
      />
      <View className='mt-auto gap-2'>
        <Text size={14} colour='muted' className='text-center'>
          {t('signIn.newHere')}
        </Text>
        <Button
          variant='secondary'
          label={t('signIn.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </AuthFrame>
  );
}
