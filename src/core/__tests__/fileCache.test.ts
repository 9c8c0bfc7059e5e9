import { createMemoryFiles } from '../../../dev/device/memoryFiles';
import { createFileCache } from '../storage/fileCache';

const page = number => ({ url: `/files/lease/pages/${number}/pdf` });

function cacheOfOneBytePages(maxBytes = 100) {
  const files = createMemoryFiles();
  const download = jest.fn(async ({ path }) =>
    files.write(path, new Blob(['x'])),
  );
  return {
    files,
    download,
    cache: createFileCache(files, { download }, maxBytes),
  };
}

async function fill(cache) {
  const paths = [];
  for (let number = 1; number <= 30; number++) {
    paths.push(await cache.get('owner', page(number)));
  }
  return paths;
}

it('downloads a file once, however it is asked for', async () => {
  const { cache, download } = cacheOfOneBytePages();

  await Promise.all([cache.get('owner', page(1)), cache.get('owner', page(1))]);
  await cache.get('owner', page(1));

  expect(download).toHaveBeenCalledTimes(1);
});

it("gives no account another's file", async () => {
  const { cache, download } = cacheOfOneBytePages();

  await cache.get('owner', page(1));
  await cache.get('stranger', page(1));

  expect(download).toHaveBeenCalledTimes(2);
});

it('evicts the oldest files past its limit', async () => {
  const { cache, files } = cacheOfOneBytePages(5);

  const paths = await fill(cache);

  expect(await files.exists(paths[0])).toBe(false);
  expect(await files.exists(paths.at(-1))).toBe(true);
});

it('never evicts a picked file', async () => {
  const { cache, files } = cacheOfOneBytePages(5);
  const picked = files.pick(new File(['unsynced'], 'Lease.pdf'));

  await fill(cache);

  expect(await files.exists(picked.path)).toBe(true);
});

it('makes room before each whole document', async () => {
  const { cache, files } = cacheOfOneBytePages(1);

  for (const id of ['lease', 'deed', 'will', 'offer']) {
    await cache.get('owner', { url: `/documents/${id}/file` });
  }

  expect(await files.list('cache')).toHaveLength(2);
});

it('keeps no file that was on its way when the cache was cleared', async () => {
  const { cache, files, download } = cacheOfOneBytePages();
  download.mockImplementation(async ({ path }) => {
    await cache.clear();
    files.write(path, new Blob(['x']));
  });

  await cache.get('owner', page(1));

  expect(await files.list('cache')).toEqual([]);
});
