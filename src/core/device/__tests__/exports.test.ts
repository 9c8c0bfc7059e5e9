import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import Share from 'react-native-share';

import { deviceExports } from '../exports';
import { absolutePath, clearScratch } from '../files';
import { phoneDisk } from './support/blobUtil';
import { dialogError, documentPicker } from './support/documentPicker';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./support/blobUtil').blobUtil,
);
jest.mock(
  '@react-native-documents/picker',
  () => jest.requireActual('./support/documentPicker').documentPicker,
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
// The user closes the sheet, which the library by default reports as an error.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  }),
}));

const SEALED = 'cache/account/sealed.pdf';
const NAME = 'Flat #2, 100% signé.pdf';

const lastShared = () => fileURLToPath(Share.open.mock.lastCall[0].url);

beforeEach(() => phoneDisk.write(absolutePath(SEALED), 'sealed'));

describe('sharing', () => {
  it('hands over the file under the given name', async () => {
    await deviceExports.sharePdf(SEALED, NAME);

    expect(basename(lastShared())).toBe(NAME);
  });

  it('never swaps a file that another app may still be reading', async () => {
    await deviceExports.sharePdf(SEALED, NAME);
    const first = lastShared();
    phoneDisk.write(absolutePath(SEALED), 'another of the same title');

    await deviceExports.sharePdf(SEALED, NAME);

    expect(readFileSync(first, 'utf8')).toBe('sealed');
  });

  it('leaves no copy after the next launch', async () => {
    await deviceExports.sharePdf(SEALED, NAME);

    await clearScratch();

    expect(phoneDisk.everyFile()).toEqual([`Caches/${SEALED}`]);
  });
});

describe('saving', () => {
  const { saveDocuments } = documentPicker;

  it('says that the file was saved', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://saved', error: null }]);

    expect(await deviceExports.savePdf(SEALED, NAME)).toBe('saved');
  });

  it('says that the user cancelled', async () => {
    saveDocuments.mockRejectedValue(dialogError('OPERATION_CANCELED'));

    expect(await deviceExports.savePdf(SEALED, NAME)).toBe('cancelled');
  });

  it('fails on an error that comes inside the result', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No data was copied' }]);

    await expect(deviceExports.savePdf(SEALED, NAME)).rejects.toThrow(
      'No data was copied',
    );
  });
});
