import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';

import { accountStorage } from '../storage/accountStorage';
import { savedReplies } from '../storage/savedReplies';

const FIVE_MEGABYTES = Array.from({ length: 5000 }, () => '🏠'.repeat(250));

beforeEach(clearAllMockStorages);

async function storedRows() {
  const database = createAsyncStorage('account-owner');
  return Object.values(await database.getMany(await database.getAllKeys()));
}

it('reads back a large value whole', async () => {
  await accountStorage('owner').write('draft:1', FIVE_MEGABYTES);

  expect(await accountStorage('owner').readAll('draft:')).toEqual([
    FIVE_MEGABYTES,
  ]);
});

it('writes no row that Android could not read', async () => {
  await accountStorage('owner').write('draft:1', FIVE_MEGABYTES);

  const sizes = (await storedRows()).map(row => Buffer.byteLength(row));
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
});

it('leaves no rows behind when a large value shrinks', async () => {
  await accountStorage('owner').write('draft:1', FIVE_MEGABYTES);

  await accountStorage('owner').write('draft:1', []);

  expect(await storedRows()).toHaveLength(1);
});

it('leaves no rows behind when a large value is removed', async () => {
  await accountStorage('owner').write('draft:1', FIVE_MEGABYTES);

  await accountStorage('owner').remove('draft:1');

  expect(await storedRows()).toEqual([]);
});

it("shows no account another's values", async () => {
  await accountStorage('owner').write('draft:1', { title: 'Lease' });

  expect(await accountStorage('stranger').readAll('draft:')).toEqual([]);
});

it('opens a value in format 1', async () => {
  await createAsyncStorage('account-owner').setMany({
    'draft:1': '{"version":1,"json":"[1","rest":["rest/0/draft:1"]}',
    'rest/0/draft:1': ',2]',
  });

  expect(await accountStorage('owner').read('draft:1')).toEqual([1, 2]);
});

describe('after many searches, the saved replies', () => {
  const query = (endpointName, args) => ({
    endpointName,
    queryCacheKey: `${endpointName}(${args})`,
  });

  beforeEach(async () => {
    await savedReplies('owner').write(query('templates'), ['Lease']);
    for (let search = 0; search < 400; search++) {
      await savedReplies('owner').write(query('documents', search), []);
    }
  });

  it('have lost the first search', async () => {
    expect(await savedReplies('owner').read(query('documents', 0))).toBeNull();
  });

  it('still hold the templates', async () => {
    expect(await savedReplies('owner').read(query('templates'))).toEqual([
      'Lease',
    ]);
  });
});
