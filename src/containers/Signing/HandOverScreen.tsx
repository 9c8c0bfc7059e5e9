import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '../../components/ActionFooter';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormError } from '../../components/FormError';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTask } from '../../hooks/useTask';
import { useDocumentQuery } from '../../reducers/documentsApi';
import { useAppDispatch } from '../../reducers/hooks';
import { rememberGuest } from '../../reducers/sessionThunks';
import type { ScreenProps } from '../../routes/types';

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
      <Header title={t('title')} />
      <Loaded query={query}>
        {({ recipients }) => (
          <>
            <ScrollBody>
              <EmptyState
                icon='cellphone-lock'
                title={t('handOver.title', {
                  name: recipients.find(({ id }) => id === recipientId)?.name,
                })}
                body={t('handOver.body')}
              />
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
