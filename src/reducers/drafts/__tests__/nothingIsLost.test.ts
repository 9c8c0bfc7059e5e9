import fc from 'fast-check';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { createDraft } from '../../../../e2e/app/support/documents';
import { useServer } from '../../../../e2e/app/support/server';
import { keepAsNewDraft } from '../draftEdits';
import { advanceDraft } from '../draftQueue';
import { draftActions } from '../draftsSlice';
import { fetchDraft } from '../fetchDraft';
import { selectUnsyncedCount } from '../selectors';
import { draftPhone } from './support/draftPhone';

const HOUR_MS = 3_600_000;

const server = useServer();

const weighted = weights =>
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  );

const anyStory = fc.array(
  fc.record({
    device: fc.constantFrom(0, 1),
    move: weighted({
      edit: 12,
      sync: 6,
      loseReply: 6,
      editDuringSave: 4,
      reopen: 4,
      restart: 3,
      sendElsewhere: 1,
    }),
  }),
  { minLength: 8, maxLength: 24, size: 'max' },
);
const anyClockError = fc.constantFrom(0, -HOUR_MS, HOUR_MS);

/** Each edit adds a word to the message, so a device's later edit holds it too. */
function movesOn(draftId, account, words) {
  function edit(phone, clockError) {
    const draft = phone.draft(draftId);
    if (draft) {
      const word = `[${draftId.slice(0, 8)}-${words.length}]`;
      const patch = { message: draft.message + word };
      words.push(word);
      phone.dispatch(
        draftActions.draftEdited({
          draftId,
          patch,
          now: Date.now() + clockError,
        }),
      );
    }
  }

  return {
    edit,
    sync: phone => phone.sync(draftId),
    reopen: phone => phone.dispatch(fetchDraft(draftId, 'document')),
    restart: phone => phone.restart(),
    sendElsewhere: () => account.post(`/documents/${draftId}/send`),
    async loseReply(phone) {
      phone.network.loseReplies();
      await phone.sync(draftId);
      phone.network.restore();
    },
    async editDuringSave(phone, clockError) {
      const saving = phone.dispatch(advanceDraft(draftId));
      edit(phone, clockError);
      await saving;
    },
  };
}

async function finishSyncing(phone, draftId) {
  await phone.sync(draftId);
  const draft = phone.draft(draftId);
  if (draft?.problem?.kind === 'sent') {
    await phone.sync(await phone.dispatch(keepAsNewDraft(draft)));
  }
}

it('brings every edit to the server through restarts, lost replies and a second device', async () => {
  const account = await createAccount(server);
  const phones = [
    await draftPhone(server, account, 'first-phone'),
    await draftPhone(server, account, 'second-phone'),
  ];

  const property = fc.asyncProperty(
    anyStory,
    fc.tuple(anyClockError, anyClockError),
    async (story, clockErrors) => {
      const { id } = await createDraft(server, account);
      const words = [];
      const moves = movesOn(id, account, words);
      await Promise.all(phones.map(moves.reopen));

      for (const { device, move } of story) {
        await moves[move](phones[device], clockErrors[device]);
      }
      for (const phone of phones) {
        await finishSyncing(phone, id);
        expect(selectUnsyncedCount(phone.store.getState())).toBe(0);
      }

      const kept = JSON.stringify(
        await server.sql('select message from documents'),
      );
      expect(words.filter(word => !kept.includes(word))).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 40 });
});
