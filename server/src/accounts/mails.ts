import { CODE_VALID_MINUTES } from '@paraph/domain/limits';

import type { ProofPurpose } from '../platform/database/tables/accounts';
import type { MailContent } from '../platform/mail/mail';

interface Wording {
  codeName: string;
  heading: string;
  label: string;
}

const WORDING: Record<ProofPurpose, Wording> = {
  'confirm-email': {
    codeName: 'confirmation',
    heading: 'Confirm your email',
    label: 'Confirm email',
  },
  'sign-in': {
    codeName: 'sign-in',
    heading: 'Sign in to Paraph',
    label: 'Sign in',
  },
  'reset-password': {
    codeName: 'password reset',
    heading: 'Reset your password',
    label: 'Choose a new password',
  },
};

export function proofMail(
  purpose: ProofPurpose,
  code: string,
  url: string,
): MailContent {
  const { codeName, heading, label } = WORDING[purpose];
  return {
    subject: `${code} is your Paraph ${codeName} code`,
    heading,
    paragraphs: [
      'Enter this code in the Paraph app, or press the button on your phone.',
    ],
    code,
    action: { label, url },
    footnote: `The code and the button work once, for ${CODE_VALID_MINUTES} minutes. Give them to nobody. If you did not ask for this email, you can ignore it.`,
  };
}

export const noAccountMail: MailContent = {
  subject: 'About your Paraph password',
  heading: 'This address has no account',
  paragraphs: [
    'We were asked to reset the password for this address, but no Paraph account uses it.',
    'You may have signed up with another address. Try that one, or create an account in the app.',
  ],
  footnote: 'If you did not ask for this email, you can ignore it.',
};

export const passwordChangedMail: MailContent = {
  subject: 'Your Paraph password was changed',
  heading: 'Your password was changed',
  paragraphs: [
    'Your other devices have been signed out.',
    'If this was not you, reset your password from the sign-in screen of the Paraph app now. Then check your API keys and webhooks in Settings.',
  ],
};
