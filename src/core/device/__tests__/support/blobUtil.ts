// Stands in for react-native-blob-util, on a real folder and real HTTP. It
// follows the library's native source, and where iOS and Android differ it
// takes the stricter of the two.

import * as disk from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

const WRAPPED = 'ReactNativeBlobUtil-file://';

export const phoneFolder = disk.mkdtempSync(join(tmpdir(), 'paraph phone '));

export const phoneDisk = {
  /** On iOS, the library goes on as if its writes had worked. */
  isFull: false,
  write: (path, content) => {
    disk.mkdirSync(dirname(path), { recursive: true });
    disk.writeFileSync(path, content);
  },
  everyFile: () =>
    disk
      .readdirSync(phoneFolder, { recursive: true })
      .filter(path => disk.statSync(join(phoneFolder, path)).isFile()),
};

beforeEach(() => {
  phoneDisk.isFull = false;
  disk.mkdirSync(phoneFolder, { recursive: true });
});
afterEach(() => disk.rmSync(phoneFolder, { recursive: true }));

const fs = {
  dirs: {
    DocumentDir: join(phoneFolder, 'Documents'),
    CacheDir: join(phoneFolder, 'Caches'),
  },
  exists: async path => disk.existsSync(path),
  unlink: async path => disk.rmSync(path, { recursive: true }),
  stat: async path => ({ size: disk.statSync(path).size }),
  readFile: async (path, encoding) => disk.readFileSync(path, encoding),
  cp: async (from, to) =>
    disk.copyFileSync(
      from.replace('content:/', phoneFolder),
      to,
      disk.constants.COPYFILE_EXCL,
    ),
  mv: async (from, to) => {
    disk.linkSync(from, to);
    disk.unlinkSync(from);
  },
  mkdir: async path => {
    if (!disk.mkdirSync(path, { recursive: true })) {
      throw new Error(`Folder '${path}' already exists`);
    }
  },
  lstat: async folder =>
    disk.readdirSync(folder).map(filename => {
      const entry = disk.statSync(join(folder, filename));
      return {
        filename,
        type: entry.isFile() ? 'file' : 'directory',
        size: String(entry.size),
        lastModified: String(entry.mtime.getTime()),
      };
    }),
};

function multipart(parts) {
  return Buffer.concat(
    [
      ...parts.flatMap(({ name, filename, data }) => [
        `--edge\r\nContent-Disposition: form-data; name="${name}"; filename="${filename}"\r\n`,
        'Content-Type: application/octet-stream\r\n\r\n',
        disk.readFileSync(data.slice(WRAPPED.length)),
        '\r\n',
      ]),
      '--edge--\r\n',
    ].map(piece => Buffer.from(piece)),
  );
}

function fetchTo(path, method, url, headers, parts) {
  const report = {};
  const call = request(url, { method, headers, agent: false });

  async function save(reply) {
    const total = Number(reply.headers['content-length'] ?? -1);
    let received = 0;
    phoneDisk.write(path, '');
    reply.on('data', ({ length }) =>
      report.down?.((received += length), total),
    );
    await pipeline(reply, disk.createWriteStream(path));
    if (phoneDisk.isFull) {
      disk.truncateSync(path, 1);
    }
    return { info: () => ({ status: reply.statusCode }) };
  }

  const task = new Promise((resolve, reject) => {
    call.on('response', reply => resolve(save(reply))).on('error', reject);
  });
  if (parts) {
    const body = multipart(parts);
    call.setHeader('content-type', 'multipart/form-data; boundary=edge');
    call.end(body, () => report.up?.(body.length, body.length));
  } else {
    call.end();
  }
  return Object.assign(task, {
    progress: listener => (report.down = listener),
    uploadProgress: listener => (report.up = listener),
    cancel: () => call.destroy(new Error('canceled')),
  });
}

export const blobUtil = {
  fs,
  wrap: path => WRAPPED + path,
  config: ({ path }) => ({ fetch: (...call) => fetchTo(path, ...call) }),
};
