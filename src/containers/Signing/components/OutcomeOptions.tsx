import { isAllowed } from '@paraph/domain/rules/allowedActions';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useExportPdf } from '../../../hooks/useExportPdf';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';

interface OutcomeOptionsProps {
  document: DocumentDetail;
  bearer: string;
  onRead: () => void;
}

/** Someone with a code, or with only a link, has no other way to these. */
export function OutcomeOptions({
  document,
  bearer,
  onRead,
}: OutcomeOptionsProps): ReactNode {
  const { t } = useTranslation('signing');
  const isOnline = useIsOnline();
  const now = useNow();
  const { exportPdf, busy } = useExportPdf(document, bearer);
  const download = { busy: busy !== null, disabled: !isOnline, trailing: null };

  return (
    <RowGroup>
      <Row
        icon='book-open-outline'
        title={t('outcome.read')}
        onPress={onRead}
      />
      {document.status !== 'completed' &&
        isAllowed('download', document, now) && (
          <Row
            {...download}
            icon='tray-arrow-down'
            title={t('menu.download')}
            onPress={() => exportPdf('file', 'save')}
          />
        )}
      {isAllowed('download_audit', document, now) && (
        <Row
          {...download}
          icon='file-certificate-outline'
          title={t('outcome.audit')}
          onPress={() => exportPdf('audit', 'save')}
        />
      )}
    </RowGroup>
  );
}
