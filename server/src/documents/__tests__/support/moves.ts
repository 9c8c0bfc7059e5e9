import { later } from '@paraph/domain/rules/time';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { Recipient } from '@paraph/domain/schemas/recipients';

import { type Account, uniqueEmail } from '../../../../../dev/accounts';
import type { TestServer } from '../../../__tests__/support/testServer';
import { signingLink } from '../../../signing/signingLink';
import { meetDeadlines } from '../../meetDeadlines';
import { Signer, tokenIn } from './signing';

interface Table {
  server: TestServer;
  owner: Account;
  document: DocumentDetail;
  recipient: Recipient;
}

function bySender({ owner, document }: Table, action: string, body = {}) {
  return owner.post(`/documents/${document.id}/${action}`, body);
}

/** Derives the link, so that people also try their luck before their turn. */
async function open(table: Table) {
  const { server, document, recipient } = table;
  const recipientId = recipient.id;

  if (recipient.role === 'in_person') {
    const hosted = await bySender(table, 'signing-token', { recipientId });
    return hosted.status === 200
      ? server.api.post('/signing/open', hosted.body)
      : hosted;
  }
  const reassignments = document.events.filter(
    event => event.action === 'reassigned' && event.recipientId === recipientId,
  );
  const link = signingLink(server.services, {
    documentId: document.id,
    recipientId,
    linkVersion: reassignments.length + 1,
  });
  return server.api.post('/signing/open', { token: tokenIn({ link }) });
}

async function inSession(
  table: Table,
  act: (signer: Signer) => Promise<{ status: number }>,
) {
  const opened = await open(table);
  return opened.status === 200
    ? act(new Signer(table.server.url, opened.body))
    : opened;
}

/** All that people and time can do to a request. Any of it may be refused. */
export const MOVES = {
  open,
  send: (table: Table) => bySender(table, 'send'),
  remind: (table: Table) => bySender(table, 'remind'),
  revoke: (table: Table) => bySender(table, 'revoke', { reason: 'Wrong flat' }),
  extend: (table: Table) =>
    bySender(table, 'extend', {
      expiresAt: later(table.server.clock.now(), { days: 6 }),
    }),
  reassign: (table: Table) =>
    bySender(table, 'reassign', {
      recipientId: table.recipient.id,
      name: 'Example Successor',
      email: uniqueEmail(),
      reason: 'Moved out',
    }),
  decline: (table: Table) => inSession(table, signer => signer.decline()),
  finish: (table: Table) =>
    inSession(table, async signer => {
      await signer.consent();
      return signer.finish();
    }),
  async wait({ server }: Table) {
    server.clock.advance({ days: 2 });
    await meetDeadlines(server.services);
    return { status: 200 };
  },
};
