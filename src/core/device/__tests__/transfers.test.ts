import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { contractFile } from '../../../../e2e/app/support/documents';
import { useServer } from '../../../../e2e/app/support/server';
import { absolutePath } from '../files';
import { transfers } from '../transfers';
import { phoneDisk } from './support/blobUtil';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./support/blobUtil').blobUtil,
);

const PAGE = 'cache/account/page.pdf';

const read = path => readFileSync(absolutePath(path), 'utf8');

function transferTo(url, more = {}) {
  const { signal } = new AbortController();
  return { url, headers: {}, signal, onProgress: jest.fn(), ...more };
}

async function downloadFrom(answer, more) {
  const server = createServer((_request, reply) => answer(reply));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return transfers
    .download(transferTo(url, more), PAGE)
    .finally(() => server.close());
}

describe('a download', () => {
  it('leaves the file at its path, and nothing else', async () => {
    const reply = await downloadFrom(reply => reply.end('page'));

    expect(reply).toEqual({ status: 200, body: '' });
    expect(phoneDisk.everyFile()).toEqual([`Caches/${PAGE}`]);
  });

  it('replaces an earlier file', async () => {
    phoneDisk.write(absolutePath(PAGE), 'older');

    await downloadFrom(reply => reply.end('newer'));

    expect(read(PAGE)).toBe('newer');
  });

  it('can end at the same moment as others to the same path', async () => {
    const waiting = [];
    const together = reply =>
      waiting.push(reply) === 4 && waiting.forEach(one => one.end('page'));

    await Promise.all([1, 2, 3, 4].map(() => downloadFrom(together)));

    expect(read(PAGE)).toBe('page');
  });

  it('gives the words of a refusal, and keeps the earlier file', async () => {
    phoneDisk.write(absolutePath(PAGE), 'older');

    const reply = await downloadFrom(reply =>
      reply.writeHead(410).end('“Bail à céder” was revoked'),
    );

    expect(reply).toEqual({ status: 410, body: '“Bail à céder” was revoked' });
    expect(read(PAGE)).toBe('older');
  });

  it('leaves nothing if the connection drops halfway', async () => {
    const download = downloadFrom(reply =>
      reply.write('half', () => reply.destroy()),
    );

    await expect(download).rejects.toBeDefined();
    expect(phoneDisk.everyFile()).toEqual([]);
  });

  it('leaves nothing if the disk could not hold all of it', async () => {
    phoneDisk.isFull = true;

    const download = downloadFrom(reply => reply.end('page'));

    await expect(download).rejects.toThrow('no room');
    expect(phoneDisk.everyFile()).toEqual([]);
  });

  it('stops when its signal aborts', async () => {
    const timeout = new AbortController();

    const download = downloadFrom(() => timeout.abort(), {
      signal: timeout.signal,
    });

    await expect(download).rejects.toThrow('canceled');
  });

  it('reports that bytes move even where their total is unknown', async () => {
    const onProgress = jest.fn();

    await downloadFrom(reply => reply.write('page', () => reply.end()), {
      onProgress,
    });

    expect(onProgress.mock.calls).toEqual([[0]]);
  });
});

describe('an upload', () => {
  const server = useServer();

  async function upload(name, bytes) {
    const { accessToken } = await (await createAccount(server)).logIn();
    const path = 'picked/file';
    phoneDisk.write(
      absolutePath(path),
      bytes ?? (await contractFile(server)).bytes,
    );
    const transfer = transferTo(`${server.url}/files`, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    const { status, body } = await transfers.upload(transfer, [{ path, name }]);
    return { status, body: JSON.parse(body), transfer };
  }

  it.each([
    ['Hợp đồng 契約 🖊.pdf', 'Hợp đồng 契約 🖊.pdf'],
    ['The "final" lease; 100%.pdf', 'The "final" lease; 100%.pdf'],
    ['Two\r\nlines.pdf', 'Two lines.pdf'],
    ['Rent 1/2027\\', 'Rent 1 2027'],
  ])('brings the name %j to the server', async (name, received) => {
    const { body } = await upload(name);

    expect(body.name).toBe(received);
  });

  it('reports the progress of what it sends only', async () => {
    const { transfer } = await upload('Lease.pdf');

    expect(transfer.onProgress.mock.calls).toEqual([[1]]);
  });

  it("gives the server's refusal", async () => {
    const { status, body } = await upload('Empty.pdf', '');

    expect(status).toBeGreaterThanOrEqual(400);
    expect(body.message).toMatch(/empty/);
  });
});
