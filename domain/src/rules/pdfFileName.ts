export type PdfPart = 'file' | 'audit';

// File systems allow 255 bytes, and a character can take four.
const MAX_STEM_CHARACTERS = 58;
const UNFIT_FOR_A_FILE_NAME = /[\\/:*?"<>|\s\p{Cc}\p{Bidi_Control}]+/gu;

/** A name for a downloaded PDF that every system accepts, whatever the title. */
export function pdfFileName(title: string, part: PdfPart): string {
  const words = title
    .replace(/\.pdf$/i, '')
    .replace(UNFIT_FOR_A_FILE_NAME, ' ')
    .replace(/^[ .]+/, '');
  const stem = [...words].slice(0, MAX_STEM_CHARACTERS).join('').trim();

  return `${stem || 'Document'}${part === 'audit' ? ' (audit trail)' : ''}.pdf`;
}
