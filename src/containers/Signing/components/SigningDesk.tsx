import { nextRequiredField } from '@paraph/domain/rules/walkthroughSelectors';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { Recipient } from '@paraph/domain/schemas/recipients';
import type { SavedSignature } from '@paraph/domain/schemas/signatures';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '../../../components/OfflineBanner';
import { FilledFields } from '../../../components/pages/FilledFields';
import { PageReader } from '../../../components/pages/PageReader';
import { usePageViewer } from '../../../components/pages/usePageViewer';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/toast';
import { useWalk } from '../hooks/useWalk';
import type { Visit } from '../types';
import { AdoptSheet } from './AdoptSheet';
import { ConsentFooter } from './ConsentFooter';
import { DeclineSheet } from './DeclineSheet';
import { DeskHeader } from './DeskHeader';
import { OwnFields } from './OwnFields';
import { ReviewerFooter } from './ReviewerFooter';
import { SenderMessage } from './SenderMessage';
import { WalkFooter } from './WalkFooter';

interface SigningDeskProps {
  visit: Visit;
  document: DocumentDetail;
  recipient: Recipient;
  savedSignatures: SavedSignature[];
}

/** Shrinks the reader, which keeps its field centred, as the footer rides up. */
function KeyboardSpace(): ReactNode {
  const keyboard = useKeyboardState(state => state.height);
  const { bottom } = useSafeAreaInsets();
  return <View style={{ height: Math.max(0, keyboard - bottom) }} />;
}

/** The pages with the signer's fields on them, over whatever comes next. */
export function SigningDesk({
  visit,
  document,
  recipient,
  savedSignatures,
}: SigningDeskProps): ReactNode {
  const { t } = useTranslation('signing');
  const { session, act } = visit;
  const [hasConsented, setConsented] = useState(session.consented);
  const [isDeclining, setDeclining] = useState(false);
  const viewer = usePageViewer(document.pages);
  const controls = useWalk({
    fields: document.fields,
    signer: recipient,
    savedSignatures,
    entries: visit.entries,
    onEntries: visit.onEntries,
    onVisit: viewer.showBox,
  });
  const isReviewer = recipient.role === 'reviewer';

  function begin(): void {
    setConsented(true);
    const first = nextRequiredField(controls.walk);
    if (first) {
      controls.visit(first);
    }
  }

  return (
    <Screen>
      <DeskHeader
        visit={visit}
        document={document}
        onDecline={() => setDeclining(true)}
      />
      <OfflineBanner note={t('offline')} />
      {!!document.message && !controls.walk.currentFieldId && (
        <SenderMessage document={document} />
      )}
      <PageReader
        viewer={viewer}
        source={{
          basePath: `/documents/${document.id}`,
          bearer: session.accessToken,
        }}
        renderOverlay={page => (
          <>
            <FilledFields fields={document.fields} page={page} />
            <OwnFields
              walk={controls.walk}
              page={page}
              onPress={
                hasConsented
                  ? controls.press
                  : () => showToast(t('consent.first'), 'info')
              }
            />
          </>
        )}
      />
      <KeyboardSpace />
      {!hasConsented && <ConsentFooter act={act} onConsented={begin} />}
      {hasConsented && isReviewer && (
        <ReviewerFooter act={act} onDecline={() => setDeclining(true)} />
      )}
      {hasConsented && !isReviewer && (
        <WalkFooter act={act} controls={controls} pages={document.pages} />
      )}

      <AdoptSheet
        controls={controls}
        savedSignatures={savedSignatures}
        canSave={visit.signer === 'account'}
      />
      <DeclineSheet
        visible={isDeclining}
        sender={document.sender}
        act={act}
        onClose={() => setDeclining(false)}
      />
    </Screen>
  );
}
