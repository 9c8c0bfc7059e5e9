import { checkTextFits } from './checkTextFits';
import { sealAuditTrail, sealPdf, stampPdf } from './sealPdf';

/** What the PDF workers do for sealing. */
export const sealTasks = { checkTextFits, sealAuditTrail, sealPdf, stampPdf };
