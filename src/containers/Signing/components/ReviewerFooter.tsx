import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionFooter } from '../../../components/ActionFooter';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useDevice } from '../../../core/device/DeviceContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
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
  // Approve appears where Agree was, so one tap too many must not be final.
  const [isConfirming, setConfirming] = useState(false);

  return (
    <ActionFooter note={t('review.note')}>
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
          onPress={() => setConfirming(true)}
        />
      </View>
      <ConfirmSheet
        visible={isConfirming}
        title={t('review.confirmTitle')}
        body={t('review.confirmBody')}
        confirmLabel={t('review.confirm')}
        onConfirm={() =>
          act('sign', { timeZone: config.timeZone(), values: [] })
        }
        onClose={() => setConfirming(false)}
      />
    </ActionFooter>
  );
}
