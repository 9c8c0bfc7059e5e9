import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OneTimeCodeForm } from '../../components/OneTimeCodeForm';
import {
  useRedeemMagicLinkMutation,
  useRequestMagicLinkMutation,
} from '../../reducers/accountApi';
import type { ScreenProps } from '../../routes/types';
import { AuthFrame } from './components/AuthFrame';
import { EmailStep } from './components/EmailStep';
import { LinkOutcome } from './components/LinkOutcome';

export function MagicLinkScreen({
  route,
}: ScreenProps<'MagicLink'>): ReactNode {
  const { t } = useTranslation('auth');
  const { token } = route.params;
  const [requestLink] = useRequestMagicLinkMutation();
  const [redeem] = useRedeemMagicLinkMutation();
  const [sentTo, setSentTo] = useState<string | null>(null);

  async function send(email: string): Promise<void> {
    await requestLink({ email }).unwrap();
    setSentTo(email);
  }

  if (sentTo) {
    return (
      <AuthFrame
        title={t('mailSent.title')}
        subtitle={t('mailSent.subtitle', { email: sentTo })}>
        <OneTimeCodeForm
          submitLabel={t('signIn.submit')}
          onSubmit={code => redeem({ email: sentTo, code }).unwrap()}
          onResend={() => send(sentTo)}
        />
      </AuthFrame>
    );
  }

  const emailStep = <EmailStep email={route.params.email} onSubmit={send} />;
  return (
    <AuthFrame title={t('magicLink.title')} subtitle={t('magicLink.subtitle')}>
      {token ? (
        <LinkOutcome spend={() => redeem({ token }).unwrap()}>
          {emailStep}
        </LinkOutcome>
      ) : (
        emailStep
      )}
    </AuthFrame>
  );
}
