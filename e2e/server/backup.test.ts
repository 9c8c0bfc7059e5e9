// Runs the commands of "Backup and restore" in docs/operations.md as they stand.
import { exec } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, it } from 'vitest';

import { bodyOf, signUp } from '../../dev/accounts';
import {
  createSite,
  serveSite,
  type Site,
} from '../../server/src/__tests__/support/testServer';
import {
  aRecipient,
  readDocument,
  saveDraft,
  sendDocument,
} from '../../server/src/documents/__tests__/support/drafts';
import {
  invitationToken,
  openSigning,
  signAs,
} from '../../server/src/documents/__tests__/support/signing';
import { repoPath } from '../../server/src/platform/repoPath';
import {
  downloadSealed,
  sealDocumentWith,
  verdictOn,
  wordsIn,
} from '../../server/src/sealing/__tests__/support/sealed';

const ACCESS_CODE = 'open sesame';
let before, restored, owner;

async function readCommands() {
  const manual = await readFile(repoPath('docs/operations.md'), 'utf8');
  const section = manual.slice(manual.indexOf('## Backup and restore'));
  const [backUp, restore] = section.match(/(?<=```sh\n)[^`]+/g);
  return { backUp, restore };
}

function run(
  commands: string,
  cwd: string,
  { databaseUrl, storageDirectory }: Site,
) {
  return promisify(exec)(`set -e\n${commands}`, {
    cwd,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      STORAGE_DIR: storageDirectory,
    },
  });
}

async function makeDocuments(server) {
  const sender = await signUp(server);
  const first = aRecipient();
  const second = aRecipient({
    authType: 'access_code',
    accessCode: ACCESS_CODE,
  });
  const draft = await saveDraft(sender);
  const halfSigned = await sendDocument(sender, {
    recipients: [first, second],
  });
  await signAs(server, first);
  const completed = await sealDocumentWith(server, {}, sender);

  return {
    sender,
    completed,
    halfSigned,
    openLink: await invitationToken(server, second),
    details: await Promise.all(
      [draft, halfSigned, completed].map(({ id }) => readDocument(sender, id)),
    ),
  };
}

beforeAll(async () => {
  const { backUp, restore } = await readCommands();
  const folder = await mkdtemp(path.join(tmpdir(), 'paraph-backup-'));

  const oldSite = await createSite();
  const oldServer = await serveSite(oldSite, { office: false });
  try {
    before = await makeDocuments({ ...oldServer, inbox: oldSite.inbox });
    await run(backUp, folder, oldSite);
  } finally {
    await oldServer.close();
    await oldSite.remove();
  }

  const newSite = await createSite();
  await run(restore, folder, newSite);
  restored = await serveSite(newSite, { office: false });
  owner = restored.as(before.sender.accessToken);

  return async () => {
    await restored.close();
    await newSite.remove();
    await rm(folder, { recursive: true });
  };
});

it('has each document with its recipients, values and history', async () => {
  const details = await Promise.all(
    before.details.map(({ id }) => readDocument(owner, id)),
  );

  expect(details).toEqual(before.details);
});

it('shows the pages of each document', async () => {
  for (const { id } of before.details) {
    const { text } = await bodyOf(owner.get(`/documents/${id}/pages/2/text`));

    expect(text).toContain('Page 2 of 2');
  }
});

it('serves the sealed file byte for byte', async () => {
  const { id, pdf } = before.completed;

  expect(pdf.equals(await downloadSealed(owner, id))).toBe(true);
});

it('still knows a file that was sealed before the backup', async () => {
  expect(await verdictOn(restored, before.completed.pdf)).toBe('authentic');
});

it('completes an open request by the link and code from before', async () => {
  const signer = await openSigning(restored, before.openLink, ACCESS_CODE);
  await bodyOf(signer.consent());
  await bodyOf(signer.finish());

  const sealed = await downloadSealed(owner, before.halfSigned.id);

  expect(await wordsIn(sealed)).toContain(
    "Each event's hash covers the one before it",
  );
});
