import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

let passed = 0;
let failed = 0;

/** Prints how one check went. A failure fails the command, and stops no other check. */
export async function check(
  name: string,
  run: () => Promise<void>,
): Promise<void> {
  try {
    await run();
    passed += 1;
    console.log(`ok      ${name}`);
  } catch (error) {
    failed += 1;
    process.exitCode = 1;
    console.log(`FAILED  ${name}\n${String(error).replace(/^/gm, '        ')}`);
  }
}

/** Gives the checks a folder for their files, and keeps it if any of them fails. */
export async function runChecks(
  run: (folder: string) => Promise<void>,
): Promise<void> {
  const folder = await mkdtemp(path.join(tmpdir(), 'paraph-check-'));
  await run(folder);

  console.log(`\n${passed} of ${passed + failed} passed.`);
  if (failed > 0 || process.env.KEEP_FILES) {
    console.log(`The files are in ${folder}`);
  } else {
    await rm(folder, { recursive: true });
  }
}
