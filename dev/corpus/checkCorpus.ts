// Uploads, signs and seals every file of a folder over HTTP, and holds each
// result to the folder's manifest.json, to pdfsig and to pyHanko.

import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';

import {
  startTestServer,
  type TestServer,
} from '../../server/src/__tests__/support/testServer';
import {
  aField,
  aRecipient,
  sendDocument,
} from '../../server/src/documents/__tests__/support/drafts';
import { signAs } from '../../server/src/documents/__tests__/support/signing';
import {
  downloadSealed,
  verdictOn,
} from '../../server/src/sealing/__tests__/support/sealed';
import { signUp } from '../accounts';
import { check, runChecks } from '../seals/report';
import { assertValidatorsAccept } from '../seals/validators';
import { checkAttached, checkPage, FIELD } from './checkSealed';
import { checkUpload } from './checkUpload';
import { type Entry, readManifest } from './manifest';

const PAGES_TO_SIGN = 4;

interface Run {
  server: TestServer;
  corpus: string;
  output: string;
  rootFile: string;
}

async function checkFile(
  { server, corpus, output, rootFile }: Run,
  entry: Entry,
): Promise<void> {
  const uploadFile = path.join(corpus, entry.file);
  const upload = await readFile(uploadFile);
  const owner = await signUp(server);
  const file = await checkUpload(owner, entry, upload);
  if (!file) {
    return;
  }

  const signer = aRecipient();
  const pages = file.pages.slice(0, PAGES_TO_SIGN);
  const { id } = await sendDocument(owner, {
    title: file.name,
    fileId: file.id,
    recipients: [signer],
    fields: pages.map((_size, index) =>
      aField(signer, { ...FIELD, page: index + 1 }),
    ),
  });
  const { bytes: unsigned } = await owner.get(`/documents/${id}/file`);
  await signAs(server, signer);
  const sealed = await downloadSealed(owner, id);

  const name = path.join(output, entry.file.replaceAll('/', '-'));
  const files = {
    upload: entry.file.endsWith('.pdf') ? uploadFile : null,
    unsigned: `${name}.unsigned.pdf`,
    sealed: `${name}.sealed.pdf`,
  };
  await writeFile(files.unsigned, unsigned);
  await writeFile(files.sealed, sealed);

  assert.equal(await verdictOn(server, sealed), 'authentic');
  await assertValidatorsAccept(files.sealed, rootFile);
  await Promise.all(
    pages.map((size, index) => checkPage(files, index + 1, size)),
  );
  if (entry.signed) {
    await checkAttached(files.sealed, upload);
  }
}

const corpus = process.argv[2];
if (!corpus) {
  console.error(
    'Name a folder that has a manifest.json: npm run check:corpus -- FOLDER',
  );
  process.exit(2);
}
const entries = await readManifest(corpus);

await runChecks(async output => {
  const server = await startTestServer();
  const rootFile = path.join(output, 'root.pem');
  await writeFile(rootFile, server.sealCertificatePem);

  await pLimit(availableParallelism()).map(entries, entry =>
    check(entry.file, () =>
      checkFile({ server, corpus, output, rootFile }, entry),
    ),
  );
  await server.close();
});
