import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { bodyOf, signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  aDraft,
  aField,
  readDocument,
  saveDraft,
} from '../../documents/__tests__/support/drafts';

const server = useTestServer();
const TENANT = { name: 'Tenant', role: 'signer', order: 1 };
const SIGNATURE = { ...aField(null), roleIndex: 0 };

async function newTemplate() {
  const owner = await signUp(server);
  const { fileId } = await aDraft(owner);
  const id = randomUUID();
  const path = `/templates/${id}`;
  const content = {
    title: 'Lease',
    fileId,
    roles: [TENANT],
    fields: [SIGNATURE],
  };
  const save = (changes = {}, at = path) =>
    owner.put(at, { ...content, ...changes });
  return { owner, id, path, fileId, save };
}

it('reads a template back as it was saved, with its pages', async () => {
  const { owner, path, save } = await newTemplate();

  const saved = await bodyOf(save({ expiresInDays: 14 }));

  expect(saved).toMatchObject({
    roles: [TENANT],
    expiresInDays: 14,
    pageCount: 2,
  });
  expect(await bodyOf(owner.get(path))).toEqual(saved);
});

it('replaces a template that is saved again', async () => {
  const { owner, save } = await newTemplate();
  await save();

  await save({ title: 'Short lease' });

  expect((await bodyOf(owner.get('/templates'))).items).toMatchObject([
    { title: 'Short lease' },
  ]);
});

it('lists templates in pages, the last changed first', async () => {
  const { owner, save } = await newTemplate();
  for (const title of ['First', 'Second', 'Third']) {
    await save({ title }, `/templates/${randomUUID()}`);
  }

  const { nextCursor } = await bodyOf(owner.get('/templates?limit=2'));

  expect(
    await bodyOf(owner.get(`/templates?cursor=${nextCursor}`)),
  ).toMatchObject({
    items: [{ title: 'First' }],
    nextCursor: null,
  });
});

it("keeps none of a person's details, codes or answers", async () => {
  const { owner, path, save } = await newTemplate();

  await bodyOf(
    save({
      roles: [
        { ...TENANT, email: 'private@example.com', accessCode: 'private' },
      ],
      fields: [{ ...SIGNATURE, type: 'text', value: 'private' }],
    }),
  );

  expect(String((await owner.get(path)).bytes)).not.toContain('private');
});

it('leaves a document as it is when its template is deleted', async () => {
  const { owner, id, path, save } = await newTemplate();
  await save();
  const draft = await saveDraft(owner, { templateId: id });

  await bodyOf(owner.delete(path));

  expect((await owner.get(path)).status).toBe(404);
  expect(draft).toMatchObject(await readDocument(owner, draft.id));
});

it.each([
  [{ page: 3 }, 'The signature field on page 3 is past the end of the file.'],
  [
    { roleIndex: 1 },
    'The signature field on page 1 belongs to a role that the template does not have.',
  ],
])('refuses a field with %o', async (fault, message) => {
  const { save } = await newTemplate();

  const { status, body } = await save({ fields: [{ ...SIGNATURE, ...fault }] });

  expect([status, body.message]).toEqual([400, message]);
});

it("refuses somebody else's file", async () => {
  const [mine, theirs] = [await newTemplate(), await newTemplate()];

  expect((await mine.save({ fileId: theirs.fileId })).status).toBe(404);
});

it('lets nobody else read, replace or delete a template', async () => {
  const [{ path, save }, other] = [await newTemplate(), await newTemplate()];
  await save();

  const replies = [
    await other.owner.get(path),
    await other.save({}, path),
    await other.owner.delete(path),
  ];

  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
});
