import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useRequestPasswordResetMutation } from '../../reducers/accountApi';
import type { ScreenProps } from '../../routes/types';
import { AuthFrame } from './components/AuthFrame';
import { EmailStep } from './components/EmailStep';
import { NewPasswordStep, type ResetMail } from './components/NewPasswordStep';

export function ResetPasswordScreen({
  route,
  navigation,
}: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation('auth');
  const { token } = route.params;
  const [requestReset] = useRequestPasswordResetMutation();
  const [mail, setMail] = useState<ResetMail | null>(token ? { token } : null);

  async function send(email: string): Promise<void> {
    await requestReset({ email }).unwrap();
    navigation.setParams({ email });
    setMail({ email });
  }

  if (!mail) {
    return (
      <AuthFrame title={t('reset.title')} subtitle={t('reset.subtitle')}>
        <EmailStep email={route.params.email} onSubmit={send} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame
      title={t('reset.chooseTitle')}
      subtitle={
        'email' in mail
          ? t('mailSent.subtitle', mail)
          : t('reset.chooseSubtitle')
      }>
      <NewPasswordStep mail={mail} />
      <Button
        variant='plain'
        label={t('reset.startOver')}
        onPress={() => setMail(null)}
      />
    </AuthFrame>
  );
}
