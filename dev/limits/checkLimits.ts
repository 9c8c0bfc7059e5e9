// Tries input at and just past each limit on the built server, while another
// person goes about their work. An argument picks the cases whose name holds it.

import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import pTimeout from 'p-timeout';

import { createSite } from '../../server/src/__tests__/support/testServer';
import { signUp } from '../accounts';
import { ProductionServer, requiredSettings } from '../productionServer';
import { check, runChecks } from '../seals/report';
import { type Attempt, TIME_CAP_MS } from './attempts';
import { CASES } from './cases';
import { highestUntil, megabytesOf, slowestStepOf } from './gauges';

// A server at work with its LibreOffice, and the 1 GB that one file may add.
const MEMORY_CAP_MB = 2560;
const WAIT_CAP_MS = 3000;

interface Measured {
  outcome: string;
  seconds: number;
  peakMegabytes: number;
  /** The slowest request of the other person. */
  othersWaitMs: number;
}

const site = await createSite();
const server = new ProductionServer({
  ...(await requiredSettings(site)),
  PATH: process.env.PATH,
  RATE_LIMIT_SCALE: '1000',
});

async function megabytesUnderCap(): Promise<number> {
  const megabytes = await megabytesOf(server.pid);
  if (megabytes > MEMORY_CAP_MB) {
    await server.stop('SIGKILL');
    throw new Error(`The server passed ${MEMORY_CAP_MB} MB, and was killed.`);
  }
  return megabytes;
}

async function measure(attempt: Attempt): Promise<Measured> {
  const place = { url: server.url, inbox: site.inbox };
  const [owner, other] = await Promise.all([signUp(place), signUp(place)]);
  // A server's first requests are slow whatever else it is doing.
  await slowestStepOf(other);
  const done = new AbortController();
  const start = performance.now();
  let seconds = 0;

  const [outcome, peakMegabytes, othersWaitMs] = await Promise.all([
    pTimeout(attempt({ ...place, owner }).catch(String), {
      milliseconds: TIME_CAP_MS,
    }).finally(() => {
      seconds = Math.round((performance.now() - start) / 100) / 10;
      done.abort();
    }),
    highestUntil(done.signal, 200, megabytesUnderCap),
    // At this pace the other person stays under the free plan's limit.
    highestUntil(done.signal, 600, () => slowestStepOf(other)),
  ]);
  return { outcome, seconds, peakMegabytes, othersWaitMs };
}

await runChecks(async folder => {
  const figures: Record<string, Omit<Measured, 'outcome'>> = {};
  const chosen = CASES.filter(([name]) => name.includes(process.argv[2] ?? ''));

  for (const [name, expected, prepare] of chosen) {
    await check(name, async () => {
      if (!server.isRunning) {
        await server.start();
      }
      const { outcome, ...measured } = await measure(await prepare());
      figures[name] = measured;
      assert.match(outcome, expected);
      assert(
        measured.othersWaitMs <= WAIT_CAP_MS,
        `Another person waited ${measured.othersWaitMs} ms.`,
      );
    });
  }

  console.table(figures);
  await server.stop();
  await site.remove();
  await writeFile(path.join(folder, 'server.log'), server.logLines.join('\n'));
});
