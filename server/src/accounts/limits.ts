import type { RateLimit } from '../platform/throttle';

const TOO_MANY_TRIES = 'Too many attempts. Try again in 15 minutes.';
const TOO_MANY_CODES =
  'Too many codes were sent to this address today. Try again tomorrow.';

/** Sign-ups, sign-ins, mailed codes and their redeeming, all together. */
export const attemptsPerNetwork: RateLimit = {
  name: 'auth-attempts',
  max: 300,
  window: { minutes: 15 },
  message: TOO_MANY_TRIES,
};

// Counted for each network too, so that one stranger cannot lock the owner out.
export const passwordsPerAccountAndNetwork: RateLimit = {
  name: 'passwords-from-network',
  max: 10,
  window: { minutes: 15 },
  message: TOO_MANY_TRIES,
};

export const passwordsPerAccount: RateLimit = {
  name: 'passwords',
  max: 100,
  window: { hours: 1 },
  message:
    'Too many attempts. Sign in with an email link, or try again in an hour.',
};

// Counted for each network too, for the same reason.
export const mailsPerAddressAndNetwork: RateLimit = {
  name: 'proof-mails-from-network',
  max: 10,
  window: { days: 1 },
  message: TOO_MANY_CODES,
};

/** With five tries a code, this also caps how many codes can be guessed. */
export const mailsPerAddress: RateLimit = {
  name: 'proof-mails',
  max: 20,
  window: { days: 1 },
  message: TOO_MANY_CODES,
};
