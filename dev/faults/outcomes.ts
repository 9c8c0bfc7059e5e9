import assert from 'node:assert/strict';
import pLimit from 'p-limit';

import { actionsIn } from '../../server/src/documents/__tests__/support/drafts';
import { readPageText } from '../../server/src/pdf/pages/readPageText';
import { verdictOn } from '../../server/src/sealing/__tests__/support/sealed';
import { check } from '../seals/report';
import type { Inbox } from '../standIns/inbox';
import { patiently } from './balancer';
import type { Installation } from './installation';
import type { SignedDocument } from './playDocument';

const SIGNING = ['invited', 'viewed', 'consented', 'signed'];
const TRAIL = ['created', 'sent', ...SIGNING, ...SIGNING, 'completed'];

export async function checkOutcomes(
  installation: Installation,
  documents: SignedDocument[],
): Promise<void> {
  const count = async (rows: string): Promise<number> =>
    (await installation.query(`select from ${rows}`)).length;
  const forEach = async (
    test: (document: SignedDocument) => unknown,
  ): Promise<void> => {
    await pLimit(4).map(documents, test);
  };

  await check('Every job is done, and none was given up', async () => {
    await patiently(
      'the jobs',
      async () =>
        (await count(
          `pgboss.job where state < 'completed' and data ? 'documentId'`,
        )) === 0,
    );
    assert.equal(
      await count(`pgboss.job where state = 'failed' and retry_limit > 0`),
      0,
    );
  });
  await check(
    'Every document is completed, with each step in its trail once',
    () =>
      forEach(async ({ owner, id }) =>
        assert.deepEqual(await actionsIn(owner, id), TRAIL),
      ),
  );
  await check(
    'Every acknowledged signature is in an authentic sealed file',
    () => forEach(assertSealedWhole),
  );
  await check('No document was sealed or counted twice', async () => {
    assert.equal(await count('seals'), documents.length);
    assert.equal(
      await count('usage, generate_series(1, sent_count)'),
      documents.length,
    );
  });
  await check('Every mail has arrived', () =>
    forEach(document => assertMailed(installation.site.inbox, document)),
  );
  await check('The schedule still starts the recurring jobs', async () => {
    const runs = `pgboss.job where name = 'meet-deadlines' and state = 'completed'`;
    const soFar = await count(runs);
    await patiently('the next run', async () => (await count(runs)) > soFar);
  });
  await check('No server died by itself, and both stop cleanly', async () => {
    assert.equal(installation.crashes, 0);
    assert.deepEqual(
      await Promise.all(installation.servers.map(server => server.stop())),
      [0, 0],
    );
  });
}

async function assertSealedWhole({
  owner,
  id,
  signers,
}: SignedDocument): Promise<void> {
  const { bytes: pdf } = await owner.get(`/documents/${id}/file`);
  assert.equal(await verdictOn({ api: owner }, pdf), 'authentic');

  const firstPage = readPageText({ pdf, page: 1 });
  for (const { name } of signers) {
    assert(firstPage.includes(name), `${name} is not on page 1 of ${id}.`);
  }
}

function assertMailed(
  inbox: Inbox,
  { owner, title, signers }: SignedDocument,
): void {
  const completed = `"${title}" is completed`;
  const due = [
    ...signers.map(({ email }) => ({
      to: email,
      subject: `to sign "${title}"`,
    })),
    ...signers.map(({ email }) => ({ to: email, subject: completed })),
    { to: owner.email, subject: `signed "${title}"` },
    { to: owner.email, subject: completed },
  ];
  for (const { to, subject } of due) {
    assert(
      inbox.to(to).some(mail => mail.subject.endsWith(subject)),
      `${to} got no mail like ${subject}.`,
    );
  }
}
