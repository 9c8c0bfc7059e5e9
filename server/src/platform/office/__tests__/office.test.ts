import { execFileSync } from 'node:child_process';
import { TimeoutError } from 'p-timeout';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  docx,
  lacksOffice,
  wordPages,
} from '../../../files/__tests__/support/officeFiles';
import { textOn } from '../../../pdf/__tests__/support/looks';
import { createOffice, type Office } from '../office';

function liveProcesses() {
  const table = execFileSync('ps', [
    '-A',
    '-o',
    'ppid=,pgid=,stat=,args=',
  ]).toString();
  return [...table.matchAll(/^ *(\d+) +(\d+) +[^Z ]\S* +(.*)$/gm)].map(
    ([, parent, group, command]) => ({
      parent: Number(parent),
      group: Number(group),
      command,
    }),
  );
}

/** The process group of the LibreOffice that this test started. */
function officeGroup() {
  return liveProcesses().find(
    ({ parent, command }) =>
      parent === process.pid && command.includes('--view'),
  ).group;
}

it('is absent where LibreOffice is not installed', async () => {
  expect(await createOffice('no-such-program')).toBeNull();
});

describe('LibreOffice', () => {
  let office: Office;
  const convert = async (words: string, timeoutMs?: number) =>
    textOn(await office.toPdf(docx(wordPages(words)), 'docx', timeoutMs));

  beforeEach(async ({ skip }) => {
    skip(lacksOffice, 'LibreOffice is not installed.');
    office = await createOffice();
    await office.warmUp();
    return () => office.close();
  });

  it('converts files that come at once in the one running copy', async () => {
    const group = officeGroup();

    expect(await Promise.all([convert('One'), convert('Two')])).toEqual([
      'One',
      'Two',
    ]);
    expect(officeGroup()).toBe(group);
  });

  it('gives up on a slow file, and still converts the next', async () => {
    const [slow, next] = await Promise.allSettled([
      convert('Slow', 1),
      convert('Next'),
    ]);

    expect(slow.reason).toBeInstanceOf(TimeoutError);
    expect(next.value).toBe('Next');
  });

  it('starts again after a crash', async () => {
    const group = officeGroup();
    process.kill(-group, 'SIGKILL');
    await expect
      .poll(() => liveProcesses().some(other => other.group === group), {
        timeout: 30_000,
      })
      .toBe(false);

    expect(await convert('Again')).toBe('Again');
  });

  it('leaves no process behind', async () => {
    const group = officeGroup();

    await office.close();

    await expect
      .poll(() => liveProcesses().filter(other => other.group === group), {
        timeout: 30_000,
      })
      .toEqual([]);
  });
});
