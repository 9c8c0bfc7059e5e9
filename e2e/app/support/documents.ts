import { randomUUID } from 'node:crypto';

import { clientFor } from './accounts';

/** A file to pick or upload. */
export async function contractFile(
  server,
  { pages = 2, name = 'Lease.pdf' } = {},
) {
  const { base64 } = await server.control('sample-pdf', { pages });
  return { name, bytes: Buffer.from(base64, 'base64') };
}

export function upload(account, { name, bytes }) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return account.post('/files', form);
}

export function recipient(details = {}) {
  const id = randomUUID();
  return {
    id,
    name: 'Example Tenant',
    email: `tenant-${id.slice(0, 8)}@example.com`,
    role: 'signer',
    ...details,
  };
}

export function field(owner, details = {}) {
  return {
    id: randomUUID(),
    recipientId: owner.id,
    type: 'signature',
    page: 1,
    x: 0.1,
    y: 0.7,
    w: 0.3,
    h: 0.05,
    ...details,
  };
}

/** Unless `fields` is given, each signer gets one signature field. */
export async function createDraft(
  server,
  account,
  { recipients = [recipient()], pages, file, ...details } = {},
) {
  const uploaded = await upload(
    account,
    file ?? (await contractFile(server, { pages })),
  );
  if (uploaded.status === 'processing') {
    await server.idle();
  }
  return account.put(`/documents/${randomUUID()}`, {
    title: 'Lease',
    fileId: uploaded.id,
    updatedAt: new Date().toISOString(),
    recipients: recipients.map((one, index) => ({ order: index + 1, ...one })),
    fields: recipients
      .filter(({ role }) => role !== 'reviewer')
      .map((signer, index) => field(signer, { y: 0.7 - index * 0.06 })),
    ...details,
  });
}

export async function sendDocument(server, account, details) {
  const draft = await createDraft(server, account, details);
  return account.post(`/documents/${draft.id}/send`);
}

/** Opens the link in a recipient's invitation, as the web page would. */
export async function openMailedLink(server, { email }) {
  const { link } = await server.nextMail(email);
  const anonymous = clientFor(server, () => null);
  const { accessToken, documentId, recipientId } = await anonymous.post(
    '/signing/open',
    { token: link.split('/').pop() },
  );
  const client = clientFor(server, () => accessToken);
  const path = `/documents/${documentId}`;

  return {
    link,
    decline: reason => client.post(`${path}/decline`, { reason }),
    sign: async () => {
      const { version } = await anonymous.get('/signing/disclosure');
      await client.post(`${path}/consent`, { version });
      const { fields } = await client.get(path);
      return client.post(`${path}/sign`, {
        values: fields
          .filter(one => one.recipientId === recipientId)
          .filter(one => one.type === 'signature')
          .map(one => ({
            fieldId: one.id,
            value: { kind: 'typed', text: 'Example Tenant' },
          })),
      });
    },
  };
}
