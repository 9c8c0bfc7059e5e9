import { createAccount } from '../../../../e2e/app/support/accounts';
import {
  contractFile,
  createDraft,
} from '../../../../e2e/app/support/documents';
import { useServer } from '../../../../e2e/app/support/server';
import { accountStorage } from '../../../core/storage/accountStorage';
import { endSession, signOut } from '../../sessionThunks';
import { keepCodes } from '../accessCodes';
import {
  deleteDraft,
  editDraft,
  keepAsNewDraft,
  startDraft,
} from '../draftEdits';
import { draftSettled, runDraftQueue } from '../draftQueue';
import { draftActions } from '../draftsSlice';
import { draftsWritten } from '../draftStorage';
import { fetchDraft } from '../fetchDraft';
import { copyContent } from '../newDrafts';
import { selectUnsyncedCount } from '../selectors';
import { sendDraft } from '../sendDraft';
import { fileSource } from '../sources';
import { fileFailure } from '../syncState';
import { draftPhone } from './support/draftPhone';

const server = useServer();
let account;
let phone;
let queue;

beforeEach(async () => {
  account = await createAccount(server);
  phone = await draftPhone(server, account);
  queue = new AbortController();
});
afterEach(() => queue.abort());

const onServer = id => account.get(`/documents/${id}`);

async function pickSources(...pageCounts) {
  const files = await Promise.all(
    pageCounts.map(pages => contractFile(server, { pages })),
  );
  phone.willPick(...files);
  return (await phone.device.pickers.pickFiles()).map(fileSource);
}

async function startFromFiles(...pageCounts) {
  const sources = await pickSources(...pageCounts);
  return phone.dispatch(startDraft('document', { title: 'Lease', sources }));
}

async function openDraft(details) {
  const { id } = await createDraft(server, account, details);
  await phone.dispatch(fetchDraft(id, 'document'));
  return id;
}

async function editElsewhere(id, patch) {
  const other = await draftPhone(server, account, 'other-phone');
  await other.dispatch(fetchDraft(id, 'document'));
  other.dispatch(editDraft(id, patch));
  await other.sync(id);
}

describe('files', () => {
  it('uploads and merges the files of a draft that was born offline', async () => {
    phone.network.goOffline();
    const id = await startFromFiles(2, 3);
    await phone.sync(id);
    await phone.restart();

    phone.network.restore();
    await phone.sync(id);

    expect(await onServer(id)).toMatchObject({ title: 'Lease', pageCount: 5 });
  });

  it('keeps a picked file while the server has not confirmed it', async () => {
    const id = await startFromFiles(2);

    phone.network.loseReplies();
    await phone.sync(id);

    expect(await phone.device.files.list('picked')).toHaveLength(1);
  });

  it('removes a picked file once it is safe on the server', async () => {
    await phone.sync(await startFromFiles(2));

    expect(await phone.device.files.list('picked')).toEqual([]);
  });

  it('says so when a picked file has gone from the phone', async () => {
    const id = await startFromFiles(2);
    await phone.device.files.remove('picked');

    await phone.sync(id);

    expect(fileFailure(phone.draft(id))).toMatch('no longer on the phone');
  });

  it('moves a field to the last page when a shorter file replaces its own', async () => {
    const id = await openDraft({ pages: 3 });
    const fields = phone.draft(id).fields.map(field => ({ ...field, page: 3 }));

    phone.dispatch(editDraft(id, { fields, sources: await pickSources(2) }));
    await phone.sync(id);

    expect((await onServer(id)).fields).toMatchObject([{ page: 2 }]);
  });
});

