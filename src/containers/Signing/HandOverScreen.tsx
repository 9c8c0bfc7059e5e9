import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionFooter } from '../../components/ActionFooter';
import { Button } from '../../components/Button';
import { FlaggedPage } from '../../components/FlaggedPage';
import { FormError } from '../../components/FormError';
import { Header } from '../../components/Header';
import { HeroCard } from '../../components/HeroCard';
import { IconTile } from '../../components/IconTile';
import { Loaded } from '../../components/Loaded';
import { RowGroup } from '../../components/RowGroup';
import { RowText } from '../../components/RowText';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTask } from '../../hooks/useTask';
import { useDocumentQuery } from '../../reducers/documentsApi';
import { useAppDispatch } from '../../reducers/hooks';
import { rememberGuest } from '../../reducers/sessionThunks';
import type { ScreenProps } from '../../routes/types';

const STEPS = [
  { step: 'lock', icon: 'cellphone-lock' },
  { step: 'sign', icon: 'draw' },
  { step: 'unlock', icon: 'fingerprint' },
] as const;

export function HandOverScreen({ route }: ScreenProps<'HandOver'>): ReactNode {
  const { t } = useTranslation(['hosting', 'common']);
  const { documentId, recipientId } = route.params;
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const query = useDocumentQuery(documentId);
  const lock = useTask(() =>
    dispatch(rememberGuest({ documentId, recipientId, done: false })),
  );

  return (
    <Screen>
      <Header title={t('title')} subtitle={query.currentData?.title} />
      <Loaded query={query}>
        {({ recipients }) => (
          <>
            <ScrollBody>
              <HeroCard
                picture={<FlaggedPage />}
                eyebrow={t('handOver.eyebrow')}
                headline={t('handOver.title', {
                  name: recipients.find(({ id }) => id === recipientId)?.name,
                })}
              />
              <RowGroup>
                {STEPS.map(({ step, icon }) => (
                  <View key={step} accessible className='flex-row gap-3 p-4'>
                    <IconTile icon={icon} />
                    <RowText
                      title={t(`handOver.${step}.title`)}
                      subtitle={t(`handOver.${step}.body`)}
                    />
                  </View>
                ))}
              </RowGroup>
            </ScrollBody>
            <ActionFooter
              note={isOnline ? undefined : t('common:offline.needsConnection')}>
              <FormError message={lock.failure} />
              <Button
                icon='lock-outline'
                label={t('handOver.start')}
                disabled={!isOnline}
                busy={lock.isRunning}
                onPress={lock.run}
              />
            </ActionFooter>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
