import { bodyOf } from '../../../dev/accounts';
import type { TestServer } from '../../../server/src/__tests__/support/testServer';
import { useTestServer } from '../../../server/src/__tests__/support/useTestServer';
import { saveDraft } from '../../../server/src/documents/__tests__/support/drafts';
import { repoPath } from '../../../server/src/platform/repoPath';
import { accountFor, type CallerName, gatherPeople } from './cast';
import { sendLease, sendToRecipient } from './leases';

// Never connected to, because nothing happens that a webhook listens for.
const PUBLIC_ADDRESS = '93.184.215.14';

export type Scene = Awaited<ReturnType<typeof setScene>>;

export function useSceneServer() {
  return useTestServer({
    office: false,
    config: {
      // The pages as they are before a build, which is enough to be served.
      webDir: repoPath('web'),
      // Each of these adds a route.
      iosAppId: 'EXAMPLE123.app.paraph.mobile',
      androidCertFingerprints: ['AB:CD'],
    },
    surroundings: { resolveHost: async () => [PUBLIC_ADDRESS] },
  });
}

/** A client for each caller, and a lease in progress for them to ask about. */
export async function setScene(server: TestServer) {
  const people = await gatherPeople(server);
  const { callers, ...lease } = await sendLease(server, people);
  await bodyOf(
    people.founder.delete(`/team/members/${people.removedAdmin.user.id}`),
  );
  const foreign = await sendToRecipient(server, people);

  return {
    server,
    lease,
    foreignLease: foreign,
    draft: await saveDraft(people.owner, { recipients: [lease.tenant] }),
    ...people,
    ...callers,
    ownersKey: await keyOf(server, people.owner),
    strangersKey: await keyOf(server, people.stranger),
    foreignSession: foreign.callers.session,
    nobody: server.api,
  };
}

async function keyOf(server, account) {
  const { key } = await bodyOf(account.post('/api-keys', { name: 'CRM' }));
  return server.as(key);
}

function withLease(scene: Scene, { callers, ...lease }): Scene {
  return { ...scene, ...callers, lease };
}

/** For a request that changes the lease for good. */
export async function withSpareLease(scene: Scene, caller: CallerName) {
  const send = caller === 'guestSession' ? sendLease : sendToRecipient;
  return withLease(scene, await send(scene.server, scene));
}

/** For a request that changes the caller's account for good. */
export async function withSpareAccount(scene: Scene, caller: CallerName) {
  return {
    ...scene,
    [caller]: await accountFor(scene.server, scene.founder, caller),
  };
}

export async function withCompletedLease(scene: Scene) {
  const lease = await sendLease(scene.server, scene);
  await lease.complete();
  return withLease(scene, lease);
}

export async function withRevokedLease(scene: Scene) {
  const lease = await sendLease(scene.server, scene);
  await bodyOf(
    scene.owner.post(`/documents/${lease.id}/revoke`, {
      reason: 'Let to others',
    }),
  );
  return withLease(scene, lease);
}
