import type { StackParams } from './types';

export type Destination = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

/** Where a mailed link leads, whether it starts with the server or paraph://. */
export function destinationOf(url: string): Destination | null {
  const [, path, value = ''] =
    /\/(sign|open\/[a-z-]+)(?:\/([\w.-]+))?\/?(?:[?#]|$)/.exec(url) ?? [];

  if (path === 'open/team') {
    return { name: 'Team', params: undefined };
  }
  switch (value && path) {
    case 'sign':
      return { name: 'SigningLink', params: { token: value } };
    case 'open/documents':
      return { name: 'DocumentDetail', params: { documentId: value } };
    case 'open/confirm-email':
      return { name: 'ConfirmEmail', params: { token: value } };
    case 'open/sign-in':
      return { name: 'MagicLink', params: { token: value } };
    case 'open/reset-password':
      return { name: 'ResetPassword', params: { token: value } };
    default:
      return null;
  }
}

export function startsASession({ name }: Destination): boolean {
  return name === 'MagicLink' || name === 'ResetPassword';
}
