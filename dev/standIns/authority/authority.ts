import * as x509 from '@peculiar/x509';
import { createServer, type IncomingMessage } from 'node:http';
import { arrayBuffer } from 'node:stream/consumers';

import { listenOnLoopback } from '../../listen';
import {
  emptyRevocationList,
  type Identity,
  type KeyKind,
  makeIdentity,
} from './identity';
import { stampTime } from './timeStamp';

type Service = 'time-stamps' | 'revocations';

export interface Authority {
  tsaUrl: string;
  rootPem: string;
  /** Put a service in here, and it answers 503. */
  outages: Set<Service>;
  issueSealIdentity(keyKind: KeyKind): Promise<Identity>;
  close(): void;
}

const { cRLSign, digitalSignature, keyCertSign, nonRepudiation } =
  x509.KeyUsageFlags;

/** A certificate authority on loopback, with time stamps and a revocation list. */
export async function startAuthority(): Promise<Authority> {
  const server = createServer();
  const url = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  const outages = new Set<Service>();

  const root = await makeIdentity({
    name: 'Example Root',
    extensions: [
      new x509.BasicConstraintsExtension(true, undefined, true),
      new x509.KeyUsagesExtension(keyCertSign | cRLSign, true),
    ],
  });
  const forSigning = [
    new x509.KeyUsagesExtension(digitalSignature | nonRepudiation, true),
    new x509.CRLDistributionPointsExtension([`${url}/revocations`]),
  ];
  const stamper = await makeIdentity({
    name: 'Example Time Stamps',
    issuer: root,
    extensions: [
      ...forSigning,
      new x509.ExtendedKeyUsageExtension(
        [x509.ExtendedKeyUsage.timeStamping],
        true,
      ),
    ],
  });

  async function answer(request: IncomingMessage): Promise<ArrayBuffer> {
    const service = request.method === 'POST' ? 'time-stamps' : 'revocations';
    if (outages.has(service)) {
      throw new Error(`No ${service} now.`);
    }
    return service === 'time-stamps'
      ? stampTime(stamper, await arrayBuffer(request))
      : emptyRevocationList(root);
  }
  server.on('request', (request, response) => {
    answer(request).then(
      body => response.end(Buffer.from(body)),
      (error: unknown) => response.writeHead(503).end(String(error)),
    );
  });

  return {
    tsaUrl: `${url}/time-stamps`,
    rootPem: root.certificate.toString('pem'),
    outages,
    issueSealIdentity: keyKind =>
      makeIdentity({
        name: 'Example Seal',
        issuer: root,
        extensions: forSigning,
        keyKind,
      }),
    close() {
      server.close().closeAllConnections();
    },
  };
}
