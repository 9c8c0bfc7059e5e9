// The built server, as a process of its own with nothing but its settings.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { promisify } from 'node:util';
import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { bodyOf, signUp } from '../../../dev/accounts';
import {
  ProductionServer,
  requiredSettings,
} from '../../../dev/productionServer';
import { waitUntil } from '../../../dev/waitUntil';
import {
  aRecipient,
  sendDocument,
  untilCompleted,
} from '../documents/__tests__/support/drafts';
import { signAs } from '../documents/__tests__/support/signing';
import { repoPath } from '../platform/repoPath';
import { listen } from './support/live';
import { createSite } from './support/testServer';

const run = promisify(execFile);
let site, settings;

beforeAll(async () => {
  await run('npm', ['run', 'build'], { cwd: repoPath('server') });
  site = await createSite();
  settings = await requiredSettings(site);
  return site.remove;
});

function runBuilt([file, ...args], changes = {}) {
  return run(process.execPath, [repoPath('server/dist', file), ...args], {
    env: { ...settings, ...changes },
  });
}

async function startBuiltServer(changes = {}) {
  const server = new ProductionServer({ ...settings, ...changes });
  onTestFinished(async () => void (await server.stop()));
  await server.start();
  return Object.assign(server, { inbox: site.inbox });
}

it('is built from nothing in dev/ or the tests', async () => {
  const { inputs } = JSON.parse(
    await readFile(repoPath('server/dist/meta.json'), 'utf8'),
  );

  expect(Object.keys(inputs)).toContain('src/main.ts');
  expect(
    Object.keys(inputs).filter(input => /(^|\/)(dev|__tests__)\//.test(input)),
  ).toEqual([]);
});

it.each([
  [{ APP_SECRET: '' }, 'APP_SECRET is not set.'],
  [{ SEAL_P12_PASSWORD: 'wrong' }, 'SEAL_P12_PASSWORD does not work.'],
])('refuses to start with %j', async (changes, message) => {
  await expect(runBuilt(['main.js'], changes)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});

it('takes a document from upload to its seal', async () => {
  const server = await startBuiltServer();
  const owner = await signUp(server);
  const tenant = aRecipient();

  const { id } = await sendDocument(owner, { recipients: [tenant] });
  await signAs(server, tenant);

  expect((await untilCompleted(owner, id)).status).toBe('completed');
});

it("lifts a team's limit by the set-plan command", async () => {
  const admin = await signUp(await startBuiltServer());
  await admin.post('/team', { name: 'Example Lettings' });

  await runBuilt(['setPlan.js', admin.email, 'paid']);

  expect((await bodyOf(admin.get('/usage'))).limit).toBeNull();
});

it('answers the request under way at SIGTERM, then exits cleanly', async () => {
  const server = await startBuiltServer();
  const { email, password, accessToken } = await signUp(server);
  await listen(server, accessToken);
  const logIn = request(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
    agent: new Agent({ keepAlive: true }),
  });
  await once(logIn, 'continue');

  const exitCode = server.stop();
  await waitUntil('the server to begin its stop', () =>
    server.logLines.some(line => line.includes('stopping')),
  );
  const [reply] = await once(
    logIn.end(JSON.stringify({ email, password })),
    'response',
  );

  expect(reply.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});
