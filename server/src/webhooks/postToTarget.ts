import http from 'node:http';
import https from 'node:https';
import { isIP, type LookupFunction } from 'node:net';

import type { Target } from './resolveTarget';

const TIMEOUT_MS = 15_000;

/** Gives the status of the answer. It follows no redirect, and reads no body. */
export function postToTarget(
  { url, addresses }: Target,
  headers: Record<string, string>,
  body: string,
): Promise<number> {
  // A second DNS answer could differ from the one that was checked.
  const lookup: LookupFunction = (_host, _options, found) =>
    found(
      null,
      addresses.map(address => ({ address, family: isIP(address) })),
    );

  const options = {
    method: 'POST',
    headers: {
      ...headers,
      'content-type': 'application/json',
      'user-agent': 'Paraph-Webhooks',
    },
    lookup,
    // Makes Node ask `lookup` for a list, and try each address in turn.
    autoSelectFamily: true,
    agent: false,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  };

  return new Promise((resolve, reject) => {
    (url.protocol === 'https:' ? https : http)
      .request(url, options, response => {
        resolve(response.statusCode ?? 0);
        response.destroy();
      })
      .on('error', reject)
      .on('close', () => reject(new Error('The connection closed.')))
      .end(body);
  });
}
