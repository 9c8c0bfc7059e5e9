import { createPhone } from '../../../../../e2e/app/support/phone';
import { beginSession } from '../../../sessionThunks';
import { createAppStore } from '../../../store';
import { advanceDraft, resumeSync } from '../../draftQueue';
import { draftsWritten, keepDraftsStored } from '../../draftStorage';
import { nextStep } from '../../nextStep';
import { selectDraft } from '../../selectors';

/**
 * The app's store without its screens. The test decides when the queue steps.
 * Jest has one AsyncStorage, so a second phone needs a `storageName`.
 */
export async function draftPhone(server, account, storageName) {
  const services = await createPhone(server);
  let running;

  const phone = {
    ...services,
    store: createAppStore(services.device),
    dispatch: action => phone.store.dispatch(action),
    draft: id => selectDraft(phone.store.getState(), id),

    async signIn(as) {
      running?.abort();
      running = new AbortController();
      await phone.dispatch(beginSession(await sessionOf(as)));
      await keepDraftsStored(phone.store, {
        userId: storageName ?? as.user.id,
        signal: running.signal,
        onWriteFailed: error => {
          throw error;
        },
      });
    },

    async restart() {
      await draftsWritten();
      phone.store = createAppStore(services.device);
      await phone.signIn(account);
    },

    /** Steps until the draft is done, or gets no answer. */
    async sync(id) {
      const drafts = () => phone.store.getState().drafts;
      phone.dispatch(resumeSync());
      while (nextStep(drafts(), id) && !drafts().stalls[id]) {
        await phone.dispatch(advanceDraft(id));
      }
      await draftsWritten();
    },
  };

  const sessions = new Map();
  async function sessionOf(as) {
    if (!sessions.has(as)) {
      sessions.set(as, await as.logIn());
    }
    return sessions.get(as);
  }

  await phone.signIn(account);
  return phone;
}
