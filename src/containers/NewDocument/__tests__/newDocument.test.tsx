import { MAX_FILE_BYTES } from '@paraph/domain/limits';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { tap } from '../../../../e2e/app/support/actions';
import { contractFile } from '../../../../e2e/app/support/documents';
import { launchApp } from '../../../../e2e/app/support/launchApp';
import { useServer } from '../../../../e2e/app/support/server';
import {
  arriveAt,
  moveUp,
  nextTo,
  openDraft,
} from '../../../components/drafts/__tests__/support/sendFlow';

const server = useServer();

const PORTRAIT_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAADwAAABQCAMAAAByFOZhAAAAA1BMVEX///+nxBvIAAAAG0lEQVRYw+3BAQEAAACCIP+vbkhAAQAAAMCPARMQAAEHTBgSAAAAAElFTkSuQmCC',
  'base64',
);
const photo = { name: 'photo.png', bytes: PORTRAIT_PNG };
const unreadablePhoto = { name: 'blur.png', bytes: Buffer.from('blur') };

async function launch() {
  const account = await createAccount(server);
  const app = await launchApp(server, { account });

  return {
    ...app,
    account,
    async pick(button, ...files) {
      app.willPick(...files);
      await tap(button);
    },
    /** The account's only draft, once it has `pageCount` pages on the server. */
    savedDraft: pageCount =>
      waitFor(async () => {
        const { items } = await account.get('/documents');
        expect(items).toMatchObject([{ pageCount }]);
        return account.get(`/documents/${items[0].id}`);
      }),
  };
}

async function openNewDocument() {
  const app = await launch();
  await tap('New document');
  return app;
}

const isUpright = ({ width, height }) => height > width;

it('merges files in the order that the user sets', async () => {
  const app = await openNewDocument();
  await app.pick(
    'Choose a file',
    await contractFile(server, { name: 'Annex.pdf', pages: 1 }),
    await contractFile(server, { name: 'Lease_2027.PDF', pages: 2 }),
  );

  await moveUp('Lease_2027.PDF');
  await nextTo('Recipients');
  await screen.findByText('Saved');

  const { id, title } = await app.savedDraft(3);
  const { text } = await app.account.get(`/documents/${id}/pages/1/text`);
  expect(text).toMatch('Page 1 of 2');
  expect(title).toBe('Lease 2027');
});

it('takes five files, and says that the rest were left out', async () => {
  const app = await openNewDocument();
  const file = await contractFile(server, { pages: 1 });

  await app.pick('Choose a file', ...Array(6).fill(file));

  await screen.findByText('Some files were left out');
  expect(screen.getAllByText('Lease.pdf')).toHaveLength(5);
});

it('turns a photographed page', async () => {
  const app = await openNewDocument();
  await app.pick('Take photos', photo);
  await app.pick('Add page', photo);

  await tap('Page 2');
  await tap('Turn');
  await tap('Done');
  await nextTo('Recipients');

  expect((await app.savedDraft(2)).pages.map(isUpright)).toEqual([true, false]);
});

it('retakes a photographed page', async () => {
  const app = await openNewDocument();
  await app.pick('Choose from gallery', unreadablePhoto, photo);

  await tap('Page 1');
  await app.pick('Retake', photo);
  await nextTo('Recipients');

  expect((await app.savedDraft(2)).title).toMatch(/^Scan /);
});

it('removes a photographed page', async () => {
  const app = await openNewDocument();
  await app.pick('Choose from gallery', unreadablePhoto, photo);

  await tap('Page 1');
  await tap('Remove');
  await nextTo('Recipients');

  expect((await app.savedDraft(1)).pages).toHaveLength(1);
});

it('says why a file could not be converted, and tries it again', async () => {
  const app = await openNewDocument();
  await app.pick('Choose a file', {
    name: 'Lease.pdf',
    bytes: Buffer.alloc(0),
  });
  await screen.findByText('File could not be converted');
  expect(screen.getByText(/empty/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();

  const [{ path }] = await app.device.files.list('picked');
  app.device.files.write(path, new Blob([(await contractFile(server)).bytes]));
  await tap('Try again');

  expect(await screen.findByText('2 pages')).toBeOnTheScreen();
});

it('refuses a file over 25 MB without the server', async () => {
  const app = await openNewDocument();
  await act(app.network.goOffline);

  await app.pick('Choose a file', {
    name: 'Scan.pdf',
    bytes: Buffer.alloc(MAX_FILE_BYTES + 1),
  });

  expect(await screen.findByText(/larger than 25 MB/)).toBeOnTheScreen();
});

it('explains denied camera access, and links to Settings', async () => {
  const app = await openNewDocument();
  app.script.permission = 'denied';

  await tap('Take photos');
  await tap('Open Settings');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(app.script.timesSettingsOpened).toBe(1);
});

it('takes files while camera and photo access are denied', async () => {
  const app = await openNewDocument();
  app.script.permission = 'denied';

  await app.pick('Choose a file', await contractFile(server));

  expect(await screen.findByText('2 pages')).toBeOnTheScreen();
});

it('starts a draft from a file that another app opens in Paraph', async () => {
  const app = await launch();
  const { bytes } = await contractFile(server);

  await act(() => app.script.openFile(new File([bytes], 'Offer.pdf')));

  await arriveAt('New document');
  expect((await app.savedDraft(2)).title).toBe('Offer');
});

it('keeps photos that were taken offline through a kill', async () => {
  const app = await openNewDocument();
  await act(app.network.goOffline);
  await app.pick('Take photos', photo);
  await screen.findByText('1 photo');

  await app.restart();
  await act(app.network.restore);

  expect((await app.savedDraft(1)).status).toBe('draft');
});

it.each([
  ['Keep the fields', [{ type: 'signature' }]],
  ['Delete the fields', []],
])(
  'asks about the fields when the file changes: %s',
  async (answer, fields) => {
    const { app, expectOnServer } = await openDraft(server);

    await tap('Change file');
    await tap('Remove Lease');
    await tap(answer);
    app.willPick(await contractFile(server, { pages: 4 }));
    await tap('Choose a file');

    await expectOnServer({ pageCount: 4, fields });
  },
);

it('keeps no retaken photo that the user then cancels', async () => {
  const { app } = await openDraft(server);
  await tap('Change file');
  app.willPick(photo);
  await tap(/photos|camera/i);
  await tap('Page 1');
  const before = await app.device.files.list('picked');
  app.willPick(photo);
  await tap('Retake');
  await screen.findByRole('button', { name: 'Keep the fields' });

  await tap('Close');

  expect(await app.device.files.list('picked')).toEqual(before);
});
