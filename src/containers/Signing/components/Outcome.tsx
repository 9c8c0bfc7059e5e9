import { hasFinished } from '@paraph/domain/rules/signingOrder';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { Recipient } from '@paraph/domain/schemas/recipients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionFooter } from '../../../components/ActionFooter';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useExportPdf } from '../../../hooks/useExportPdf';
import type { Visit } from '../types';

interface OutcomeProps {
  visit: Visit;
  document: DocumentDetail;
  recipient: Recipient;
}

/** The last screen: what happens next, and the sealed copy once it exists. */
export function Outcome({
  visit,
  document,
  recipient,
}: OutcomeProps): ReactNode {
  const { t } = useTranslation(['signing', 'common']);
  const { exportPdf, busy } = useExportPdf(document, visit.session.accessToken);
  const isCompleted = document.status === 'completed';
  const othersLeft = document.recipients.filter(
    one => !hasFinished(one),
  ).length;
  const { email } = recipient;
  const whatNext =
    othersLeft > 0
      ? t('outcome.waiting', { count: othersLeft, email })
      : t(isCompleted ? 'outcome.sealed' : 'outcome.finalising', { email });

  return (
    <Screen>
      <Header title={document.title} leading='close' onBack={visit.onLeave} />
      <ScrollBody>
        <EmptyState
          icon={isCompleted ? 'check-decagram' : 'check'}
          tone='success'
          title={t(
            recipient.role === 'reviewer'
              ? 'outcome.approved'
              : 'outcome.signed',
          )}
          body={whatNext}
        />
      </ScrollBody>
      <ActionFooter>
        {/* A guest's copy goes by mail: the share sheet shows the host's contacts. */}
        {isCompleted && visit.signer !== 'guest' && (
          <View className='flex-row gap-3'>
            <Button
              className='grow'
              variant='secondary'
              icon='download-outline'
              label={t('outcome.save')}
              busy={busy?.way === 'save'}
              onPress={() => exportPdf('file', 'save')}
            />
            <Button
              className='grow'
              variant='secondary'
              icon='share-variant-outline'
              label={t('outcome.share')}
              busy={busy?.way === 'share'}
              onPress={() => exportPdf('file', 'share')}
            />
          </View>
        )}
        <Button label={t('common:done')} onPress={visit.onLeave} />
      </ActionFooter>
    </Screen>
  );
}
