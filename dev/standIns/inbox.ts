import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnLoopback } from '../listen';
import { MessageLog } from './messageLog';

export interface ReceivedMail {
  to: string;
  from: string;
  replyTo: string | undefined;
  subject: string;
  text: string;
  html: string;
  /** The address of its button, or '' if it has none. */
  link: string;
  /** Its six-digit code, or '' if it has none. */
  code: string;
  at: Date;
}

/** A real SMTP server on loopback, which keeps what it gets. */
export class Inbox extends MessageLog<ReceivedMail> {
  private readonly failures = new Map<string, Error>();

  private readonly server = new SMTPServer({
    // The library's built-in certificate has expired.
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) => done(this.failures.get(address)),
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(mail => {
        for (const { address } of envelope.rcptTo) {
          this.add(toReceivedMail(address, mail));
        }
        done();
      }, done);
    },
  });

  constructor() {
    super(mail => mail.subject);
    // A sender that hangs up abruptly is no fault of the inbox.
    this.server.on('error', () => undefined);
  }

  /** Gives the SMTP address to send to. */
  async listen(port = 0): Promise<string> {
    return `smtp://127.0.0.1:${await listenOnLoopback(this.server.server, port)}`;
  }

  /** Turns an address down for good, as for a mailbox that does not exist. */
  refuse(address: string): void {
    this.failures.set(address, smtpError(550, 'No such mailbox'));
  }

  /** Asks senders to come back later. */
  defer(address: string): void {
    this.failures.set(address, smtpError(451, 'Try again later'));
  }

  accept(address: string): void {
    this.failures.delete(address);
  }

  close(): Promise<void> {
    return new Promise(resolve => this.server.close(resolve));
  }
}

function smtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

function toReceivedMail(to: string, mail: ParsedMail): ReceivedMail {
  const text = mail.text ?? '';
  return {
    to,
    from: mail.from?.text ?? '',
    replyTo: mail.replyTo?.value[0]?.address,
    subject: mail.subject ?? '',
    text,
    html: mail.html || '',
    link: text.match(/^https?:\S+$/m)?.[0] ?? '',
    code: text.match(/^\d{6}$/m)?.[0] ?? '',
    at: new Date(),
  };
}
