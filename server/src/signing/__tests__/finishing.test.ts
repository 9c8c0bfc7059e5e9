import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';

import { type Account, bodyOf, signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  aField,
  aRecipient,
  eventsIn,
  readDocument,
  sendDocument,
  statesIn,
  untilCompleted,
} from '../../documents/__tests__/support/drafts';
import {
  DRAWN_SIGNATURE,
  invitationToken,
  openSigning,
  readyToSign,
  signAs,
} from '../../documents/__tests__/support/signing';
import { wordsIn } from '../../sealing/__tests__/support/sealed';

const server = useTestServer();
let owner: Account;

beforeAll(async () => {
  server.clock.set('2027-06-01T02:00:00Z');
  owner = await signUp(server);
});

/** A signer with a signature and one more field. A reviewer keeps it open. */
async function signerWith(changes) {
  const tenant = aRecipient();
  const signature = aField(tenant);
  const field = aField(tenant, { y: 0.5, ...changes });
  const recipients = [tenant, aRecipient({ role: 'reviewer' })];
  const { id } = await sendDocument(owner, {
    recipients,
    fields: [signature, field],
  });
  const signer = await readyToSign(server, tenant);

  function finishWith(value?, timeZone?) {
    const given = value === undefined ? [] : [{ fieldId: field.id, value }];
    return signer.finish(
      [...given, { fieldId: signature.id, value: DRAWN_SIGNATURE }],
      timeZone,
    );
  }
  const storedAfter = async (value?, timeZone?) =>
    (await bodyOf(finishWith(value, timeZone))).fields[1].value;
  return { id, signature, field, finishWith, storedAfter };
}

async function sendToTwo(role = 'signer') {
  const recipients = [aRecipient({ role }), aRecipient()];
  const document = await sendDocument(owner, { recipients });
  const token = await invitationToken(server, recipients[0]);
  return {
    ...document,
    token,
    first: await openSigning(server, token),
    other: recipients[1],
  };
}

describe('consent', () => {
  it('comes before Finish', async () => {
    const { first } = await sendToTwo();

    expect(await first.finish()).toMatchObject({
      status: 409,
      body: { code: 'consent_required' },
    });
  });

  it('counts only for the current disclosure', async () => {
    const { first } = await sendToTwo();

    const { body } = await first.post(`${first.path}/consent`, {
      version: '1999-01',
    });

    expect(body.code).toBe('disclosure_changed');
  });

  it('is recorded once, and remembered by the next session', async () => {
    const { id, token, first } = await sendToTwo();

    await Promise.all([first.consent(), first.consent()]);

    expect(await eventsIn(owner, id, 'consented')).toHaveLength(1);
    expect((await openSigning(server, token)).session.consented).toBe(true);
  });
});

describe('values', () => {
  it("take the date from the server's clock, in the signer's time zone", async () => {
    const { storedAfter } = await signerWith({ type: 'date' });

    expect(await storedAfter('1/1/1999', 'America/Los_Angeles')).toBe(
      'May 31, 2027',
    );
  });

  it('have the zone of their date named in the audit trail', async () => {
    const { id, finishWith } = await signerWith({ type: 'date' });
    await bodyOf(finishWith(undefined, 'Asia/Kolkata'));

    const trail = await owner.get(`/documents/${id}/audit`);

    expect(await wordsIn(trail.bytes)).toContain('Time zone Asia/Kolkata');
  });

  it.each(['\u200b', '\u2060 \u00ad', '\u3164'])(
    'cannot be a typed signature that nobody can see (%#)',
    async text => {
      const { finishWith } = await signerWith({ type: 'signature' });

      expect((await finishWith({ kind: 'typed', text })).body.message).toBe(
        'Type your name.',
      );
    },
  );

  it("take a name that is left out from the recipient's", async () => {
    const { storedAfter } = await signerWith({ type: 'name' });

    expect(await storedAfter()).toBe('Example Tenant');
  });

  it('may leave an optional field empty', async () => {
    const { storedAfter } = await signerWith({ type: 'text', required: false });

    expect(await storedAfter(' ')).toBeNull();
  });

  it('may repeat a signature by pointing at its field', async () => {
    const { signature, storedAfter } = await signerWith({ type: 'signature' });

    expect(await storedAfter({ kind: 'same', fieldId: signature.id })).toEqual(
      DRAWN_SIGNATURE,
    );
  });

  it.each([
    ['a required field left out', { type: 'text' }, undefined],
    [
      'an option that is not offered',
      { type: 'dropdown', options: ['Yes'] },
      'No',
    ],
    [
      'a pointer at nothing',
      { type: 'initials' },
      { kind: 'same', fieldId: randomUUID() },
    ],
    ['text that does not fit', { type: 'text' }, 'word '.repeat(300)],
  ])(
    'are refused, with the field named, for %s',
    async (_what, changes, value) => {
      const { id, field, finishWith } = await signerWith(changes);

      const { body } = await finishWith(value);

      expect(body.fieldId).toBe(field.id);
      expect(await statesIn(owner, id)).toEqual(['viewed', 'sent']);
    },
  );

  it("cannot go into another signer's field", async () => {
    const { first, fields } = await sendToTwo();
    await first.consent();

    const { body } = await first.finish(
      fields.map(({ id }) => ({ fieldId: id, value: DRAWN_SIGNATURE })),
    );

    expect(body).toMatchObject({
      code: 'invalid_value',
      fieldId: fields[1].id,
    });
  });

  it('stay as they are when Finish is repeated', async () => {
    const { storedAfter } = await signerWith({ type: 'text' });
    await storedAfter('1450.00');

    expect(await storedAfter('1.00')).toBe('1450.00');
  });
});

