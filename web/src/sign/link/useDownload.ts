import { pdfFileName, type PdfPart } from '@paraph/domain/rules/pdfFileName';

import { type Action, useAction } from '../../hooks/useAction';
import type { SigningLink } from './SigningLink';

// Safari reads the file only after it has asked where to put it.
const KEEP_FILE_MS = 60_000;

export function useDownload(link: SigningLink, part: PdfPart): Action {
  return useAction(async () => {
    const response = await link.requestDocument(`/${part}`);
    const { title } = link.state.invitation;

    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(await response.blob());
    anchor.download = pdfFileName(title, part);
    anchor.click();
    setTimeout(() => URL.revokeObjectURL(anchor.href), KEEP_FILE_MS);
  });
}
