import { CODE_VALID_MINUTES } from '@paraph/domain/limits';

import type { DocumentRow } from '../platform/database/tables/documents';
import type { MailContent } from '../platform/mail/mail';

export function codeMail(code: string, { title }: DocumentRow): MailContent {
  return {
    subject: `${code} is your Paraph signing code`,
    heading: 'Your signing code',
    paragraphs: [
      `Enter this code to open "${title}". It is valid for ${CODE_VALID_MINUTES} minutes.`,
    ],
    code,
    footnote:
      'Do not share this code. If you did not ask for it, tell the sender of the document.',
  };
}
