import { later } from '@paraph/domain/rules/time';
import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { type Account, bodyOf, signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import { readDocument } from './support/drafts';

const server = useTestServer();
const PHONE = randomUUID();
const TABLET = randomUUID();
let owner: Account;
let id: string;

beforeAll(async () => {
  owner = await signUp(server);
});

beforeEach(() => {
  id = randomUUID();
});

const minute = minutes =>
  later('2020-01-01T10:00:00Z', { minutes }).toISOString();

function save(title, updatedAt, baseUpdatedAt?, deviceId?) {
  const empty = { fileId: null, recipients: [], fields: [] };
  return bodyOf(
    owner.put(`/documents/${id}`, {
      ...empty,
      title,
      updatedAt,
      baseUpdatedAt,
      deviceId,
    }),
  );
}

async function titleOfCopy({ conflictCopyId }) {
  return (await readDocument(owner, conflictCopyId)).title;
}

describe('saves that name no base', () => {
  it('let the later edit win, whichever arrives last', async () => {
    await save('Later', minute(2));

    expect(await save('Earlier', minute(1))).toMatchObject({
      title: 'Later',
      conflictCopyId: null,
    });
  });

  it('apply in turn where they carry the same time', async () => {
    await save('First', minute(1));
    await save('Second', minute(1));

    expect((await save('Third', minute(1))).title).toBe('Third');
  });

  it('count a time in the future as now', async () => {
    await save('From a fast clock', '2099-01-01T00:00:00Z');
    server.clock.advance({ seconds: 1 });

    const { title } = await save(
      'Really later',
      server.clock.now().toISOString(),
    );

    expect(title).toBe('Really later');
  });
});

describe('one device', () => {
  it('makes one draft of a first save that arrives several times at once', async () => {
    const replies = await Promise.all(
      [1, 2, 3].map(() => save('Lease', minute(0), null, PHONE)),
    );

    expect(replies.map(reply => reply.events.length)).toEqual([1, 1, 1]);
  });

  it('changes nothing by repeating a save', async () => {
    await save('Lease', minute(0), null, PHONE);
    const first = await save('Edited', minute(1), minute(0), PHONE);

    expect(await save('Edited', minute(1), minute(0), PHONE)).toEqual(first);
  });

  it('is not in conflict with itself after a lost reply', async () => {
    await save('Lease', minute(0), null, PHONE);
    await save('Reply lost', minute(1), minute(0), PHONE);

    expect(await save('Edited on', minute(2), minute(0), PHONE)).toMatchObject({
      title: 'Edited on',
      conflictCopyId: null,
    });
  });

  it('is not set back by its own older save arriving late', async () => {
    await save('Lease', minute(0), null, PHONE);
    await save('Newer', minute(2), minute(0), PHONE);

    expect(await save('Delayed', minute(1), minute(0), PHONE)).toMatchObject({
      title: 'Newer',
      conflictCopyId: null,
    });
  });

  it('gets a newer version for each edit, even with a slow clock', async () => {
    await save('Lease', minute(5), null, TABLET);

    const saved = await save('Edited', minute(1), minute(5), PHONE);

    expect(saved.title).toBe('Edited');
    expect(saved.updatedAt > minute(5)).toBe(true);
  });
});

describe('two devices that edited apart', () => {
  beforeEach(async () => {
    await save('Lease', minute(0), null, PHONE);
    await save('From the tablet', minute(2), minute(0), TABLET);
  });

  it('keep the stored edit as a copy where the new one is later', async () => {
    const saved = await save('From the phone', minute(3), minute(0), PHONE);

    expect(saved.title).toBe('From the phone');
    expect(await titleOfCopy(saved)).toBe('From the tablet (conflicting copy)');
  });

  it.each([1, 2])(
    'keep the new edit as a copy where it is no later (minute %i)',
    async at => {
      const saved = await save('From the phone', minute(at), minute(0), PHONE);

      expect(saved.title).toBe('From the tablet');
      expect(await titleOfCopy(saved)).toBe(
        'From the phone (conflicting copy)',
      );
    },
  );

  it('are found out by the base alone, where a caller names no device', async () => {
    const saved = await save('From a script', minute(3), minute(0));

    expect(await titleOfCopy(saved)).toContain('From the tablet');
  });

  it('get the same copy again when the losing save is repeated', async () => {
    const first = await save('From the phone', minute(1), minute(0), PHONE);

    const again = await save('From the phone', minute(1), minute(0), PHONE);

    expect(again.conflictCopyId).toBe(first.conflictCopyId);
  });

  it('need no copy where they came to the same result', async () => {
    const saved = await save('From the tablet', minute(3), minute(0), PHONE);

    expect(saved.conflictCopyId).toBeNull();
  });
});
