// Seals generated samples, and has programs that share no code with Paraph
// judge them: poppler, pyHanko and OpenSSL.

import { PDF } from '@libpdf/core';
import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { startTestServer } from '../../server/src/__tests__/support/testServer';
import { NAMES_BY_SCRIPT } from '../samples/names';
import {
  type Authority,
  startAuthority,
} from '../standIns/authority/authority';
import {
  exportKey,
  type KeyExport,
  ORDINARY_EXPORT,
  OTHER_EXPORTS,
} from './exportKey';
import { outputOf } from './programs';
import { check, runChecks } from './report';
import { type Sample, sealSample } from './sealSample';
import {
  askPdfsig,
  askPyhanko,
  assertValidatorsAccept,
  type Level,
} from './validators';

async function checkSeals(authority: Authority, folder: string): Promise<void> {
  async function save(
    name: string,
    content: Uint8Array | string,
  ): Promise<string> {
    await writeFile(path.join(folder, name), content);
    return path.join(folder, name);
  }
  const root = await save('root.pem', authority.rootPem);

  async function sampleWith(
    keyExport: KeyExport,
    tsaUrl: string | null = null,
  ): Promise<Sample> {
    const sealKey = await exportKey(authority, keyExport, folder);
    const server = await startTestServer({
      config: { tsaUrl },
      surroundings: { sealKey },
    });
    return sealSample(server).finally(() => server.close());
  }

  function checkAccepted(
    name: string,
    pdf: Uint8Array,
    level: Level,
  ): Promise<void> {
    return check(`${name} is valid PAdES ${level}`, async () =>
      assertValidatorsAccept(await save(`${name}.pdf`, pdf), root, level),
    );
  }

  const plain = await sampleWith(ORDINARY_EXPORT);
  await checkAccepted('a sealed document', plain.sealed, 'B-B');
  await checkAccepted('an audit trail', plain.trail, 'B-B');

  const stamped = await sampleWith(ORDINARY_EXPORT, authority.tsaUrl);
  await checkAccepted('a time-stamped document', stamped.sealed, 'B-LT');
  await checkAccepted('a time-stamped audit trail', stamped.trail, 'B-LT');

  for (const [name, keyExport] of Object.entries(OTHER_EXPORTS)) {
    const { sealed } = await sampleWith(keyExport);
    await checkAccepted(`a seal from a P12 with ${name}`, sealed, 'B-B');
  }

  await check('poppler finds the text of every script', async () => {
    const text = await outputOf(
      'pdftotext',
      await save('text.pdf', plain.sealed),
      '-',
    );
    assert.deepEqual(
      Object.values(NAMES_BY_SCRIPT).filter(name => !text.includes(name)),
      [],
    );
  });

  await check('both validators notice an appended edit', async () => {
    const pdf = await PDF.load(plain.sealed);
    pdf.getPage(0)?.drawText('The rent is 1.00', { x: 72, y: 72 });
    const edited = await save(
      'edited.pdf',
      await pdf.save({ incremental: true }),
    );

    assert.match(await askPdfsig(edited), /Not total document signed/);
    assert.match(await askPyhanko(edited, root), /ILLEGAL_MODIFICATIONS/);
  });
}

await runChecks(async folder => {
  const authority = await startAuthority();
  await checkSeals(authority, folder).finally(() => authority.close());
});
