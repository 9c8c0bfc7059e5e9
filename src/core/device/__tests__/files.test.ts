import { fileURLToPath } from 'node:url';

import { absolutePath, files } from '../files';
import { phoneDisk } from './support/blobUtil';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./support/blobUtil').blobUtil,
);

it('keeps picked files out of the folder that the system may empty', () => {
  expect(absolutePath('picked/lease.pdf')).toContain('/Documents/picked/');
  expect(absolutePath('cache/page.pdf')).toContain('/Caches/cache/');
});

it('lists files by relative path, with sizes that can be added up', async () => {
  phoneDisk.write(absolutePath('cache/account/page.pdf'), 'page');
  phoneDisk.write(absolutePath('cache/account/inner/other.pdf'), '');

  expect(await files.list('cache/account')).toEqual([
    { path: 'cache/account/page.pdf', size: 4, modifiedAt: expect.any(Number) },
  ]);
});

it('lists nothing in a folder that does not exist', async () => {
  expect(await files.list('cache/nobody')).toEqual([]);
});

it('removes the whole cache and leaves picked files', async () => {
  phoneDisk.write(absolutePath('cache/account/page.pdf'), 'page');
  phoneDisk.write(absolutePath('picked/lease.pdf'), 'lease');

  await files.remove('cache');

  expect(phoneDisk.everyFile()).toEqual(['Documents/picked/lease.pdf']);
});

it('takes a missing file as already removed', async () => {
  await expect(files.remove('picked/gone.pdf')).resolves.toBeUndefined();
});

it('gives an address that survives any file name', () => {
  const path = 'cache/Flat #2, 100% signé?.pdf';

  expect(fileURLToPath(files.uriOf(path))).toBe(absolutePath(path));
});
