import { type PdfPart, pdfFileName } from '@paraph/domain/rules/pdfFileName';
import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../components/toast';
import { useDevice } from '../core/device/DeviceContext';
import { cacheFile, downloadFile } from '../reducers/fileThunks';
import { useAppDispatch } from '../reducers/hooks';

type Way = 'save' | 'share';

export interface PdfExport {
  exportPdf: (part: PdfPart, way: Way) => void;
  busy: { part: PdfPart; way: Way } | null;
}

/** Downloads a document or its audit trail, and hands it to the system. */
export function useExportPdf(
  { id, title, status }: Pick<DocumentSummary, 'id' | 'title' | 'status'>,
  bearer?: string,
): PdfExport {
  const { t } = useTranslation('core');
  const dispatch = useAppDispatch();
  const device = useDevice();
  const [busy, setBusy] = useState<PdfExport['busy']>(null);

  async function handOver(part: PdfPart, way: Way): Promise<void> {
    const file = { url: `/documents/${id}/${part}`, bearer };
    const neverChanges = part === 'file' && status === 'completed';
    const path = await dispatch(
      neverChanges ? cacheFile(file) : downloadFile(file),
    );
    const name = pdfFileName(title, part);

    if (way === 'share') {
      await device.exports.sharePdf(path, name);
    } else if ((await device.exports.savePdf(path, name)) === 'saved') {
      showToast(t('saved', { name }));
    }
  }

  return {
    busy,
    exportPdf: (part, way) => {
      setBusy({ part, way });
      void handOver(part, way)
        .catch(showErrorToast)
        .finally(() => setBusy(null));
    },
  };
}
