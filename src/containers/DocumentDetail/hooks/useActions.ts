import { needsSigningSession } from '@paraph/domain/rules/allowedActions';
import { canBeHosted, recipientsToRemind } from '@paraph/domain/rules/parties';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { namesOf } from '../../../components/documents/wording';
import { showErrorToast, showToast } from '../../../components/toast';
import { type PdfExport, useExportPdf } from '../../../hooks/useExportPdf';
import {
  useCloneMutation,
  useRemindMutation,
} from '../../../reducers/documentsApi';
import type { OfferedAction } from '../offers';

const DOWNLOADS = { file: 'download', audit: 'download_audit' } as const;

export interface Actions {
  start: (action: OfferedAction) => void;
  /** The action that waits for the server. */
  running: OfferedAction | null;
  /** The action whose sheet is open. */
  asking: OfferedAction | null;
  closeSheet: () => void;
  host: (recipientId: string) => void;
  download: PdfExport['exportPdf'];
}

/** Carries out an action, or opens the screen or the sheet that does. */
export function useActions(document: DocumentDetail): Actions {
  const { t } = useTranslation('documentDetail');
  const navigation = useNavigation();
  const [sendReminder] = useRemindMutation();
  const [makeClone] = useCloneMutation();
  const { exportPdf, busy: exporting } = useExportPdf(document);
  const [running, setRunning] = useState<OfferedAction | null>(null);
  const [asking, setAsking] = useState<OfferedAction | null>(null);
  const documentId = document.id;

  function sign(): void {
    const { recipientId } = document.viewer;
    if (recipientId) {
      navigation.navigate('Signing', { documentId, recipientId });
    }
  }

  function host(recipientId: string): void {
    setAsking(null);
    navigation.navigate('HandOver', { documentId, recipientId });
  }

  function chooseGuest(): void {
    const [guest, ...otherGuests] = document.recipients.filter(canBeHosted);
    if (guest && otherGuests.length === 0) {
      host(guest.id);
    } else {
      setAsking('host');
    }
  }

  async function remind(): Promise<void> {
    const reminded = await sendReminder({ documentId }).unwrap();
    showToast(
      t('remind.done', { names: namesOf(recipientsToRemind(reminded)) }),
    );
  }

  async function clone(): Promise<void> {
    const draft = await makeClone({ documentId }).unwrap();
    showToast(t('clone.done'));
    navigation.navigate('Recipients', { draftId: draft.id });
  }

  function run(action: OfferedAction, work: () => Promise<void>): void {
    setRunning(action);
    void work()
      .catch(showErrorToast)
      .finally(() => setRunning(null));
  }

  function start(action: OfferedAction): void {
    // The Signing screen asks for the code that guards this recipient's copy.
    if (needsSigningSession(action, document, new Date())) {
      return sign();
    }
    switch (action) {
      case 'read':
        return navigation.navigate('DocumentReader', { documentId });
      case 'edit':
        return navigation.navigate('Recipients', { draftId: documentId });
      case 'sign':
        return sign();
      case 'host':
        return chooseGuest();
      case 'remind':
        return run(action, remind);
      case 'clone':
        return run(action, clone);
      default:
        return setAsking(action);
    }
  }

  return {
    start,
    running: exporting ? DOWNLOADS[exporting.part] : running,
    asking,
    closeSheet: () => setAsking(null),
    host,
    download: (part, way) => {
      setAsking(null);
      exportPdf(part, way);
    },
  };
}
