import { sql } from 'kysely';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { bodyOf, signUp } from '../../../../dev/accounts';
import { refusal } from '../../__tests__/support/refusal';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  aRecipient,
  readDocument,
  sendDocument,
} from '../../documents/__tests__/support/drafts';
import { invitationToken } from '../../documents/__tests__/support/signing';

const server = useTestServer();

async function sendWithSmsCode(owner) {
  const tenant = aRecipient({ authType: 'sms_otp', phone: '+12025550100' });
  const { id } = await sendDocument(owner, { recipients: [tenant] });
  const token = await invitationToken(server, tenant);
  return { id, tenant, ask: () => server.api.post('/signing/code', { token }) };
}

describe('a code that the gateway never takes', () => {
  let owner, request;

  beforeAll(async () => {
    const down = vi
      .spyOn(server.sms, 'send')
      .mockRejectedValue(new Error('The gateway is down.'));
    owner = await signUp(server);
    request = await sendWithSmsCode(owner);
    await bodyOf(request.ask());
    await server.idle();
    await sql`update pgboss.job set retry_count = retry_limit - 1 where name = 'send-signing-code'`.execute(
      server.services.db,
    );
    await server.retryJobs();
    down.mockRestore();
  });

  it("needs the sender's attention", async () => {
    expect((await readDocument(owner, request.id)).attention).toEqual([
      'sms_failed',
    ]);
  });

  it('is mailed about to the sender, with what to do', async () => {
    const { text } = await server.inbox.next(owner.email, /SMS code/);

    expect(text).toContain('Check their phone number');
  });

  it('is mailed about to the recipient who waits for it', async () => {
    const { text } = await server.inbox.next(request.tenant.email, /SMS code/);

    expect(text).toContain('The SMS with your code did not go out');
  });
});

it("counts the codes of all of a sender's documents against one limit", async () => {
  const owner = await signUp(server);
  const first = await sendWithSmsCode(owner);
  const second = await sendWithSmsCode(owner);
  server.services.config.rateLimitScale = 1 / 500;

  await bodyOf(first.ask());

  expect(await second.ask()).toMatchObject(refusal(429, 'too_many_requests'));
});
