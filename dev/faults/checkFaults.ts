// Takes documents through two built servers while it kills them, drops their
// database connections, and takes their mail server and their store away.

import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';

import { signUp } from '../accounts';
import { check, runChecks } from '../seals/report';
import { Balancer, patiently } from './balancer';
import { atSomeMoment, Installation } from './installation';
import { checkOutcomes } from './outcomes';
import { playDocument, type SignedDocument } from './playDocument';

// Each round has a sender of its own, who stays under the free plan's limit.
const DOCUMENTS_A_ROUND = 50;
const DOCUMENTS_AT_A_TIME = 80;

const { values: options } = parseArgs({
  options: {
    rounds: { type: 'string', default: '20' },
    s3: { type: 'boolean', default: false },
  },
});

async function playUnderFaults(
  installation: Installation,
): Promise<SignedDocument[]> {
  const {
    servers,
    site: { inbox },
  } = installation;
  const balancer = new Balancer(servers.map(({ url }) => url));
  const owners = await Promise.all(
    Array.from({ length: Number(options.rounds) }, () =>
      signUp({ url: servers[0].url, inbox }),
    ),
  );

  const inTurn = pLimit(DOCUMENTS_AT_A_TIME);
  const signed: SignedDocument[] = [];
  const failures: unknown[] = [];
  for (const [round, owner] of owners.entries()) {
    for (let index = 1; index <= DOCUMENTS_A_ROUND; index++) {
      inTurn(
        playDocument,
        { balancer, inbox, owner },
        round * DOCUMENTS_A_ROUND + index,
      ).then(
        document => signed.push(document),
        error => failures.push(error),
      );
    }
    await atSomeMoment();
    await installation.upset(round);
    await patiently(
      'the round to get under way',
      () => inTurn.pendingCount === 0,
    );
    console.log(`Round ${round + 1}: ${signed.length} signed so far`);
  }
  await patiently('the last signatures', () => inTurn.activeCount === 0);

  console.table({ ...installation.faults, repeatedRequests: balancer.repeats });
  await check(
    `All ${owners.length * DOCUMENTS_A_ROUND} documents were sent and signed`,
    () => Promise.resolve(assert.deepEqual(failures.map(String), [])),
  );
  return signed;
}

await runChecks(async folder => {
  const installation = await Installation.create(options.s3);
  try {
    await installation.start();
    await checkOutcomes(installation, await playUnderFaults(installation));

    const mails = installation.site.inbox.all.map(
      ({ to, subject }) => to + subject,
    );
    console.log(
      `\n${mails.length - new Set(mails).size} of ${mails.length} mails were repeats.`,
    );
  } finally {
    for (const [index, { logLines }] of installation.servers.entries()) {
      await writeFile(
        path.join(folder, `server-${index + 1}.log`),
        logLines.join('\n'),
      );
    }
    await installation.close();
  }
});