describe('refusals and conflicts', () => {
  it('syncs the other drafts while one is refused', async () => {
    const [refused, fine] = [await openDraft(), await openDraft()];
    phone.dispatch(editDraft(refused, { expiresInDays: 999 }));
    phone.dispatch(editDraft(fine, { title: 'Renewal' }));

    runDraftQueue(phone.store, queue.signal);
    await draftSettled(phone.store, refused);
    await draftSettled(phone.store, fine);

    expect(phone.draft(refused).problem.message).toMatch('1 to 180 days');
    expect((await onServer(fine)).title).toBe('Renewal');
  });

  it('shows the later edit and points to the copy of the earlier', async () => {
    const id = await openDraft();
    phone.dispatch(editDraft(id, { message: 'Earlier' }));
    await editElsewhere(id, { message: 'Later' });

    await phone.sync(id);

    const { message, conflictCopyId } = phone.draft(id);
    expect(message).toBe('Later');
    expect((await onServer(conflictCopyId)).message).toBe('Earlier');
  });

  it('keeps both versions of a template that two devices edited', async () => {
    const content = copyContent(phone.draft(await openDraft()));
    const id = phone.dispatch(startDraft('template', content));
    await phone.sync(id);
    const template = await account.get(`/templates/${id}`);
    await account.put(`/templates/${id}`, { ...template, title: 'There' });

    phone.dispatch(editDraft(id, { title: 'Here' }));
    await phone.sync(id);
    await phone.sync(phone.draft(id).conflictCopyId);

    const { items } = await account.get('/templates');
    expect(items.map(({ title }) => title).sort()).toEqual([
      'Here',
      'There (conflicting copy)',
    ]);
  });

  it('leaves text as it was typed when the clock runs ahead', async () => {
    const draftId = await openDraft();
    const now = Date.now() + 60_000;
    phone.dispatch(
      draftActions.draftEdited({ draftId, patch: { title: 'Flat ' }, now }),
    );

    await phone.sync(draftId);

    expect(phone.draft(draftId)).toMatchObject({
      title: 'Flat ',
      hasUnsavedEdits: false,
    });
  });

  it.each([
    ['sent', id => account.post(`/documents/${id}/send`)],
    ['deleted', id => account.delete(`/documents/${id}`)],
  ])('rescues edits that meet a %s document', async (kind, close) => {
    const id = await openDraft();
    phone.dispatch(editDraft(id, { message: 'Too late' }));
    await close(id);
    await phone.sync(id);
    expect(phone.draft(id).problem.kind).toBe(kind);

    const newId = await phone.dispatch(keepAsNewDraft(phone.draft(id)));
    await phone.sync(newId);

    expect(await onServer(newId)).toMatchObject({
      status: 'draft',
      message: 'Too late',
      pageCount: 2,
    });
  });

  it('carries a deletion made offline through a restart', async () => {
    const { id } = await createDraft(server, account);
    phone.dispatch(deleteDraft(id));
    await phone.restart();

    await phone.sync(id);

    await expect(onServer(id)).rejects.toThrow('404');
  });
});

describe('Send', () => {
  beforeEach(() => runDraftQueue(phone.store, queue.signal));

  it('waits for the last edit', async () => {
    const id = await openDraft();
    phone.dispatch(editDraft(id, { title: 'Last word' }));

    await sendDraft(phone.store, phone.draft(id));

    expect(await onServer(id)).toMatchObject({
      status: 'in_progress',
      title: 'Last word',
    });
  });

  it('does not send a version that the user has not seen', async () => {
    const id = await openDraft();
    await editElsewhere(id, { title: 'Unseen' });

    await expect(sendDraft(phone.store, phone.draft(id))).rejects.toThrow(
      'changed on another device',
    );
    expect((await onServer(id)).status).toBe('draft');
  });
});

describe('access codes', () => {
  const inKeychain = () => [...phone.keychain.values()].join();

  async function draftWithCode(code) {
    const id = await openDraft();
    const [signer] = phone.draft(id).recipients;
    await phone.dispatch(keepCodes(id, { [signer.id]: code }));
    const guarded = { ...signer, authType: 'access_code', hasAccessCode: true };
    phone.dispatch(editDraft(id, { recipients: [guarded] }));
    await phone.restart();
    return id;
  }

  it('wait in the keychain, not in AsyncStorage', async () => {
    await draftWithCode('open-sesame');

    const stored = JSON.stringify(
      await accountStorage(account.user.id).readAll(''),
    );
    expect(stored).toMatch('access_code');
    expect(stored).not.toMatch('open-sesame');
    expect(inKeychain()).toMatch('open-sesame');
  });

  it('leave the phone once the server has them', async () => {
    const id = await draftWithCode('open-sesame');

    await phone.sync(id);

    expect((await onServer(id)).recipients[0].hasAccessCode).toBe(true);
    expect(inKeychain()).not.toMatch('open-sesame');
  });
});

describe('accounts', () => {
  it('keeps unsynced drafts through a lapsed sign-in', async () => {
    const id = await startFromFiles(2);

    await phone.dispatch(endSession({ lapsed: true }));
    await phone.signIn(account);

    expect(phone.draft(id).title).toBe('Lease');
    expect(await phone.device.files.list('picked')).toHaveLength(1);
  });

  it('shows another account none of them', async () => {
    await startFromFiles(2);

    await phone.dispatch(endSession({ lapsed: true }));
    await phone.signIn(await createAccount(server));

    expect(selectUnsyncedCount(phone.store.getState())).toBe(0);
  });

  it('leaves no draft or picked file after a sign-out', async () => {
    await startFromFiles(2);

    await phone.dispatch(signOut());
    await draftsWritten();

    expect(await accountStorage(account.user.id).readAll('')).toEqual([]);
    expect(await phone.device.files.list('picked')).toEqual([]);
  });
});
