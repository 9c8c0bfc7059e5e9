import { beforeAll, describe, expect, it } from 'vitest';

import {
  type Account,
  bodyOf,
  signUp,
  uniqueEmail,
} from '../../../../dev/accounts';
import { databaseText } from '../../__tests__/support/databaseText';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  aRecipient,
  eventsIn,
  readDocument,
  sendDocument,
} from '../../documents/__tests__/support/drafts';
import {
  invitationToken,
  signAs,
  tokenIn,
} from '../../documents/__tests__/support/signing';
import { sendNewsMail } from '../sendNewsMail';

const server = useTestServer();
let owner: Account;

beforeAll(async () => {
  owner = await signUp(server);
});

async function invitationWith(overrides = {}) {
  const { recipients } = await sendDocument(owner, overrides);
  return server.inbox.next(recipients[0].email);
}

function correctEmail(documentId, { id: recipientId, name }) {
  return bodyOf(
    owner.post(`/documents/${documentId}/reassign`, {
      recipientId,
      name,
      email: uniqueEmail(),
      reason: 'A typo',
    }),
  );
}

describe('an invitation', () => {
  it("carries the sender's message, and replies go to the sender", async () => {
    expect(
      await invitationWith({ message: 'See you on Friday' }),
    ).toMatchObject({
      subject: 'Example Sender asks you to sign "Lease"',
      text: expect.stringContaining('See you on Friday'),
      replyTo: owner.email,
    });
  });

  it('asks a reviewer to review', async () => {
    const { subject } = await invitationWith({
      recipients: [aRecipient({ role: 'reviewer' })],
    });

    expect(subject).toContain('asks you to review');
  });

  it('shows markup in a title or message as text', async () => {
    const { html } = await invitationWith({
      title: '<b>Lease</b>',
      message: '<b>Now</b>',
    });

    expect(html).toContain('&lt;b&gt;Lease');
    expect(html).not.toContain('<b>');
  });
});

it('gives each recipient their own link to the completed document', async () => {
  const { recipients } = await sendDocument(owner, {
    recipients: [aRecipient(), aRecipient()],
  });

  await Promise.all(recipients.map(recipient => signAs(server, recipient)));

  for (const { email } of recipients) {
    const { link } = await server.inbox.next(email, /is completed/);
    expect(link).toBe(server.inbox.to(email)[0].link);
  }
});

it('keeps links and codes out of the database, the log and what the sender reads', async () => {
  const recipients = [
    aRecipient({ authType: 'email_otp' }),
    aRecipient({ authType: 'access_code', accessCode: 'open sesame' }),
  ];
  const { id } = await sendDocument(owner, { recipients });
  const token = await invitationToken(server, recipients[0]);
  await server.api.post('/signing/code', { token });
  const { code } = await server.inbox.next(recipients[0].email, /signing code/);

  const readable = [
    await databaseText(server),
    ...server.logLines,
    JSON.stringify(await readDocument(owner, id)),
  ].join();

  expect(readable).toContain('mail-document-news');
  expect(readable).not.toMatch(
    new RegExp(`${token.slice(-20)}|open sesame|[">]${code}\\b`),
  );
});

describe('a temporary failure', () => {
  async function sendWhileDeferred() {
    const tenant = aRecipient();
    server.inbox.defer(tenant.email);
    const { id } = await sendDocument(owner, { recipients: [tenant] });
    await server.idle();
    return { id, tenant };
  }

  it('is retried without troubling the sender', async () => {
    const { id, tenant } = await sendWhileDeferred();

    server.inbox.accept(tenant.email);
    await server.retryJobs();

    expect(tokenIn(await server.inbox.next(tenant.email))).not.toBe('');
    expect((await readDocument(owner, id)).attention).toEqual([]);
  });

  it('drops an invitation to a document that was revoked meanwhile', async () => {
    const { id, tenant } = await sendWhileDeferred();
    await owner.post(`/documents/${id}/revoke`, { reason: 'Wrong flat' });
    await server.idle();

    server.inbox.accept(tenant.email);
    await server.retryJobs();

    expect(server.inbox.to(tenant.email)).toMatchObject([
      { subject: 'Example Sender revoked "Lease"' },
    ]);
  });

  it('drops an invitation to someone who was replaced meanwhile', async () => {
    const { id, tenant } = await sendWhileDeferred();
    await correctEmail(id, tenant);
    await server.idle();

    server.inbox.accept(tenant.email);
    await server.retryJobs();

    expect(server.inbox.to(tenant.email)).toMatchObject([
      { subject: 'Example Sender reassigned "Lease" to someone else' },
    ]);
  });

  it('drops a reminder to someone who has signed meanwhile', async () => {
    const tenant = aRecipient();
    const { id } = await sendDocument(owner, {
      recipients: [tenant, aRecipient()],
    });
    await server.idle();
    server.inbox.defer(tenant.email);
    await bodyOf(owner.post(`/documents/${id}/remind`));
    await signAs(server, tenant);
    await server.idle();

    server.inbox.accept(tenant.email);
    await server.retryJobs();

    expect(server.inbox.to(tenant.email)).toMatchObject([
      { subject: 'Example Sender asks you to sign "Lease"' },
    ]);
  });

  it('counts as a refusal once the retries have run out', async () => {
    const { id, tenant } = await sendWhileDeferred();
    const job = {
      documentId: id,
      email: tenant.email,
      link: { recipientId: tenant.id, linkVersion: 1 },
      news: { kind: 'expiring' },
    };

    await expect(
      sendNewsMail(server.services, job, { isLastAttempt: true }),
    ).rejects.toThrow();

    expect((await readDocument(owner, id)).attention).toEqual(['mail_refused']);
  });
});

describe('a refusal', () => {
  async function sendToNoSuchMailbox() {
    const tenant = aRecipient();
    server.inbox.refuse(tenant.email);
    const { id } = await sendDocument(owner, { recipients: [tenant] });
    await server.idle();
    return { id, tenant };
  }

  it('needs attention, and says whose address it is', async () => {
    const { id } = await sendToNoSuchMailbox();

    expect(await readDocument(owner, id)).toMatchObject({
      attention: ['mail_refused'],
      recipients: [{ problem: 'mail_refused' }],
    });
  });

  it('is mailed to the sender', async () => {
    const { tenant } = await sendToNoSuchMailbox();

    expect(server.inbox.to(owner.email).at(-1).text).toContain(tenant.email);
  });

  it('is recorded once, however many mails are refused', async () => {
    const { id } = await sendToNoSuchMailbox();

    await owner.post(`/documents/${id}/remind`);
    await server.idle();

    expect(await eventsIn(owner, id, 'mail_refused')).toHaveLength(1);
  });

  it('is settled by a reminder that gets through', async () => {
    const { id, tenant } = await sendToNoSuchMailbox();
    server.inbox.accept(tenant.email);

    await owner.post(`/documents/${id}/remind`);
    await server.idle();

    expect((await readDocument(owner, id)).attention).toEqual([]);
  });

  it('is settled by reassigning to the right address', async () => {
    const { id, tenant } = await sendToNoSuchMailbox();

    await correctEmail(id, tenant);
    await server.idle();

    expect((await readDocument(owner, id)).attention).toEqual([]);
  });
});
