import fc from 'fast-check';
import { expect, it } from 'vitest';

import { signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import { chainHead } from '../../audit/chain';
import { loadEvents } from '../../audit/loadEvents';
import { aRecipient, readDocument, saveDraft } from './support/drafts';
import { MOVES } from './support/moves';

const server = useTestServer();

// Stated again here, so that a slip in the rules cannot vouch for itself.
const STATUS_CHANGES = {
  sent: ['draft', 'in_progress'],
  completed: ['in_progress', 'completed'],
  declined: ['in_progress', 'declined'],
  revoked: ['in_progress', 'revoked'],
  expired: ['in_progress', 'expired'],
};
const STATE_CHANGES = {
  invited: [['pending'], 'sent'],
  viewed: [['sent'], 'viewed'],
  signed: [['viewed'], 'signed'],
  reviewed: [['viewed'], 'reviewed'],
  declined: [['viewed'], 'declined'],
  reassigned: [['pending', 'sent', 'viewed'], 'pending'],
};

/** Rebuilds a document from its trail alone, and checks each step on the way. */
function replay({ events, recipients, enforceOrder }) {
  let status = 'draft';
  const people = recipients.map(({ id, order }) => ({
    id,
    order,
    state: 'pending',
  }));
  const unfinished = () =>
    people.filter(({ state }) => state !== 'signed' && state !== 'reviewed');

  for (const { action, recipientId } of events.slice(1)) {
    const [from, to] = STATUS_CHANGES[action] ?? ['in_progress', 'in_progress'];
    expect(status, `the status before "${action}"`).toBe(from);
    expect(
      unfinished().length === 0,
      `all have finished before "${action}"`,
    ).toBe(action === 'completed');
    status = to;

    const person = people.find(({ id }) => id === recipientId);
    if (action === 'invited' && enforceOrder) {
      expect(
        unfinished().filter(({ order }) => order < person.order),
        'passed over',
      ).toEqual([]);
    }
    if (action in STATE_CHANGES) {
      const [states, next] = STATE_CHANGES[action];
      expect(states, `the state before "${action}"`).toContain(person.state);
      person.state = next;
    }
  }
  return { status, recipients: people };
}

function expectNobodyLeftWaiting({ status, recipients, enforceOrder }) {
  const awaited = recipients.filter(
    ({ state }) => state === 'sent' || state === 'viewed',
  );
  const leftWaiting = recipients.filter(
    ({ state, order }) =>
      state === 'pending' &&
      !(enforceOrder && awaited.some(other => other.order < order)),
  );
  expect(status === 'in_progress' ? leftWaiting : []).toEqual([]);
}

function expectEventsForOtherChanges(before, after) {
  const added = after.events
    .slice(before.events.length)
    .map(({ action }) => action);
  const emailsOf = ({ recipients }) =>
    recipients.map(({ email }) => email).join();

  expect(after.events.slice(0, before.events.length)).toEqual(before.events);
  expect(after.expiresAt !== before.expiresAt).toBe(
    added.includes('sent') || added.includes('extended'),
  );
  expect(emailsOf(after) !== emailsOf(before)).toBe(
    added.includes('reassigned'),
  );
}

const setUps = fc.record({
  enforceOrder: fc.constantFrom(true, true, false),
  people: fc.array(
    fc.record({
      role: fc.constantFrom('signer', 'reviewer', 'in_person'),
      order: fc.integer({ min: 1, max: 3 }),
    }),
    { minLength: 1, maxLength: 4 },
  ),
});

// Moves that end a request are rare, so that most games get somewhere first.
const WEIGHTS = {
  finish: 14,
  send: 6,
  open: 2,
  reassign: 3,
  remind: 2,
  extend: 1,
  wait: 4,
  decline: 2,
  revoke: 1,
};

const games = fc.array(
  fc.record({
    move: fc.oneof(
      ...Object.entries(WEIGHTS).map(([move, weight]) => ({
        arbitrary: fc.constant(move),
        weight,
      })),
    ),
    who: fc.nat(11),
  }),
  { minLength: 16, maxLength: 24 },
);

it(
  'keeps to the statuses, the order and the trail through random actions',
  { timeout: 300_000 },
  async () => {
    const owner = await signUp(server);
    const endings = new Set();

    const holds = fc.asyncProperty(
      setUps,
      games,
      async ({ enforceOrder, people }, game) => {
        const recipients = people.map(person => aRecipient(person));
        const settings = {
          enforceOrder,
          expiresInDays: 5,
          alertDaysBefore: 1,
          reminderEveryDays: 1,
        };
        let document = await saveDraft(owner, { recipients, ...settings });

        for (const { move, who } of game) {
          const before = document;
          const recipient = before.recipients[who % recipients.length];
          const { status } = await MOVES[move]({
            server,
            owner,
            document,
            recipient,
          });
          document = await readDocument(owner, before.id);

          expect(status).toBeLessThan(500);
          expect(document).toMatchObject(replay(document));
          expectNobodyLeftWaiting(document);
          expectEventsForOtherChanges(before, document);
        }

        const events = await loadEvents(server.services.db, document.id);
        expect(chainHead(events)).toBe(events.at(-1).hash);
        endings.add(document.finalising ? 'completed' : document.status);
      },
    );
    await fc.assert(holds, { seed: 2027, numRuns: 25, endOnFailure: true });

    expect([...endings]).toEqual(
      expect.arrayContaining(['completed', 'declined', 'revoked', 'expired']),
    );
  },
);
