import { MAX_MERGED_FILES } from '@paraph/domain/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useDevice } from '../../../core/device/DeviceContext';
import type { PickTrouble } from '../hooks/usePickers';

export function TroubleBanner({
  trouble,
}: {
  trouble: PickTrouble;
}): ReactNode {
  const { t } = useTranslation('newDocument');
  const { permissions } = useDevice();
  const isDenial = trouble === 'camera' || trouble === 'photos';
  const openSettings = {
    label: t('trouble.openSettings'),
    onPress: () => void permissions.openSettings(),
  };

  return (
    <Banner
      tone='warning'
      title={t(`trouble.${trouble}.title`)}
      body={t(`trouble.${trouble}.body`, { max: MAX_MERGED_FILES })}
      action={isDenial ? openSettings : undefined}
    />
  );
}
