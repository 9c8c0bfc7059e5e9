import ipaddr from 'ipaddr.js';

import type { Origin } from './caller';

/** What a limit counts by. One IPv6 subscriber has a whole /64 of addresses. */
export function networkOf({ ip }: Origin): string {
  return ipaddr.IPv6.isValid(ip)
    ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString()
    : ip;
}
