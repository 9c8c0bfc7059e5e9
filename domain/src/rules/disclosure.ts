import type { Disclosure } from '../schemas/signing';

// Covers what 15 U.S.C. 7001(c) asks for. The text is paragraphs with a blank
// line between them, and the first line of each is its heading.
const FIRST_DISCLOSURE: Disclosure = {
  version: '2027-01',
  text: `Signing electronically
By agreeing, you consent to receive this document in electronic form and to sign or approve it electronically. You intend your electronic signature to have the same effect as one that you write by hand.

What your consent covers
Your consent applies only to this document, its audit trail and the notices about it. You will be asked again for any other document.

Paper copies
You have the right to get this document on paper, and to sign it on paper instead. To ask for a paper copy, before or after you sign, write to the sender at the email address shown with the request. Paraph charges nothing for it. If the sender charges a fee, they must tell you before they send the copy. You can also download and print the document yourself, free of charge.

Withdrawing your consent
Until you finish, you can withdraw your consent by choosing Decline or by writing to the sender. Paraph charges nothing for it. Declining ends this request, and completing it on paper may take longer. After you finish, you can write to the sender to withdraw your consent to further electronic records. That does not undo what you have already signed.

Updating your contact details
If your email address or phone number changes or is wrong, write to the sender, who can send the request to your new details.

What you need
You need an email account, an internet connection, and either the Paraph app or a current version of Chrome, Edge, Firefox or Safari. To keep a copy you need a PDF reader, and storage space or a printer. If the sender asks for an SMS code, you also need a phone that receives text messages. By agreeing, you confirm that you can open, read and keep this document in this form.`,
};

/** What people are asked to agree to today. */
export const DISCLOSURE = FIRST_DISCLOSURE;

/**
 * A certificate prints the words that each person agreed to, so a released
 * version is never edited. Add a new one here and point DISCLOSURE at it.
 */
export const ALL_DISCLOSURES: readonly Disclosure[] = [FIRST_DISCLOSURE];