describe('a long drawing in 500 fields', () => {
  const drawing = {
    kind: 'drawn',
    strokes: [Array.from({ length: 5000 }, (_, x) => [x, x % 90])],
  };
  let finished;

  beforeAll(async () => {
    const tenant = aRecipient();
    const fields = Array.from({ length: 500 }, () => aField(tenant));
    await sendDocument(owner, {
      recipients: [tenant, aRecipient({ role: 'reviewer' })],
      fields,
    });
    const signer = await readyToSign(server, tenant);
    const same = { kind: 'same', fieldId: fields[0].id };
    finished = await signer.finish(
      fields.map(({ id }, index) => ({
        fieldId: id,
        value: index ? same : drawing,
      })),
    );
  });

  it('is stored once, and whole', async () => {
    const answers = server.services.db
      .selectFrom('answers')
      .where('documentId', '=', finished.body.id);

    expect(await answers.select('signatures').execute()).toEqual([
      { signatures: [drawing] },
    ]);
  });

  it('shows in every field of a reply that stays small', () => {
    expect(
      finished.body.fields.filter(({ value }) => value.kind === 'drawn'),
    ).toHaveLength(500);
    expect(finished.bytes.length).toBeLessThan(3_000_000);
  });
});

describe('a reviewer', () => {
  it('approves with no values, and the document waits for that', async () => {
    const { id, first, other } = await sendToTwo('reviewer');
    await signAs(server, other);
    expect((await readDocument(owner, id)).finalising).toBe(false);

    await first.post(`${first.path}/sign`);

    await untilCompleted(owner, id);
    expect(await statesIn(owner, id)).toEqual(['reviewed', 'signed']);
  });
});

describe('declining', () => {
  it('ends the request, with the reason in the history', async () => {
    const { id, first } = await sendToTwo('reviewer');

    await first.decline('Clause 4 is missing');

    const { status, events } = await readDocument(owner, id);
    expect(status).toBe('declined');
    expect(events.at(-1)).toMatchObject({
      action: 'declined',
      detail: 'Clause 4 is missing',
    });
  });

  it('needs a reason', async () => {
    const { first } = await sendToTwo();

    expect((await first.decline('')).status).toBe(400);
  });

  it("is what the others' links give as their reason", async () => {
    const { first, other } = await sendToTwo();

    await first.decline();

    const token = await invitationToken(server, other);
    expect(
      (await server.api.post('/signing/invitation', { token })).body.code,
    ).toBe('document_declined');
  });

  it('comes too late after Finish', async () => {
    const { first } = await sendToTwo('reviewer');
    await first.finish();

    expect((await first.decline()).status).toBe(409);
  });
});

it('shows someone who has finished how far the document is', async () => {
  const { id, token, first, other } = await sendToTwo('reviewer');
  const stage = async () =>
    (await server.api.post('/signing/invitation', { token })).body.stage;

  await first.finish();
  expect(await stage()).toBe('waiting_for_others');

  await signAs(server, other);
  await untilCompleted(owner, id);
  expect(await stage()).toBe('completed');
});
