import { KeyObject } from 'node:crypto';
import { mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { loadSealKey, type SealKey } from '../../server/src/pdf/seal/sealKey';
import type { Authority } from '../standIns/authority/authority';
import { EC, type KeyKind, RSA } from '../standIns/authority/identity';
import { outputOf } from './programs';

export interface KeyExport {
  keyKind: KeyKind;
  password: string;
  options?: string[];
}

export const ORDINARY_EXPORT: KeyExport = { keyKind: RSA, password: 'example' };

/** The other kinds of PKCS #12 file that an operator may be handed. */
export const OTHER_EXPORTS: Record<string, KeyExport> = {
  'an EC key and an accented password': {
    keyKind: { ...EC, namedCurve: 'P-384' },
    password: 'exämple',
  },
  'no password': { keyKind: EC, password: '' },
  'the old ciphers of Windows and macOS': {
    ...ORDINARY_EXPORT,
    options: ['-legacy'],
  },
};

/** Has the authority issue a certificate, and OpenSSL pack it with its chain. */
export async function exportKey(
  authority: Authority,
  { keyKind, password, options = [] }: KeyExport,
  folder: string,
): Promise<SealKey> {
  const { certificate, keys } = await authority.issueSealIdentity(keyKind);
  const key = KeyObject.from(keys.privateKey).export({
    type: 'pkcs8',
    format: 'pem',
  });
  const pemFile = path.join(
    await mkdtemp(path.join(folder, 'key-')),
    'all.pem',
  );
  await writeFile(
    pemFile,
    [key, certificate.toString('pem'), authority.rootPem].join('\n'),
  );

  const p12 = await outputOf(
    'openssl',
    ...['pkcs12', '-export', '-in', pemFile, '-passout', `pass:${password}`],
    ...options,
  );
  return loadSealKey(p12, password);
}
