import { execFile } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { RandomSource } from '@/dev/seeds/pagination/randomSource';
import { assertIntegrity } from '@/lib/storage/schemaInspection';
import { createTestDirectory, launchDevice, launchDeviceWithPaper } from '@/test/support/device';

import { createRevision, RECORD_COUNT } from './support/revisions';

const KILL_COUNT = 100;
/** They share the kills and run concurrently. */
const INSTALLATION_COUNT = 4;
const KILLS_PER_INSTALLATION = KILL_COUNT / INSTALLATION_COUNT;
const MAX_CALL_COUNT = 400;
const TIMEOUT_MS = 600_000;
/** Optimising SQLite's WebAssembly would take longer than the process lives. */
const FAST_START_FLAGS = ['--single-threaded', '--liftoff-only'];
const scriptPath = path.join(createTestDirectory(), 'killedProcess.js');

beforeAll(() => {
  buildSync({
    entryPoints: [path.join(__dirname, 'support/killedProcess.ts')],
    outfile: scriptPath,
    bundle: true,
    platform: 'node',
    external: ['node-sqlite3-wasm'],
  });
});

/** Returns the last number that the process printed. */
async function runProcess(...parameters: (string | number)[]) {
  const nodeArguments = [...FAST_START_FLAGS, scriptPath, ...parameters.map(String)];
  const env = { NODE_PATH: path.resolve('node_modules') };
  const [stdout, stderr] = await new Promise<string[]>((resolve) => {
    execFile(process.execPath, nodeArguments, { env }, (_killError, ...output) => resolve(output));
  });
  expect(stderr).toBe('');
  return stdout.match(/^\d+$/gm)?.map(Number).at(-1);
}

/** Checks a copy, so that the next process has to recover from the kill too. */
async function expectRevisionsStored(rootDirectory: string, lastRevision: number) {
  const copyDirectory = createTestDirectory();
  cpSync(rootDirectory, copyDirectory, { recursive: true });
  const { database } = (await launchDevice(copyDirectory)).workspace;
  await assertIntegrity(database);
  const firstRevision = Math.max(1, lastRevision - RECORD_COUNT + 1);
  for (let revision = firstRevision; revision <= lastRevision; revision++) {
    const { kind, record, text } = createRevision(revision);
    const storedJson = JSON.stringify(await kind.read(database, record.id));
    // The next save may have committed just before the kill.
    const acceptedTexts = [text, createRevision(lastRevision + 1).text];
    expect(acceptedTexts).toContain(/(Revision \d+\.)+/.exec(storedJson)?.[0]);
  }
  await database.close();
}

/** Returns the number of acknowledged saves. */
async function killRepeatedly(randomSeed: number) {
  const random = new RandomSource(randomSeed);
  const rootDirectory = createTestDirectory();
  let lastRevision = 0;
  for (let killIndex = 0; killIndex < KILLS_PER_INSTALLATION; killIndex++) {
    // The first kills fall inside the first migration.
    const killAt = random.pickInteger(1, Math.min(50 * (killIndex + 1), MAX_CALL_COUNT));
    lastRevision =
      (await runProcess('save', rootDirectory, killAt, lastRevision + 1)) ?? lastRevision;
    await expectRevisionsStored(rootDirectory, lastRevision);
  }
  return lastRevision;
}

test(
  `keeps every acknowledged save through ${KILL_COUNT} kills at random moments`,
  async () => {
    const saveCounts = await Promise.all(
      Array.from({ length: INSTALLATION_COUNT }, (_value, index) => killRepeatedly(index + 1)),
    );

    expect(Math.min(...saveCounts)).toBeGreaterThan(KILLS_PER_INSTALLATION);
  },
  TIMEOUT_MS,
);

test(
  'holds either the whole old or the whole restored workspace after a kill during a restore',
  async () => {
    const source = await launchDeviceWithPaper('restored');
    const backupPath = path.join(source.rootDirectory, 'cache', (await source.saveBackup()).name);
    const original = await launchDeviceWithPaper('original');
    const expectedDumps = [await original.dumpWorkspace(), await source.dumpWorkspace()];
    await original.close();

    async function restoreUntil(killAt: number) {
      const rootDirectory = createTestDirectory();
      cpSync(original.rootDirectory, rootDirectory, { recursive: true });
      const callCount = await runProcess('restore', rootDirectory, killAt, backupPath);
      const device = await launchDevice(rootDirectory);
      return { callCount, dump: await device.dumpWorkspace().finally(() => device.close()) };
    }

    const { callCount } = await restoreUntil(Infinity);
    const dumpsByJson = new Map();
    // Every call around the activation, and every tenth call before it.
    for (let killAt = 1; killAt <= callCount; killAt += killAt < callCount - 15 ? 10 : 1) {
      const { dump } = await restoreUntil(killAt);
      dumpsByJson.set(JSON.stringify(dump), dump);
    }

    expect([...dumpsByJson.values()]).toEqual(expectedDumps);
  },
  TIMEOUT_MS,
);
