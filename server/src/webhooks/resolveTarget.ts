import ipaddr from 'ipaddr.js';
import { isIP } from 'node:net';

import type { Config } from '../platform/config';
import type { ResolveHost } from '../platform/dns';
import { Refusal } from '../platform/refusal';

export interface Target {
  url: URL;
  /** The addresses that were checked. Connect to these, and ask DNS no more. */
  addresses: string[];
}

interface TargetRules {
  resolveHost: ResolveHost;
  config: Pick<Config, 'allowsPrivateWebhooks'>;
}

/** Refuses an address through which a user could reach the server's own network. */
export async function resolveTarget(
  { resolveHost, config }: TargetRules,
  address: string,
): Promise<Target> {
  if (!URL.canParse(address)) {
    throw refusedTarget('This is not a valid address.');
  }
  const url = new URL(address);
  if (url.username || url.password) {
    throw refusedTarget('A webhook address cannot hold a name or a password.');
  }

  const host = url.hostname.replace(/^\[|\]$/g, '');
  const addresses = isIP(host)
    ? [host]
    : await resolveHost(host).catch(() => []);
  if (addresses.length === 0) {
    throw refusedTarget(`No server named ${host} could be found.`);
  }
  if (!addresses.every(isPublic) && !config.allowsPrivateWebhooks) {
    throw refusedTarget('A webhook address must be on the public internet.');
  }
  if (url.protocol !== 'https:' && !config.allowsPrivateWebhooks) {
    throw refusedTarget('A webhook address must start with https://.');
  }
  return { url, addresses };
}

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

function isPublic(address: string): boolean {
  const ip = ipaddr.process(address);
  // The library calls whatever it has no name for "unicast", unassigned IPv6 too.
  return (
    ip.range() === 'unicast' && (ip.kind() === 'ipv4' || ip.match(GLOBAL_IPV6))
  );
}

function refusedTarget(message: string): Refusal {
  return new Refusal(400, 'webhook_address_refused', message);
}
