import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';

import { signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  sendDocument,
  untilCompleted,
} from '../../documents/__tests__/support/drafts';
import { signAs } from '../../documents/__tests__/support/signing';
import { loadDocument } from '../../documents/loadDocument';
import { chainHead } from '../chain';
import { loadEvents } from '../loadEvents';

const server = useTestServer();
let events;
let head;

beforeAll(async () => {
  const owner = await signUp(server);
  const { id, recipients } = await sendDocument(owner, {
    title: 'Bail à loyer 🏠',
  });
  await signAs(server, recipients[0]);
  await untilCompleted(owner, id);

  events = await loadEvents(server.services.db, id);
  head = (await loadDocument(server.services.db, id)).document.auditHead;
});

describe('the chain', () => {
  it('leads from the stored events to the head that the document holds', () => {
    expect(chainHead(events)).toBe(head);
  });

  it.each([
    { actor: 'Someone Else' },
    { actorEmail: 'else@example.com' },
    { action: 'reviewed' },
    { ip: '192.0.2.1' },
    { device: 'Another phone' },
    { detail: 'An afterthought' },
    { at: new Date(0) },
  ])('breaks where an event is given %o', change => {
    expect(chainHead(events.with(3, { ...events[3], ...change }))).not.toBe(
      head,
    );
  });

  it.each([0, 3, -1])('breaks where event %i is removed', index => {
    expect(chainHead(events.toSpliced(index, 1))).not.toBe(head);
  });
});

describe('the database', () => {
  it.each([
    ["update audit_events set actor = 'Someone Else'", 'append-only'],
    ['delete from audit_events', 'append-only'],
    ['truncate audit_events', 'append-only'],
    ['delete from documents', 'Only drafts'],
    ["update documents set status = 'draft'", 'cannot become a draft'],
  ])('refuses "%s"', async (statement, reason) => {
    await expect(
      sql.raw(statement).execute(server.services.db),
    ).rejects.toThrow(reason);
  });
});
