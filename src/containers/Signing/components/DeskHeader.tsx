import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardQuestion } from '../../../components/DiscardQuestion';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useExportPdf } from '../../../hooks/useExportPdf';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Visit } from '../types';
import { DisclosureSheet } from './DisclosureSheet';

interface DeskHeaderProps {
  visit: Visit;
  document: DocumentDetail;
  onDecline: () => void;
}

export function DeskHeader({
  visit,
  document,
  onDecline,
}: DeskHeaderProps): ReactNode {
  const { t } = useTranslation(['signing', 'common']);
  const isOnline = useIsOnline();
  const { exportPdf, busy } = useExportPdf(document, visit.session.accessToken);
  const [sheet, setSheet] = useState<'menu' | 'disclosure' | 'leave' | null>(
    null,
  );
  const close = (): void => setSheet(null);

  const isGuest = visit.signer === 'guest';
  const hasEntries =
    Object.keys({ ...visit.entries?.answers, ...visit.entries?.signed })
      .length > 0;

  return (
    <>
      <Header
        title={document.title}
        subtitle={t('from', { sender: document.sender.name })}
        leading='close'
        // A guest leaves without navigating, so LeaveGuard would never ask.
        onBack={
          isGuest && hasEntries ? () => setSheet('leave') : visit.onLeave
        }>
        <IconButton
          icon='dots-horizontal'
          label={t('menu.title')}
          onPress={() => setSheet('menu')}
        />
      </Header>

      <Sheet
        flush
        visible={sheet === 'menu'}
        title={t('menu.title')}
        onClose={close}>
        {/* The system's save dialog would show a guest the host's files. */}
        {!isGuest && (
          <Row
            icon='tray-arrow-down'
            title={t('menu.download')}
            busy={busy !== null}
            disabled={!isOnline}
            onPress={() => exportPdf('file', 'save')}
          />
        )}
        <Row
          icon='text-box-outline'
          title={t('consent.read')}
          onPress={() => setSheet('disclosure')}
        />
        <Row
          destructive
          icon='close-circle-outline'
          title={t('decline.action')}
          disabled={!isOnline}
          onPress={() => {
            close();
            onDecline();
          }}
        />
      </Sheet>
      <DisclosureSheet visible={sheet === 'disclosure'} onClose={close} />
      <Sheet
        visible={sheet === 'leave'}
        title={t('common:discard.title')}
        onClose={close}>
        <DiscardQuestion onKeep={close} onDiscard={visit.onLeave} />
      </Sheet>
      <LeaveGuard hasEdits={hasEntries} />
    </>
  );
}
