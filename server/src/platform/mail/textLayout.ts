import type { MailContent } from './mail';

export function toPlainText(mail: MailContent): string {
  const { heading, paragraphs, quote, details, code, action, footnote } = mail;
  return [
    heading,
    ...paragraphs,
    quote && `${quote.by}:\n${quote.text.replace(/^/gm, '> ')}`,
    details?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    code,
    action && `${action.label}:\n${action.url}`,
    footnote,
  ]
    .filter(Boolean)
    .join('\n\n');
}
