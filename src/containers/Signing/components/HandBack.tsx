import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '../../../components/ActionFooter';
import { Button } from '../../../components/Button';
import { FlaggedPage } from '../../../components/FlaggedPage';
import { FormError } from '../../../components/FormError';
import { Header } from '../../../components/Header';
import { HeroCard } from '../../../components/HeroCard';
import { Mark } from '../../../components/Mark';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useDevice } from '../../../core/device/DeviceContext';
import { useTask } from '../../../hooks/useTask';
import { useUser } from '../../../hooks/useUser';
import { useAppDispatch } from '../../../reducers/hooks';
import { endSession, rememberGuest } from '../../../reducers/sessionThunks';

/** Holds the app locked until the host shows that the phone is theirs. */
export function HandBack(): ReactNode {
  const { t } = useTranslation('hosting');
  const device = useDevice();
  const dispatch = useAppDispatch();
  const host = useUser();
  const [problem, setProblem] = useState<string | null>(null);

  const unlock = useTask(async () => {
    const result = await device.unlock(t('handBack.prompt'));
    if (result === 'unlocked') {
      await dispatch(rememberGuest(null));
    } else {
      setProblem(t(`handBack.${result}`));
    }
  });

  return (
    <Screen>
      <Header title={t('title')} leading='none' />
      <ScrollBody className='justify-center p-4'>
        <HeroCard
          picture={
            <FlaggedPage flag='lock-outline'>
              <Mark size={48} colour='pen' />
            </FlaggedPage>
          }
          eyebrow={t('handBack.eyebrow')}
          headline={t('handBack.title', { name: host.name })}
          body={t('handBack.body')}
        />
      </ScrollBody>
      <ActionFooter>
        <FormError message={unlock.failure ?? problem} />
        <Button
          icon='lock-open-outline'
          label={t('handBack.unlock')}
          busy={unlock.isRunning}
          onPress={unlock.run}
        />
        <Button
          variant='plain'
          label={t('handBack.signIn')}
          onPress={() => void dispatch(endSession({ lapsed: true }))}
        />
      </ActionFooter>
    </Screen>
  );
}
