import type { ConfirmEmail } from '@paraph/domain/schemas/accounts';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { OneTimeCodeForm } from '../../components/OneTimeCodeForm';
import { showToast } from '../../components/toast';
import { useUser } from '../../hooks/useUser';
import {
  useConfirmEmailMutation,
  useResendConfirmationMutation,
} from '../../reducers/accountApi';
import type { ScreenProps } from '../../routes/types';
import { AuthFrame } from './components/AuthFrame';
import { LinkOutcome } from './components/LinkOutcome';

export function ConfirmEmailScreen({
  route,
  navigation,
}: ScreenProps<'ConfirmEmail'>): ReactNode {
  const { t } = useTranslation('auth');
  const { email, emailConfirmed } = useUser();
  const token = route.params?.token;
  const [confirmEmail] = useConfirmEmailMutation();
  const [resend] = useResendConfirmationMutation();
  const confirm = (proof: ConfirmEmail): Promise<unknown> =>
    confirmEmail(proof).unwrap();

  useEffect(() => {
    if (emailConfirmed) {
      showToast(t('confirm.done'));
      navigation.goBack();
    }
  }, [emailConfirmed, navigation, t]);

  const codeForm = (
    <OneTimeCodeForm
      submitLabel={t('confirm.submit')}
      onSubmit={code => confirm({ code })}
      onResend={() => resend().unwrap()}
    />
  );
  return (
    <AuthFrame
      title={t('confirm.title')}
      subtitle={t('mailSent.subtitle', { email })}>
      {token ? (
        <LinkOutcome spend={() => confirm({ token })}>{codeForm}</LinkOutcome>
      ) : (
        codeForm
      )}
    </AuthFrame>
  );
}
