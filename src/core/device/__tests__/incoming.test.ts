import { pathToFileURL } from 'node:url';
import { Linking, Platform } from 'react-native';

import { incoming, watchIncoming } from '../incoming';
import { phoneDisk, phoneFolder } from './support/blobUtil';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./support/blobUtil').blobUtil,
);

function launch(os, url = null) {
  jest.replaceProperty(Platform, 'OS', os);
  Linking.getInitialURL.mockResolvedValue(url);
  watchIncoming();
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return { open: later => listener({ url: later }) };
}

async function nextArrival() {
  const stops = [];
  const arrival = await new Promise(resolve =>
    stops.push(
      incoming.onLink(link => resolve({ link })),
      incoming.onFile(
        file => resolve({ file }),
        () => resolve('unreadable'),
      ),
    ),
  );
  stops.forEach(stop => stop());
  return arrival;
}

it('gives the link that launched the app', async () => {
  launch('ios', 'paraph://open/team');

  expect(await nextArrival()).toEqual({ link: 'paraph://open/team' });
});

it('holds a later link until someone listens', async () => {
  launch('android').open('https://sign.example.com/sign/abc');

  expect(await nextArrival()).toEqual({
    link: 'https://sign.example.com/sign/abc',
  });
});

it('names a file from iOS by its address', async () => {
  const path = `${phoneFolder}/Inbox/Bail signé #2.pdf`;
  phoneDisk.write(path, 'lease');

  launch('ios', pathToFileURL(path).href);

  expect(await nextArrival()).toMatchObject({
    file: { name: 'Bail signé #2.pdf', size: 5 },
  });
});

it('names a file from Android by what follows the #', async () => {
  phoneDisk.write(`${phoneFolder}/mail/17`, 'lease');

  launch('android').open('content://mail/17#Bail%20sign%C3%A9%20%232.pdf');

  expect(await nextArrival()).toMatchObject({
    file: { name: 'Bail signé #2.pdf', size: 5 },
  });
});

it('says that a file could not be read', async () => {
  launch('android', 'content://mail/withdrawn');

  expect(await nextArrival()).toBe('unreadable');
});

it('does not touch a private file that another Android app names', async () => {
  const path = `${phoneFolder}/Documents/drafts.sqlite`;
  phoneDisk.write(path, 'drafts');

  launch('android', pathToFileURL(path).href);
  await nextArrival();

  expect(phoneDisk.everyFile()).toEqual(['Documents/drafts.sqlite']);
});
