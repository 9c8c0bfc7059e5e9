import { canBeHosted } from '@paraph/domain/rules/parties';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDraftSheet } from '../../../components/drafts/DeleteDraftSheet';
import { ReasonSheet } from '../../../components/ReasonSheet';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/toast';
import { useRevokeMutation } from '../../../reducers/documentsApi';
import type { Actions } from '../hooks/useActions';
import { DownloadWays } from './DownloadWays';
import { ExtendForm } from './ExtendForm';
import { ReassignSteps } from './ReassignSteps';
import { RecipientChoice } from './RecipientChoice';

interface ActionSheetsProps {
  document: DocumentDetail;
  actions: Actions;
}

export function ActionSheets({
  document,
  actions: { asking, closeSheet, host, download },
}: ActionSheetsProps): ReactNode {
  const { t } = useTranslation('documentDetail');
  const navigation = useNavigation();
  const [revoke] = useRevokeMutation();

  return (
    <>
      <Sheet
        visible={asking === 'host'}
        title={t('host.title')}
        onClose={closeSheet}>
        <RecipientChoice
          recipients={document.recipients.filter(canBeHosted)}
          onChoose={guest => host(guest.id)}
        />
      </Sheet>
      <Sheet
        visible={asking === 'extend'}
        title={t('actions.extend')}
        onClose={closeSheet}>
        {!!document.expiresAt && (
          <ExtendForm
            documentId={document.id}
            currentExpiry={document.expiresAt}
            onDone={closeSheet}
          />
        )}
      </Sheet>
      <Sheet
        visible={asking === 'reassign'}
        title={t('actions.reassign')}
        onClose={closeSheet}>
        <ReassignSteps document={document} onDone={closeSheet} />
      </Sheet>
      <Sheet
        flush
        visible={asking === 'download'}
        title={t('actions.download')}
        onClose={closeSheet}>
        <DownloadWays
          note={t(
            document.status === 'completed'
              ? 'download.sealed'
              : 'download.unsealed',
          )}
          onChoose={way => download('file', way)}
        />
      </Sheet>
      <Sheet
        flush
        visible={asking === 'download_audit'}
        title={t('actions.download_audit')}
        onClose={closeSheet}>
        <DownloadWays
          note={t('download.audit')}
          onChoose={way => download('audit', way)}
        />
      </Sheet>
      <ReasonSheet
        visible={asking === 'revoke'}
        title={t('revoke.title')}
        body={t('revoke.body')}
        confirmLabel={t('revoke.confirm')}
        onClose={closeSheet}
        onConfirm={async reason => {
          await revoke({ documentId: document.id, reason }).unwrap();
          showToast(t('revoke.done'));
        }}
      />
      <DeleteDraftSheet
        visible={asking === 'delete'}
        draft={{ id: document.id, title: document.title, purpose: 'document' }}
        onClose={closeSheet}
        onDeleted={() => navigation.goBack()}
      />
    </>
  );
}
