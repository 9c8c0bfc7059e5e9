import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { Recipient } from '@paraph/domain/schemas/recipients';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionFooter } from '../../../components/ActionFooter';
import { Button } from '../../../components/Button';
import { RecipientList } from '../../../components/documents/RecipientList';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useExportPdf } from '../../../hooks/useExportPdf';
import { useNow } from '../../../hooks/useNow';
import type { Visit } from '../types';
import { OutcomeCard } from './OutcomeCard';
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
  const now = useNow();
  const bearer = visit.session.accessToken;
  const { exportPdf, busy } = useExportPdf(document, bearer);
  const [isReading, setReading] = useState(false);
  // A guest's copy goes by mail: saving or sharing shows the host's own things.
  const isGuest = visit.signer === 'guest';
  const isCompleted = document.status === 'completed';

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
        <OutcomeCard document={document} recipient={recipient} />
        {!isGuest && (
          <OutcomeOptions
            document={document}
            bearer={bearer}
            onRead={() => setReading(true)}
          />
        )}
        <RecipientList document={document} now={now} />
      </ScrollBody>
      <ActionFooter>
        {isCompleted && !isGuest && (
          <View className='flex-row gap-3'>
            <Button
              className='grow'
              variant='secondary'
              icon='tray-arrow-down'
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
