import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionFooter } from '../../../components/ActionFooter';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/FormError';
import { useDevice } from '../../../core/device/DeviceContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTask } from '../../../hooks/useTask';
import type { Act } from '../hooks/useSigningSession';

interface ReviewerFooterProps {
  act: Act;
  onDecline: () => void;
}

export function ReviewerFooter({
  act,
  onDecline,
}: ReviewerFooterProps): ReactNode {
  const { t } = useTranslation('signing');
  const { config } = useDevice();
  const isOnline = useIsOnline();
  const approve = useTask(() =>
    act('sign', { timeZone: config.timeZone(), values: [] }),
  );

  return (
    <ActionFooter note={t('review.note')}>
      <FormError message={approve.failure} />
      <View className='flex-row gap-3'>
        <Button
          className='flex-1'
          variant='secondary'
          label={t('decline.action')}
          disabled={!isOnline}
          onPress={onDecline}
        />
        <Button
          className='flex-1'
          label={t('review.approve')}
          disabled={!isOnline}
          busy={approve.isRunning}
          onPress={approve.run}
        />
      </View>
    </ActionFooter>
  );
}
