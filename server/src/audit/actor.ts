import type { Person } from '@paraph/domain/schemas/common';

import type { Origin } from '../platform/auth/caller';

/** Who did something, and from where. */
export interface Actor {
  name: string;
  email: string | null;
  ip: string | null;
  device: string | null;
}

/** The actor of whatever happens by itself, such as expiry. */
export const PARAPH: Actor = {
  name: 'Paraph',
  email: null,
  ip: null,
  device: null,
};

export function actorOf(
  { name, email }: Person,
  { ip, device }: Origin,
): Actor {
  return { name, email, ip, device };
}

export function nameAndEmail({ name, email }: Person): string {
  return `${name} (${email})`;
}
