import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { DisclosureText } from '../../components/DisclosureText';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';

export function DisclosureScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen ground='surface'>
      <Header title={t('screens.Disclosure')} />
      <OfflineBanner />
      <ScrollBody className='gap-5 p-4'>
        <Banner title={t('disclosure')} />
        <DisclosureText />
      </ScrollBody>
    </Screen>
  );
}
