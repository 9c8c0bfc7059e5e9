import type { SavedSignature } from '@paraph/domain/schemas/signatures';
import { expect, it } from 'vitest';

import { bodyOf, signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import { DRAWN_SIGNATURE } from '../../documents/__tests__/support/signing';

const server = useTestServer();

async function newOwner() {
  const owner = await signUp(server);
  const list = async (): Promise<SavedSignature[]> =>
    (await bodyOf(owner.get('/saved-signatures'))).items;
  const post = (text: string, kind = 'signature') =>
    owner.post('/saved-signatures', {
      kind,
      signature: { kind: 'typed', text },
    });
  return {
    owner,
    list,
    post,
    save: async (text: string, kind?: string) =>
      (await bodyOf(post(text, kind))).id,
    defaults: async () =>
      (await list()).filter(({ isDefault }) => isDefault).map(({ id }) => id),
  };
}

it('gives a drawing back stroke for stroke', async () => {
  const { owner, list } = await newOwner();

  await owner.post('/saved-signatures', {
    kind: 'signature',
    signature: DRAWN_SIGNATURE,
  });

  expect(await list()).toMatchObject([
    { kind: 'signature', signature: DRAWN_SIGNATURE },
  ]);
});

it('makes the first of each kind its default', async () => {
  const { save, defaults } = await newOwner();

  const signature = await save('First');
  await save('Second');
  const initials = await save('ET', 'initials');

  expect(await defaults()).toEqual([initials, signature]);
});

it('moves the default to the one that is chosen', async () => {
  const { owner, save, defaults } = await newOwner();
  await save('First');
  const second = await save('Second');

  await owner.post(`/saved-signatures/${second}/default`);

  expect(await defaults()).toEqual([second]);
});

it('passes the default to the newest when it is deleted', async () => {
  const { owner, save, defaults } = await newOwner();
  const [first, , third] = [
    await save('First'),
    await save('Second'),
    await save('Third'),
  ];

  await owner.delete(`/saved-signatures/${first}`);

  expect(await defaults()).toEqual([third]);
});

it('stores the same signature once', async () => {
  const { save } = await newOwner();

  expect(await save('Same')).toBe(await save('Same'));
});

it('stops at twenty, also when asked for all at once', async () => {
  const { post, list } = await newOwner();

  const replies = await Promise.all(
    Array.from({ length: 22 }, (_, index) => post(`Name ${index}`)),
  );

  expect(
    replies.filter(({ body }) => body.code === 'too_many_signatures'),
  ).toHaveLength(2);
  expect(await list()).toHaveLength(20);
});

it('lets nobody else see, choose or delete one', async () => {
  const path = `/saved-signatures/${await (await newOwner()).save('Mine')}`;
  const other = await newOwner();

  const replies = [
    await other.owner.post(`${path}/default`),
    await other.owner.delete(path),
  ];

  expect(replies.map(({ status }) => status)).toEqual([404, 404]);
  expect(await other.list()).toEqual([]);
});
