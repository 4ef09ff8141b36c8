import { openMemoryDatabase } from '@/dev/node/nodeSqlite';
import { createRange } from '@/lib/common/createRange';
import { EquationCache } from '@/lib/math/equationCache';
import { getEquationKey } from '@/lib/richText/assets';
import {
  MAX_STORED_RENDERING_COUNT,
  readRenderings,
  writeRenderings,
} from '@/lib/storage/equationRepository';
import { QUADRATIC_FORMULA } from '@/test/support/mathKeys';
import { fillStorage } from '@/test/support/storageFaults';

const FORMULA = { latex: QUADRATIC_FORMULA, isDisplay: false };
const EQUATIONS = [FORMULA, { latex: '\\unknown "दूरी"', isDisplay: true }];

afterEach(() => jest.dontMock('@/lib/math/renderEquation'));

test('a later launch reads stored renderings without loading MathJax', async () => {
  const database = await openMemoryDatabase();
  const expectedRenderings = await new EquationCache(database).loadRenderings(EQUATIONS);
  jest.doMock('@/lib/math/renderEquation', () => {
    throw new Error('MathJax was loaded');
  });

  expect(await new EquationCache(database).loadRenderings(EQUATIONS)).toEqual(expectedRenderings);
});

test('renders when the disk is too full to store the result', async () => {
  const database = await openMemoryDatabase();
  await fillStorage(database);

  const renderings = await new EquationCache(database).loadRenderings([FORMULA]);

  expect(renderings[getEquationKey(FORMULA)]?.status).toBe('rendered');
  expect(await readRenderings(database, [getEquationKey(FORMULA)])).toEqual({});
});

test('storing renderings notifies no commit listener', async () => {
  const database = await openMemoryDatabase();
  const listener = jest.fn();
  database.addCommitListener(listener);

  await new EquationCache(database).loadRenderings(EQUATIONS);
  await database.close();

  expect(listener).not.toHaveBeenCalled();
});

test('twenty concurrent loads are stored in at most two transactions', async () => {
  const database = await openMemoryDatabase();
  const runTransaction = jest.spyOn(database, 'runTransaction');
  const cache = new EquationCache(database);
  const equations = createRange(20).map((index) => ({ latex: `x^{${index}}`, isDisplay: false }));

  await Promise.all(equations.map((equation) => cache.loadRenderings([equation])));

  expect(runTransaction.mock.calls.length).toBeLessThanOrEqual(2);
  expect(await readRenderings(database, equations.map(getEquationKey))).toEqual(
    cache.getCachedRenderings(equations),
  );
});

test('reports progress between time slices', async () => {
  const cache = new EquationCache(await openMemoryDatabase());
  const onProgress = jest.fn();
  let time = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));

  await cache.loadRenderings(EQUATIONS, onProgress);
  clock.mockRestore();

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 1]);
});

test('evicts the oldest stored rendering past the limit', async () => {
  const database = await openMemoryDatabase();
  const keys = Array.from({ length: MAX_STORED_RENDERING_COUNT + 1 }, (_, index) => `key-${index}`);
  const renderings = Object.fromEntries(
    keys.map((key) => [key, { status: 'unsupported' as const }]),
  );

  await database.runTransaction((transaction) => writeRenderings(transaction, renderings));

  const storedRenderings = await readRenderings(database, keys);
  expect(keys.filter((key) => !storedRenderings[key])).toEqual(['key-0']);
});
