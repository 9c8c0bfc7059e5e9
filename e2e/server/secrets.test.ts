// Uses every kind of secret once, then looks for each wherever it must not be.
import { beforeAll, describe, expect, it } from 'vitest';

import { bodyOf, signUp } from '../../dev/accounts';
import { databaseText } from '../../server/src/__tests__/support/databaseText';
import { listen } from '../../server/src/__tests__/support/live';
import { openReceiver } from '../../server/src/__tests__/support/receiver';
import { useTestServer } from '../../server/src/__tests__/support/useTestServer';
import {
  aField,
  aRecipient,
  sendDocument,
  untilCompleted,
} from '../../server/src/documents/__tests__/support/drafts';
import {
  appToken,
  invitationToken,
  openSigning,
} from '../../server/src/documents/__tests__/support/signing';
import { repoPath } from '../../server/src/platform/repoPath';
import { wordsIn } from '../../server/src/sealing/__tests__/support/sealed';

const server = useTestServer({
  office: false,
  config: { allowsPrivateWebhooks: true, webDir: repoPath('web') },
});

const PHONE = '+12025550142';
const DEVICE = 'Example Phone 12';
const secrets: Record<string, string> = {};
const places: Record<string, string> = {};

beforeAll(async () => {
  const owner = await signUp(server, { password: 'a password of my own' });
  const receiver = await openReceiver();
  const live = await listen(server, owner.accessToken);
  await useAccount(owner, receiver.url);
  const id = await useDocument(owner);

  await server.idle();
  const textOf = async path => String((await owner.get(path)).bytes);
  const pdfTextOf = async part => {
    const { bytes } = await owner.get(`/documents/${id}/${part}`);
    return wordsIn(bytes);
  };
  const paths = [
    `/documents/${id}`,
    '/documents',
    '/dashboard',
    '/notifications',
    '/me',
    '/api-keys',
    '/webhooks',
  ];
  Object.assign(places, {
    "the sender's replies": (await Promise.all(paths.map(textOf))).join(),
    'the sealed PDF': await pdfTextOf('file'),
    'the audit trail': await pdfTextOf('audit'),
    "the sender's mail": JSON.stringify(
      server.inbox.to(owner.email).filter(({ code }) => !code),
    ),
    'live events': JSON.stringify(live.unread),
    webhooks: JSON.stringify(receiver.requests),
    'the database, with its jobs finished': await databaseText(server),
    'the log': server.logLines.join(),
  });
  live.close();
  receiver.close();
});

async function useAccount(owner, webhookUrl) {
  const { key } = await bodyOf(owner.post('/api-keys', { name: 'CRM' }));
  await bodyOf(server.as(key).get('/me'));
  const webhook = await bodyOf(owner.post('/webhooks', { url: webhookUrl }));
  await bodyOf(
    server.api.post('/auth/refresh', { refreshToken: owner.refreshToken }),
  );
  Object.assign(secrets, {
    password: owner.password,
    'access token': owner.accessToken,
    'refresh token': owner.refreshToken,
    'API key': key,
    'webhook secret': webhook.secret,
  });

  const { email } = await signUp(server, { confirmed: false });
  await bodyOf(server.api.post('/auth/magic-link', { email }));
  await bodyOf(server.api.post('/auth/forgot-password', { email }));
  for (const purpose of ['confirmation', 'sign-in', 'reset']) {
    const { code, link } = await server.inbox.next(email, new RegExp(purpose));
    await server.api.get(link);
    secrets[`${purpose} code`] = code;
    secrets[`${purpose} link`] = link;
  }
}

async function codeFor({ authType, email, accessCode }, token) {
  if (authType === 'access_code') {
    return accessCode;
  }
  await bodyOf(server.api.post('/signing/code', { token }));
  const message =
    authType === 'sms_otp'
      ? server.sms.next(PHONE)
      : server.inbox.next(email, /signing code/);
  return (await message).code;
}

async function useDocument(owner) {
  const colleague = await signUp(server);
  const reviewer = aRecipient({ role: 'reviewer', email: colleague.email });
  const tenants = ['access_code', 'email_otp', 'sms_otp'].map(authType =>
    aRecipient({ authType, phone: PHONE, accessCode: 'open sesame' }),
  );
  const { id } = await sendDocument(owner, {
    recipients: [...tenants, reviewer],
    fields: tenants.flatMap(tenant => [
      aField(tenant),
      aField(tenant, { type: 'text' }),
    ]),
  });

  const signers = [];
  for (const tenant of tenants) {
    const token = await invitationToken(server, tenant);
    await server.api.get(`/sign/${token}`);
    await server.api.get(`/sign/${token}/a/mistyped/path`);
    const code = await codeFor(tenant, token);
    places[`the database, before the ${tenant.authType} is used`] =
      await databaseText(server);
    const signer = await openSigning(server, token, code);
    signers.push(signer);
    secrets[`${tenant.authType} link`] = token;
    secrets[`${tenant.authType} code`] = code;
    secrets[`${tenant.authType} session`] = signer.accessToken;
  }

  server.inbox.defer(tenants[0].email);
  await bodyOf(owner.post(`/documents/${id}/remind`));
  await server.idle();
  places['the database, with a mail queued'] = await databaseText(server);
  server.inbox.accept(tenants[0].email);

  for (const signer of signers) {
    await bodyOf(signer.consent());
    await bodyOf(
      signer
        .withHeaders({ 'user-agent': DEVICE })
        .post(`${signer.path}/sign`, { values: await signer.sampleValues() }),
    );
  }
  secrets['signing token of the app'] = await appToken(colleague, id, reviewer);
  const reviewing = await openSigning(
    server,
    secrets['signing token of the app'],
  );
  const page = await server.api.get(
    `/sign/${await invitationToken(server, reviewer)}`,
  );
  const replies = [
    page,
    await reviewing.finish(),
    await colleague.get('/documents'),
  ];
  places["another recipient's replies"] = replies
    .map(({ bytes }) => bytes)
    .join();

  await untilCompleted(owner, id);
  return id;
}

function holds(text: string, secret: string) {
  // Six digits also turn up by chance, inside times, ids and hashes.
  return /^\d{6}$/.test(secret)
    ? new RegExp(`(?<![\\w.-])${secret}(?![\\w-])`).test(text)
    : text.includes(secret.slice(-20));
}

it.each([
  'the database, before the access_code is used',
  'the database, before the email_otp is used',
  'the database, before the sms_otp is used',
  'the database, with a mail queued',
  'the database, with its jobs finished',
  'the log',
  'webhooks',
  'live events',
  "the sender's replies",
  "the sender's mail",
  "another recipient's replies",
  'the sealed PDF',
  'the audit trail',
])('keeps every link, code, key and token out of %s', place => {
  expect(places[place]).toMatch(/Lease|\/signing\/open/);
  expect(
    Object.keys(secrets).filter(name => holds(places[place], secrets[name])),
  ).toEqual([]);
});

describe('personal details', () => {
  it.each([PHONE, DEVICE])(
    "keep %s out of another recipient's replies",
    detail => {
      expect(places["the sender's replies"]).toContain(detail);
      expect(places["another recipient's replies"]).not.toContain(detail);
    },
  );

  it.each([PHONE, 'Example text', '@example.com'])(
    'keep %s out of the log',
    detail => {
      expect(places["the sender's replies"]).toContain(detail);
      expect(places['the log']).not.toContain(detail);
    },
  );
});
