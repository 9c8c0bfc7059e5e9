import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';

import { bodyOf } from '../../dev/accounts';
import { listen } from '../../server/src/__tests__/support/live';
import { saveDraft } from '../../server/src/documents/__tests__/support/drafts';
import { inTransaction } from '../../server/src/platform/database/database';
import { invite } from '../../server/src/teams/__tests__/support';
import { accessTable } from './accessTable/accessTable';
import {
  answersOf,
  isRefusal,
  type Row,
  send,
  titleOf,
} from './accessTable/row';
import { CALLERS } from './support/cast';
import { type Scene, setScene, useSceneServer } from './support/scene';
import { watchRoutes } from './support/watchRoutes';

const routes = watchRoutes();
const server = useSceneServer();
let scene: Scene;

beforeAll(async () => {
  scene = await setScene(server);
});

it('has a row in the access table for every route', () => {
  expect(new Set(accessTable.map(({ route }) => route))).toEqual(routes);
});

const stages = new Map();

function sceneFor({ stage }: Row) {
  if (stage && !stages.has(stage)) {
    stages.set(stage, stage(scene));
  }
  return stages.get(stage) ?? scene;
}

/** A hash of each table, apart from the counts of use that a refusal adds to. */
async function storedData() {
  await server.idle();
  const { rows } = await sql`
    select tablename, md5(query_to_xml(
      format('select to_jsonb(t) - ''last_used_at'' as row from %I t order by 1', tablename),
      true, false, '')::text)
    from pg_tables where schemaname = 'public' and tablename <> 'throttles' order by 1
  `.execute(server.services.db);
  return rows;
}

async function answerTo(where: Scene, caller, { route }: Row, request = {}) {
  const { status, bytes } = await send(where, caller, route, request);
  return request.subject && bytes.includes(request.subject) ? 'shown' : status;
}

describe.each(accessTable.map(row => [titleOf(row), row]))(
  '%s',
  (_title, row) => {
    const refused = answersOf(row).filter(({ answer }) => isRefusal(answer));
    const served = answersOf(row).filter(({ answer }) => !isRefusal(answer));

    if (refused.length > 0) {
      it('refuses those who may not, and changes nothing for them', async () => {
        const where = await sceneFor(row);
        const request = await row.request?.(where);
        const before = await storedData();

        const answers = await Promise.all(
          refused.map(async ({ caller }) => ({
            caller,
            answer: await answerTo(where, caller, row, request),
          })),
        );

        expect(answers).toEqual(refused);
        expect(await storedData()).toEqual(before);
      });
    }

    if (served.length > 0) {
      it('serves those who may', async () => {
        const answers = [];
        for (const { caller } of served) {
          const staged = await sceneFor(row);
          const where = (await row.spare?.(staged, caller)) ?? staged;
          const request = await row.request?.(where);
          answers.push({
            caller,
            answer: await answerTo(where, caller, row, request),
          });
        }

        expect(answers).toEqual(served);
      });
    }
  },
);

describe('live events', () => {
  /** The accounts that hear each kind of event because of an action. */
  async function whoHears(action) {
    const sockets = await Promise.all(
      CALLERS.accounts.map(name => listen(server, scene[name].accessToken)),
    );
    await action();

    // Events keep their order, so once this one has come, all others have.
    const { db, live } = server.services;
    const userIds = CALLERS.accounts.map(name => scene[name].user.id);
    await inTransaction(db, async tx => live.emit(tx, userIds, 'end', {}));
    await Promise.all(
      sockets.map(socket => socket.next('end').finally(socket.close)),
    );

    const hearersOf = event =>
      CALLERS.accounts.filter((_name, index) =>
        sockets[index].unread.some(({ name }) => name === event),
      );
    return {
      updated: hearersOf('document:updated'),
      notified: hearersOf('notification:new'),
      team: hearersOf('team:updated'),
    };
  }

  it.each([...CALLERS.keys, ...CALLERS.sessions, ...CALLERS.noLogin])(
    'are closed to %s',
    async caller => {
      await expect(listen(server, scene[caller].accessToken)).rejects.toThrow(
        'unauthorized',
      );
    },
  );

  it('tell only the owner of a draft', async () => {
    const save = () =>
      saveDraft(scene.owner, { recipients: [scene.lease.tenant] });

    expect(await whoHears(save)).toEqual({
      updated: ['owner'],
      notified: [],
      team: [],
    });
  });

  it('tell only those who see a sent document of its changes', async () => {
    const remind = () =>
      bodyOf(scene.owner.post(`/documents/${scene.lease.id}/remind`));

    expect(await whoHears(remind)).toEqual({
      updated: ['owner', 'recipient', 'recipientWithCode', 'teamAdmin'],
      notified: ['recipient', 'recipientWithCode'],
      team: [],
    });
  });

  it('tell only members and confirmed invitees of a change to the team', async () => {
    const inviteBoth = () =>
      Promise.all(
        [scene.stranger, scene.unconfirmed].map(({ email }) =>
          invite(scene.founder, email),
        ),
      );

    expect(await whoHears(inviteBoth)).toEqual({
      updated: [],
      notified: [],
      team: ['owner', 'teamAdmin', 'teammate', 'stranger'],
    });
  });
});
