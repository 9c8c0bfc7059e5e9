import assert from 'node:assert/strict';

import { runProgram } from './programs';

export type Level = 'B-B' | 'B-LT';

export async function askPdfsig(file: string): Promise<string> {
  const { stdout, stderr } = await runProgram('pdfsig', '-nocert', file);
  return String(stdout) + stderr;
}

/** For B-LT it asks the authority about the time stamp's certificate, and nothing else. */
export async function askPyhanko(
  file: string,
  rootFile: string,
  level: Level = 'B-B',
): Promise<string> {
  const { stdout, stderr } = await runProgram(
    'pyhanko',
    ...['sign', 'validate', '--trust', rootFile, '--trust-replace'],
    ...(level === 'B-LT'
      ? ['--ltv-profile', 'pades', '--force-revinfo', '--retroactive-revinfo']
      : ['--no-revocation-check']),
    file,
  );
  return String(stdout) + stderr;
}

export async function assertValidatorsAccept(
  file: string,
  rootFile: string,
  level: Level = 'B-B',
): Promise<void> {
  const [pdfsig, pyhanko] = await Promise.all([
    askPdfsig(file),
    askPyhanko(file, rootFile, level),
  ]);

  assert.match(pdfsig, /Signature is Valid/);
  assert.doesNotMatch(pdfsig, /Signature #2/);
  if (level === 'B-B') {
    // pdfsig calls a signature valid even after an edit is appended.
    assert.match(pdfsig, /- Total document signed/);
    assert.match(pyhanko, /:INTACT:TRUSTED,UNTOUCHED$/m);
  } else {
    assert.match(
      pyhanko,
      /:INTACT:TRUSTED,TIMESTAMP_TOKEN<INTACT:TRUSTED>,EXTENDED_WITH_LTA_UPDATES,ACCEPTABLE_MODIFICATIONS$/m,
    );
  }
}
