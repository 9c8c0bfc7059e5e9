import { execFile } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import {
  aField,
  aRecipient,
  saveDraft,
  uploadPdf,
} from '../../server/src/documents/__tests__/support/drafts';
import { rawPdf } from '../../server/src/pdf/__tests__/support/rawPdf';
import { type Account, bodyOf } from '../accounts';

/** Takes a reading again and again until the signal comes, and gives the highest. */
export async function highestUntil(
  done: AbortSignal,
  pauseMs: number,
  read: () => Promise<number>,
): Promise<number> {
  let highest = 0;
  do {
    highest = Math.max(highest, await read());
    await setTimeout(pauseMs);
  } while (!done.aborted);
  return Math.round(highest);
}

/** The resident megabytes of a process and of all that it started, such as LibreOffice. */
export async function megabytesOf(
  rootPid: number | undefined,
): Promise<number> {
  const { stdout } = await promisify(execFile)('ps', [
    '-A',
    '-o',
    'pid,ppid,rss',
  ]);
  const processes = stdout
    .split('\n')
    .map(line => line.trim().split(/\s+/).map(Number));

  const family = new Set([rootPid]);
  let kilobytes = 0;
  for (const member of family) {
    for (const [pid, parentPid, resident = 0] of processes) {
      kilobytes += pid === member ? resident : 0;
      if (parentPid === member) {
        family.add(pid);
      }
    }
  }
  return kilobytes / 1024;
}

/** Lists, uploads, looks at a page, saves and sends. Gives the slowest step's time. */
export async function slowestStepOf(person: Account): Promise<number> {
  const times: number[] = [];
  async function timed<Result>(step: Promise<Result>): Promise<Result> {
    const start = performance.now();
    const result = await step;
    times.push(performance.now() - start);
    return result;
  }

  await timed(bodyOf(person.get('/documents?limit=5')));
  const fileId = await timed(uploadPdf(person, rawPdf()));
  await timed(bodyOf(person.get(`/files/${fileId}/pages/1/image?width=200`)));

  // A date field makes Send ask a PDF worker whether its text fits.
  const tenant = aRecipient();
  const fields = [aField(tenant), aField(tenant, { type: 'date' })];
  const draft = await timed(
    saveDraft(person, { fileId, recipients: [tenant], fields }),
  );
  await timed(bodyOf(person.post(`/documents/${draft.id}/send`)));
  return Math.max(...times);
}
