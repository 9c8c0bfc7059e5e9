import { createTransport, type NodemailerError } from 'nodemailer';

import type { Log } from '../log';
import { isLoopback } from '../loopback';
import { toHtml } from './htmlLayout';
import type { Mailer, MailOutcome } from './mail';
import { toPlainText } from './textLayout';

export interface SmtpSettings {
  url: string;
  from: { name: string; address: string };
}

export function createSmtpMailer(
  { url, from }: SmtpSettings,
  log: Log,
): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    requireTLS: !isLoopback(url),
    // A relay on this machine seldom has a certificate for "localhost".
    ignoreTLS: isLoopback(url),
    connectionTimeout: 15_000,
    socketTimeout: 60_000,
  });

  return {
    send: ({ to, onBehalfOf, ...content }) =>
      transport
        .sendMail({
          from: onBehalfOf
            ? { ...from, name: `${onBehalfOf.name} via ${from.name}` }
            : from,
          replyTo: onBehalfOf && {
            name: onBehalfOf.name,
            address: onBehalfOf.email,
          },
          to: { name: '', address: to },
          subject: content.subject,
          text: toPlainText(content),
          html: toHtml(content),
          headers: { 'Auto-Submitted': 'auto-generated' },
        })
        .then(
          (): MailOutcome => ({ status: 'sent' }),
          (error: NodemailerError) => asRefusal(error, log),
        ),
    close: () => transport.close(),
  };
}

const AUTHENTICATION_REQUIRED = 530;

// A 5xx to the recipient or the message is about this one mail. A 5xx to the
// login or the sender is the operator's to mend, so the mail is tried again.
function asRefusal(error: NodemailerError, log: Log): MailOutcome {
  const { command, responseCode } = error;
  if (!responseCode) {
    throw error;
  }

  // Its own words go no further, because a spam filter may quote a signing link.
  const isAboutThisMail = command === 'RCPT TO' || command === 'DATA';
  const isFinal =
    responseCode >= 500 && responseCode !== AUTHENTICATION_REQUIRED;
  if (!isAboutThisMail || !isFinal) {
    throw new Error(`The mail server answered ${responseCode} to ${command}.`);
  }
  log.warn({ command, responseCode }, 'mail refused');
  return { status: 'refused' };
}
