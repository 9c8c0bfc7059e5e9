import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { absolutePath } from '../files';
import { pickers } from '../pickers';
import { phoneDisk, phoneFolder } from './support/blobUtil';
import { dialogError, documentPicker } from './support/documentPicker';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./support/blobUtil').blobUtil,
);
jest.mock(
  '@react-native-documents/picker',
  () => jest.requireActual('./support/documentPicker').documentPicker,
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

function temporaryCopy(name, content = 'bytes') {
  const path = `${phoneFolder}/tmp/${name}`;
  phoneDisk.write(path, content);
  return { uri: pathToFileURL(path).href, name };
}

describe('picking files', () => {
  it("moves iOS's temporary copy into picked/", async () => {
    const name = 'Bail signé #2 100%.pdf';
    documentPicker.pick.mockResolvedValue([temporaryCopy(name, 'lease')]);

    const [file] = await pickers.pickFiles();

    expect(file).toEqual({
      name,
      size: 5,
      path: expect.stringMatching(/^picked\/[\w-]+\.pdf$/),
    });
    expect(phoneDisk.everyFile()).toEqual([`Documents/${file.path}`]);
  });

  it("copies an Android document, and leaves the user's original", async () => {
    phoneDisk.write(`${phoneFolder}/drive/17`, 'lease');
    documentPicker.pick.mockResolvedValue([
      { uri: 'content://drive/17', name: 'Lease' },
    ]);

    const [file] = await pickers.pickFiles();

    expect(readFileSync(absolutePath(file.path), 'utf8')).toBe('lease');
    expect(phoneDisk.everyFile()).toContain('drive/17');
  });

  it('makes up a name where the system has none', async () => {
    documentPicker.pick.mockResolvedValue([
      { ...temporaryCopy('a'), name: null },
    ]);

    expect(await pickers.pickFiles()).toMatchObject([{ name: 'Untitled' }]);
  });

  it('gives no files when the user cancels', async () => {
    documentPicker.pick.mockRejectedValue(dialogError('OPERATION_CANCELED'));

    expect(await pickers.pickFiles()).toEqual([]);
  });

  it('does not take a failure for a cancel', async () => {
    documentPicker.pick.mockRejectedValue(dialogError('NULL_PRESENTER'));

    await expect(pickers.pickFiles()).rejects.toThrow('NULL_PRESENTER');
  });

  it('keeps none if one cannot be read', async () => {
    documentPicker.pick.mockResolvedValue([
      temporaryCopy('Lease.pdf'),
      { uri: 'content://drive/not-downloaded', name: 'Rules.pdf' },
    ]);

    await expect(pickers.pickFiles()).rejects.toBeDefined();
    expect(phoneDisk.everyFile()).toEqual([]);
  });
});

describe('photos', () => {
  it('keep the order in which they were chosen', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [
        { ...temporaryCopy('z.jpg', 'first'), type: 'image/jpg' },
        { ...temporaryCopy('a.png', 'second'), type: 'image/png' },
      ],
    });

    expect(await pickers.pickPhotos()).toMatchObject([
      { name: 'Photo.jpg', size: 5 },
      { name: 'Photo.png', size: 6 },
    ]);
  });

  it('are none when the user cancels', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });

    expect(await pickers.takePhoto()).toEqual([]);
  });

  it('fail when there is no camera', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(pickers.takePhoto()).rejects.toThrow('camera_unavailable');
  });
});
