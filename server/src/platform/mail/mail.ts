/** What a mail says, in plain text. The layout escapes all of it. */
export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  /** A person's own words, set apart so that nobody takes them for Paraph's. */
  quote?: { by: string; text: string };
  details?: { label: string; value: string }[];
  code?: string;
  action?: { label: string; url: string };
  footnote?: string;
}

export interface Mail extends MailContent {
  to: string;
  /** Shown as "Name via Paraph". Replies go to this person. */
  onBehalfOf?: { name: string; email: string };
}

export interface MailOutcome {
  status: 'sent' | 'refused';
}

export interface Mailer {
  /** A refusal is final. Rejects on any failure that a retry could mend. */
  send(mail: Mail): Promise<MailOutcome>;
  close(): void;
}
