import { SMTPServer } from 'smtp-server';
import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { uniqueEmail } from '../../../../dev/accounts';
import { listenOnLoopback } from '../../../../dev/listen';
import { Inbox } from '../../../../dev/standIns/inbox';
import { createLog } from '../log';
import { createSmtpMailer } from '../mail/smtpMailer';

const from = { name: 'Paraph', address: 'paraph@example.com' };
const content = {
  subject: 'Lease',
  heading: 'Please sign',
  paragraphs: ['It is ready.'],
};

const inbox = new Inbox();
let mailer;

beforeAll(async () => {
  mailer = createSmtpMailer(
    { url: await inbox.listen(), from },
    createLog('silent'),
  );
  return async () => {
    mailer.close();
    await inbox.close();
  };
});

async function deliver(changes) {
  const to = uniqueEmail();
  await mailer.send({ to, ...content, ...changes });
  return inbox.next(to);
}

it('says everything in plain text too', async () => {
  const { text } = await deliver({
    quote: { by: 'Example Landlord', text: 'Hello,\nplease sign.' },
    details: [{ label: 'Expires', value: 'March 8, 2027' }],
    code: '123456',
    action: { label: 'Review', url: 'https://example.com/sign/abc' },
    footnote: 'Do not forward this mail.',
  });

  expect(text.trim().split('\n\n')).toEqual([
    'Please sign',
    'It is ready.',
    'Example Landlord:\n> Hello,\n> please sign.',
    'Expires: March 8, 2027',
    '123456',
    'Review:\nhttps://example.com/sign/abc',
    'Do not forward this mail.',
  ]);
});

it('keeps markup in any part as text', async () => {
  const typed = '"><u>';

  const { html } = await deliver({
    subject: typed,
    heading: typed,
    paragraphs: [typed],
    quote: { by: typed, text: typed },
    details: [{ label: typed, value: typed }],
    action: { label: typed, url: typed },
    footnote: typed,
  });

  expect(html).not.toContain('<u>');
  expect(html.match(/&quot;&gt;&lt;u&gt;/g)).toHaveLength(10);
});

it("sends in a person's name from Paraph's address, whatever the name holds", async () => {
  const onBehalfOf = {
    name: 'Landlord, <ceo@example.com>',
    email: 'landlord@example.com',
  };

  expect(await deliver({ onBehalfOf })).toMatchObject({
    from: '"Landlord, <ceo@example.com> via Paraph" <paraph@example.com>',
    replyTo: 'landlord@example.com',
  });
});

it('reports a mailbox that does not exist as refused', async () => {
  const to = uniqueEmail();
  inbox.refuse(to);

  expect(await mailer.send({ to, ...content })).toEqual({ status: 'refused' });
});

it('fails, so as to be retried, if the server says to come back later', async () => {
  const to = uniqueEmail();
  inbox.defer(to);

  await expect(mailer.send({ to, ...content })).rejects.toThrow('451');
});

async function sendThrough(scheme, options) {
  const relay = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    ...options,
  });
  const port = await listenOnLoopback(
    relay.on('error', () => undefined).server,
  );
  const sender = createSmtpMailer(
    { url: `${scheme}://127.0.0.1:${port}`, from },
    createLog('silent'),
  );
  onTestFinished(() => {
    sender.close();
    relay.close();
  });
  return sender.send({ to: uniqueEmail(), ...content });
}

it("keeps the mail server's words, which may quote a link, out of its error", async () => {
  const deferral = Object.assign(
    new Error('Still scanning https://example.com/sign/abc'),
    { responseCode: 451 },
  );
  const onData = (stream, _session, done) =>
    stream.resume().on('end', () => done(deferral));

  await expect(
    sendThrough('smtp', { onData, disabledCommands: ['STARTTLS'] }),
  ).rejects.toThrow(/^The mail server answered 451 to DATA\.$/);
});

it('sends nothing to a server whose certificate is not valid', async () => {
  await expect(sendThrough('smtps', { secure: true })).rejects.toThrow(
    'certificate',
  );
});
