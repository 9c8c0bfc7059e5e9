import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../hooks/useUser';
import { Banner } from './Banner';

/** Shows until the account's email is confirmed. `why` says what that opens. */
export function ConfirmEmailBanner({ why }: { why: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, emailConfirmed } = useUser();

  if (emailConfirmed) {
    return null;
  }
  return (
    <Banner
      tone='info'
      icon='email-outline'
      title={t('confirmEmail.title')}
      body={t('confirmEmail.body', { email, why })}
      action={{
        label: t('confirmEmail.action'),
        onPress: () => navigation.navigate('ConfirmEmail'),
      }}
    />
  );
}
