import { lookup } from 'node:dns/promises';

/** Gives every IP address of a host name. */
export type ResolveHost = (hostname: string) => Promise<string[]>;

export const resolveWithDns: ResolveHost = async hostname => {
  const found = await lookup(hostname, { all: true });
  return found.map(({ address }) => address);
};
