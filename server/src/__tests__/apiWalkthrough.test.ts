import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';

import { bodyOf, signUp } from '../../../dev/accounts';
import { makeContractPdf } from '../../../dev/samples/contractPdf';
import { signAs } from '../documents/__tests__/support/signing';
import { repoPath } from '../platform/repoPath';
import { useTestServer } from './support/useTestServer';

const server = useTestServer();

it('gets a document signed and verified by the curl commands of docs/api.md', async ({
  signal,
}) => {
  const page = await readFile(repoPath('docs/api.md'), 'utf8');
  const script = [...page.matchAll(/```bash\n(.*?)```/gs)]
    .map(([, commands]) => commands)
    .join('');
  const cwd = await mkdtemp(path.join(tmpdir(), 'paraph-curl-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  await writeFile(path.join(cwd, 'lease.pdf'), await makeContractPdf());
  const account = await signUp(server);
  const { key } = await bodyOf(account.post('/api-keys', { name: 'curl' }));
  const env = {
    PATH: process.env.PATH,
    PARAPH_URL: server.url,
    PARAPH_KEY: key,
  };

  const [{ stdout }] = await Promise.all([
    promisify(execFile)('bash', ['-eo', 'pipefail', '-c', script], {
      cwd,
      env,
      signal,
    }),
    signAs(server, { email: 'tenant@example.com' }),
  ]);

  expect(stdout.trim().split('\n')).toEqual([
    'draft',
    'in_progress',
    'authentic',
  ]);
});
