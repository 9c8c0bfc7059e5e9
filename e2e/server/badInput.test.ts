// Takes each good request of the access table, and spoils one value at a time.
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';

import { bodyOf } from '../../dev/accounts';
import {
  aField,
  aRecipient,
  readDocument,
  sendDocument,
  untilCompleted,
} from '../../server/src/documents/__tests__/support/drafts';
import { readyToSign } from '../../server/src/documents/__tests__/support/signing';
import { accessTable } from './accessTable/accessTable';
import {
  answersOf,
  isRefusal,
  type Row,
  send,
  titleOf,
} from './accessTable/row';
import {
  badValue,
  ODD_TEXTS,
  placesOf,
  withValueAt,
} from './support/badValues';
import { type Scene, setScene, useSceneServer } from './support/scene';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const TRIES_PER_VALUE = Number(process.env.BAD_INPUT_TRIES ?? 4);

const server = useSceneServer();
let scene: Scene;

beforeAll(async () => {
  scene = await setScene(server);
});

// Input that was let in may still break a job, such as a mail or a seal.
afterEach(async () => {
  await server.idle();
  expect(
    server.logLines.splice(0).filter(line => /"(\w+ failed)"/.test(line)),
  ).toEqual([]);
});

function expectClearAnswer({ status, body }, sent: string) {
  expect(status, sent).toBeLessThan(500);
  if (status >= 400 && body) {
    expect(body, sent).toMatchObject({
      code: expect.any(String),
      message: expect.stringMatching(/\w/),
    });
  }
}

/** The stranger sends no document, so no webhook of theirs is ever called. */
function callerFor(row: Row) {
  const served = answersOf(row).filter(({ answer }) => !isRefusal(answer));
  const stranger = served.find(({ caller }) => caller === 'stranger');
  return ((row.route.startsWith('POST') && stranger) || served[0])?.caller;
}

const rows = accessTable.filter(row => !row.stage && callerFor(row));

it.each(rows.map((row, index) => [titleOf(row), row, index]))(
  '%s answers bad input clearly',
  async (_title, row, index) => {
    const caller = callerFor(row);
    async function prepare() {
      const where = (await row.spare?.(scene, caller)) ?? scene;
      return { where, request: (await row.request?.(where)) ?? {} };
    }
    let good = await prepare();
    const places = placesOf(row.route, good.request);
    const values = fc.sample(badValue, {
      seed: SEED * 1000 + index,
      numRuns: places.length * TRIES_PER_VALUE,
      unbiased: true,
    });

    for (const [turn, value] of values.entries()) {
      const place = places[turn % places.length];
      const reply = await send(
        good.where,
        caller,
        row.route,
        withValueAt(good.request, place, value),
      );

      expectClearAnswer(reply, `${place.join('.')} = ${fc.stringify(value)}`);
      if (reply.status === 200 && !row.route.startsWith('GET')) {
        good = await prepare();
      }
    }
  },
);

describe.each(['/files', '/verify'])('a broken upload to %s', path => {
  const TYPE = 'multipart/form-data; boundary=b';
  const part = (disposition, content) =>
    `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
  const file = part('name="file"; filename="a.pdf"', '%PDF-1.7');

  it.each([
    ['has no boundary', 'multipart/form-data', `${file}--b--`],
    ['has another boundary', `${TYPE}x`, `${file}--b--`],
    ['is empty', TYPE, ''],
    ['is cut short in its file', TYPE, file],
    ['is cut short in a header', TYPE, file.slice(0, 30)],
    ['has no file', TYPE, `${part('name="note"', 'Hello')}--b--`],
    [
      'has a part named __proto__',
      TYPE,
      `${part('name="__proto__"; filename="a.pdf"', '%PDF')}--b--`,
    ],
    [
      'has 2,000 parts',
      TYPE,
      `${part('name="note"', 'Hello').repeat(2000)}${file}--b--`,
    ],
  ])('is refused if it %s', async (_fault, type, body) => {
    const response = await fetch(server.url + path, {
      method: 'POST',
      headers: {
        'content-type': type,
        authorization: `Bearer ${scene.owner.accessToken}`,
      },
      body,
    });

    expect(response.status).toBeOneOf([400, 413]);
  });
});

it('seals a document whose title, names and reason are odd text', async () => {
  const { owner } = scene;
  const text = ODD_TEXTS.map(odd => odd.slice(0, 14)).join('');
  const first = aRecipient({ name: text });
  const second = aRecipient({ name: text });
  const { id } = await sendDocument(owner, {
    title: text,
    message: text,
    recipients: [first],
  });
  await bodyOf(
    owner.post(`/documents/${id}/reassign`, {
      ...second,
      recipientId: first.id,
      reason: ODD_TEXTS.join(''),
    }),
  );

  await bodyOf((await readyToSign(server, second)).finish());

  expect((await untilCompleted(owner, id)).status).toBe('completed');
});

it.each([
  ...ODD_TEXTS.map(text => ['text', text]),
  ...ODD_TEXTS.map(text => ['initials', { kind: 'typed', text }]),
  ...[
    [[0, 0]],
    [
      [1, 1],
      [1, 1],
    ],
    [
      [0, 0],
      [1e-320, 0],
    ],
    [
      [-1e6, 0],
      [1e6, 1e-9],
    ],
  ].map(stroke => ['initials', { kind: 'drawn', strokes: [stroke] }]),
])('either refuses or seals odd %s, number %#', async (type, value) => {
  const tenant = aRecipient();
  const fieldId = randomUUID();
  const { id } = await sendDocument(scene.owner, {
    recipients: [tenant],
    fields: [
      aField(tenant),
      aField(tenant, { id: fieldId, type, required: false }),
    ],
  });
  const signer = await readyToSign(server, tenant);
  const [signature] = await signer.sampleValues();

  const reply = await signer.finish([signature, { fieldId, value }]);

  expectClearAnswer(reply, fc.stringify(value));
  await server.idle();
  expect((await readDocument(scene.owner, id)).status).toBe(
    reply.status === 200 ? 'completed' : 'in_progress',
  );
});
