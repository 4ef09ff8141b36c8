import { openMemoryDatabase } from '@/dev/node/nodeSqlite';
import { cacheUntilCommit } from '@/lib/storage/cacheUntilCommit';

async function createCachedQuery() {
  const database = await openMemoryDatabase();
  const query = jest.fn().mockResolvedValue('current');
  const cachedQuery = cacheUntilCommit(query);
  return { database, query, readValue: () => cachedQuery(database) };
}

test('runs the query once between commits', async () => {
  const { query, readValue } = await createCachedQuery();

  await readValue();
  await readValue();

  expect(query).toHaveBeenCalledTimes(1);
});

test('runs the query again after a commit', async () => {
  const { database, query, readValue } = await createCachedQuery();
  query.mockResolvedValueOnce('stale');
  await readValue();

  await database.runTransaction(async () => undefined);

  expect(await readValue()).toBe('current');
});

test('runs the query again after it fails', async () => {
  const { query, readValue } = await createCachedQuery();
  query.mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(readValue()).rejects.toThrow();

  expect(await readValue()).toBe('current');
});
