import { CODE_MAX_ATTEMPTS } from '@paraph/domain/limits';

import { nameAndEmail } from '../audit/actor';
import { formatExpiry } from '../documents/formatExpiry';
import { senderOf } from '../documents/storedDocument';
import {
  headline,
  type News,
  urgesToFinish,
  verbFor,
} from '../notifications/news';
import type { DocumentRow } from '../platform/database/tables/documents';
import type { MailContent } from '../platform/mail/mail';
import { LOCK_OUT_MINUTES } from '../signing/accessCode';

interface Addressee {
  reader: 'sender' | 'recipient';
  /** A recipient's signing link, or the link that opens the sender's app. */
  url: string;
}

interface Wording extends Pick<MailContent, 'heading' | 'quote'> {
  text: string;
  /** Left out where a recipient's link has nothing to open. */
  recipientButton?: string;
}

function wordingOf(
  news: News,
  document: DocumentRow,
  toSender: boolean,
): Wording {
  const { senderName, message } = document;
  const closed = toSender
    ? 'The request has ended. To try again, clone it and send the copy.'
    : 'The request has ended, and there is nothing more for you to do.';

  switch (news.kind) {
    case 'invitation':
    case 'reminder':
      return {
        heading: `Please ${verbFor(news.role)} this document`,
        text:
          news.kind === 'invitation'
            ? `${senderName} has sent you a document to ${verbFor(news.role)}. You need no account and no app.`
            : `${senderName} is still waiting for you to ${verbFor(news.role)} it.`,
        quote: message ? { by: senderName, text: message } : undefined,
        recipientButton:
          news.role === 'reviewer' ? 'Review document' : 'Review and sign',
      };
    case 'expiring':
      return {
        heading: 'This request expires soon',
        text: toSender
          ? 'Not everyone has finished yet. You can extend the expiry until it runs out.'
          : `${senderName} is still waiting for you. Once the request expires, your link stops working.`,
        recipientButton: 'Open document',
      };
    case 'completed':
      return {
        heading: 'Everyone has finished',
        text: 'The sealed PDF is ready, with its audit certificate at the end. Download it, and keep it with your records.',
        recipientButton: 'Get your copy',
      };
    case 'expired':
      return {
        heading: 'Document expired',
        text: `Not everyone finished in time. ${closed}`,
      };
    case 'revoked':
      return {
        heading: 'Document revoked',
        text: `${senderName} has withdrawn this document. ${closed}`,
        quote: { by: senderName, text: news.reason },
      };
    case 'declined':
      return {
        heading: 'Document declined',
        text: `${news.name} has declined this document. ${closed}`,
        quote: { by: news.name, text: news.reason },
      };
    case 'reassigned':
      return {
        heading: 'This request was reassigned',
        text: `${senderName} has asked someone else to take your place. Your link no longer works, and there is nothing for you to do.`,
        quote: { by: senderName, text: news.reason },
      };
    case 'viewed':
      return {
        heading: 'Your document was opened',
        text: `${news.name} has opened it for the first time.`,
      };
    case 'signed':
      return {
        heading: 'One more signature',
        text: `${news.name} has signed. The document is still waiting for others.`,
      };
    case 'reviewed':
      return {
        heading: 'Your document was approved',
        text: `${news.name} has approved it. The document is still waiting for others.`,
      };
    case 'guest_ready':
      return {
        heading: 'Ready to sign in person',
        text: `Open the document in the Paraph app, and hand your phone to ${news.name}.`,
      };
    case 'locked_out':
      return {
        heading: 'A recipient is locked out',
        text: `A wrong access code was entered ${CODE_MAX_ATTEMPTS} times for ${news.name}, who can try again in ${LOCK_OUT_MINUTES} minutes. To give them a new code now, reassign the request to the same email address.`,
      };
    case 'mail_refused':
      return {
        heading: 'An email could not be delivered',
        text: `Our email to ${nameAndEmail(news)} was refused. Check the address. If it is wrong and they have yet to finish, reassign the request to the right one.`,
      };
    case 'sms_failed':
      return {
        heading: 'An SMS code could not be sent',
        text: toSender
          ? `${news.name} asked for a code, and the SMS did not go out. Check their phone number. To correct it, reassign the request to the same email address.`
          : `The SMS with your code did not go out. ${senderName} has been told, and can check your phone number. You can also ask for a new code later.`,
        recipientButton: 'Try again',
      };
    case 'seal_failing':
      return {
        heading: 'The sealed PDF is delayed',
        text: 'Everyone has finished, and their signatures are safe. The sealed PDF could not be made yet. We keep trying, and will tell you when it is ready.',
      };
  }
}

function detailsOf(
  news: News,
  document: DocumentRow,
  toSender: boolean,
): MailContent['details'] {
  const details = [{ label: 'Document', value: document.title }];
  if (!toSender) {
    details.push({ label: 'From', value: nameAndEmail(senderOf(document)) });
  }
  if (document.expiresAt && urgesToFinish(news)) {
    details.push({ label: 'Expires', value: formatExpiry(document.expiresAt) });
  }
  return details;
}

export function newsMail(
  news: News,
  document: DocumentRow,
  { reader, url }: Addressee,
): MailContent {
  const toSender = reader === 'sender';
  const { heading, text, quote, recipientButton } = wordingOf(
    news,
    document,
    toSender,
  );
  const mail = {
    subject: headline(news, document),
    heading,
    paragraphs: [text],
    quote,
    details: detailsOf(news, document, toSender),
  };

  if (toSender) {
    return { ...mail, action: { label: 'Open in Paraph', url } };
  }
  if (!recipientButton) {
    return mail;
  }
  return {
    ...mail,
    action: { label: recipientButton, url },
    footnote: 'This link is yours alone, so please do not forward this email.',
  };
}
