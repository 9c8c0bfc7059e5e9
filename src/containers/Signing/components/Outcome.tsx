import { hasFinished } from '@paraph/domain/rules/signingOrder';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { Recipient } from '@paraph/domain/schemas/recipients';
import { type ReactNode, useState } from 'react';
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
import { OutcomeOptions } from './OutcomeOptions';
import { SignedPages } from './SignedPages';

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
  const bearer = visit.session.accessToken;
  const { exportPdf, busy } = useExportPdf(document, bearer);
  const [isReading, setReading] = useState(false);
  // A guest's copy goes by mail: saving or sharing shows the host's own things.
  const isGuest = visit.signer === 'guest';
  const isCompleted = document.status === 'completed';
  const othersLeft = document.recipients.filter(
    one => !hasFinished(one),
  ).length;
  const { email } = recipient;
  const whatNext =
    othersLeft > 0
      ? t('outcome.waiting', { count: othersLeft, email })
      : t(isCompleted ? 'outcome.sealed' : 'outcome.finalising', { email });

  if (isReading) {
    return (
      <SignedPages
        document={document}
        bearer={bearer}
        onBack={() => setReading(false)}
      />
    );
  }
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
        {!isGuest && (
          <OutcomeOptions
            document={document}
            bearer={bearer}
            onRead={() => setReading(true)}
          />
        )}
      </ScrollBody>
      <ActionFooter>
        {isCompleted && !isGuest && (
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
